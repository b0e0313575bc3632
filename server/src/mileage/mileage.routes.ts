import {
  assignedVehicleSchema,
  createPageSchema,
  mileageReadingSchema,
  mileageRequestSchema,
} from '@vanround/contract';
import {
  dispatchMileageReadingSchema,
  periodQuerySchema,
} from '@vanround/contract/dispatch';
import { defineRoute } from '../http/route';
import { voidReading } from './mileage-correction.service';
import { listReadings } from './mileage.repository';
import { submitMileage } from './mileage.service';

export const mileageRoutes = [
  defineRoute({
    method: 'post',
    path: '/mileage',
    summary: 'Record a mileage reading',
    auth: 'driver',
    body: mileageRequestSchema,
    status: 201,
    response: mileageReadingSchema,
    problems: ['not_found', 'mileage_too_low', 'mileage_too_high'],
    refusalRecord: assignedVehicleSchema,
    handle: (scope, { body }) => submitMileage(scope, body),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/vehicles/:id/mileage',
    summary: "List a vehicle's readings, including refused and voided ones",
    auth: 'dispatch',
    query: periodQuerySchema,
    response: createPageSchema(dispatchMileageReadingSchema),
    handle: (scope, { id, query }) => listReadings(scope, id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/mileage/:id/void',
    summary: 'Void a mistyped reading',
    auth: 'dispatch',
    response: dispatchMileageReadingSchema,
    handle: (scope, { id }) => voidReading(scope, id),
  }),
];
