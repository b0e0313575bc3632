import {
  checkInRequestSchema,
  checkOutRequestSchema,
  createPageSchema,
  SHIFT_REFUSALS,
  shiftSchema,
} from '@vanround/contract';
import {
  closeShiftRequestSchema,
  dispatchShiftSchema,
  shiftQuerySchema,
} from '@vanround/contract/dispatch';
import { loadOne } from '../database/record-loader';
import { defineRoute } from '../http/route';
import { checkIn } from './check-in.service';
import { checkOut, forceCloseShift } from './check-out.service';
import { resolveShift } from './shift-review.service';
import { listShifts, loadShifts } from './shift.repository';

export const shiftRoutes = [
  defineRoute({
    method: 'post',
    path: '/shifts',
    summary: 'Check in. A refused shift is stored for review',
    auth: 'driver',
    body: checkInRequestSchema,
    status: 201,
    response: shiftSchema,
    problems: ['not_found', ...SHIFT_REFUSALS],
    handle: (scope, { body }) => checkIn(scope, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/shifts/:id',
    summary: 'Check out',
    auth: 'driver',
    body: checkOutRequestSchema,
    response: shiftSchema,
    problems: ['change_superseded'],
    handle: (scope, { id, body }) => checkOut(scope, id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/shifts',
    summary: 'List shifts by their start',
    auth: 'dispatch',
    query: shiftQuerySchema,
    response: createPageSchema(dispatchShiftSchema),
    handle: (scope, { query }) => listShifts(scope, query),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/shifts/:id',
    summary: 'Get a shift with its check-in photos',
    auth: 'dispatch',
    response: dispatchShiftSchema,
    handle: (scope, { id }) => loadOne(scope, loadShifts, id),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/shifts/:id/resolve',
    summary: 'Accept a flagged shift and take it off the review queue',
    auth: 'dispatch',
    response: dispatchShiftSchema,
    handle: (scope, { id }) => resolveShift(scope, id),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/shifts/:id/close',
    summary: 'Close a forgotten shift',
    auth: 'dispatch',
    body: closeShiftRequestSchema,
    response: dispatchShiftSchema,
    handle: (scope, { id, body }) => forceCloseShift(scope, id, body),
  }),
];
