import { createPageSchema, vehicleSchema } from '@vanround/contract';
import {
  createVehicleRequestSchema,
  labelQuerySchema,
  updateVehicleRequestSchema,
  vehicleQuerySchema,
} from '@vanround/contract/dispatch';
import { loadOne } from '../database/record-loader';
import { defineRoute } from '../http/route';
import { renderLabelSheet } from './label-sheet.service';
import { listVehicles, loadVehicles } from './vehicle.repository';
import { createVehicle, updateVehicle } from './vehicle.service';

export const vehicleRoutes = [
  defineRoute({
    method: 'post',
    path: '/dispatch/vehicles',
    summary: 'Create a vehicle',
    auth: 'dispatch',
    body: createVehicleRequestSchema,
    status: 201,
    response: vehicleSchema,
    problems: ['qr_code_taken'],
    handle: (scope, { body }) => createVehicle(scope, body),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/vehicles',
    summary: 'List vehicles',
    auth: 'dispatch',
    query: vehicleQuerySchema,
    response: createPageSchema(vehicleSchema),
    handle: (scope, { query }) => listVehicles(scope, query),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/vehicles/:id',
    summary: 'Get a vehicle',
    auth: 'dispatch',
    response: vehicleSchema,
    handle: (scope, { id }) => loadOne(scope, loadVehicles, id),
  }),
  defineRoute({
    method: 'patch',
    path: '/dispatch/vehicles/:id',
    summary: "Change a vehicle's details, status or mileage",
    auth: 'dispatch',
    body: updateVehicleRequestSchema,
    response: vehicleSchema,
    problems: ['qr_code_taken'],
    handle: (scope, { id, body }) => updateVehicle(scope, id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/labels',
    summary: 'Get a printable A4 sheet of QR labels',
    auth: 'dispatch',
    query: labelQuerySchema,
    rawResponse: { contentType: 'text/html' },
    problems: ['not_found'],
    async handle(scope, { query, response }) {
      response.send(await renderLabelSheet(scope, query));
    },
  }),
];
