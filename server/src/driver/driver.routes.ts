import {
  createPageSchema,
  deletionRequestSchema,
  driverSchema,
} from '@vanround/contract';
import {
  assignVehiclesRequestSchema,
  createDriverRequestSchema,
  dispatchDriverSchema,
  driverQuerySchema,
  driverWithPasswordSchema,
  pageQuerySchema,
  updateDriverRequestSchema,
} from '@vanround/contract/dispatch';
import { loadOne } from '../database/record-loader';
import { defineRoute } from '../http/route';
import {
  listDeletionRequests,
  listDrivers,
  loadDrivers,
} from './driver.repository';
import {
  assignVehicles,
  createDriver,
  resetPassword,
  updateDriver,
} from './driver.service';
import { eraseDriver, requestDeletion } from './erasure.service';

export const driverRoutes = [
  defineRoute({
    method: 'post',
    path: '/me/deletion-request',
    summary: "Ask the fleet to erase the driver's data",
    auth: 'driver',
    body: deletionRequestSchema,
    response: driverSchema,
    handle: (scope, { body }) => requestDeletion(scope, body),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/drivers',
    summary: 'Create a driver with a temporary password',
    auth: 'dispatch',
    body: createDriverRequestSchema,
    status: 201,
    response: driverWithPasswordSchema,
    problems: ['username_taken'],
    refusalRecord: dispatchDriverSchema,
    handle: (scope, { body }) => createDriver(scope, body),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/drivers',
    summary: 'List drivers',
    auth: 'dispatch',
    query: driverQuerySchema,
    response: createPageSchema(dispatchDriverSchema),
    handle: (scope, { query }) => listDrivers(scope, query),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/drivers/:id',
    summary: 'Get a driver, with the time that each phone last synced',
    auth: 'dispatch',
    response: dispatchDriverSchema,
    handle: (scope, { id }) => loadOne(scope, loadDrivers, id),
  }),
  defineRoute({
    method: 'patch',
    path: '/dispatch/drivers/:id',
    summary: 'Rename, disable or enable a driver',
    auth: 'dispatch',
    body: updateDriverRequestSchema,
    response: dispatchDriverSchema,
    problems: ['driver_erased'],
    handle: (scope, { id, body }) => updateDriver(scope, id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/dispatch/drivers/:id/vehicles',
    summary: "Replace a driver's assigned vehicles",
    auth: 'dispatch',
    body: assignVehiclesRequestSchema,
    response: dispatchDriverSchema,
    problems: ['driver_erased'],
    handle: (scope, { id, body }) => assignVehicles(scope, id, body.vehicleIds),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/drivers/:id/reset-password',
    summary: "Issue a new temporary password and revoke the driver's sessions",
    auth: 'dispatch',
    response: driverWithPasswordSchema,
    problems: ['driver_erased'],
    handle: (scope, { id }) => resetPassword(scope, id),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/deletion-requests',
    summary: 'List the drivers who asked for deletion and are not erased yet',
    auth: 'dispatch',
    query: pageQuerySchema,
    response: createPageSchema(dispatchDriverSchema),
    handle: (scope, { query }) => listDeletionRequests(scope, query),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/drivers/:id/erase',
    summary: "Erase a driver's personal data, irreversibly",
    auth: 'dispatch',
    response: dispatchDriverSchema,
    handle: (scope, { id }) => eraseDriver(scope, id),
  }),
];
