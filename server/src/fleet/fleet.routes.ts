import { fleetSchema } from '@vanround/contract';
import { updateFleetRequestSchema } from '@vanround/contract/dispatch';
import { defineRoute } from '../http/route';
import { getFleet, updateFleet } from './fleet.service';

export const fleetRoutes = [
  defineRoute({
    method: 'get',
    path: '/dispatch/fleet',
    summary: "Get the fleet's settings",
    auth: 'dispatch',
    response: fleetSchema,
    handle: ({ db, fleetId }) => getFleet(db, fleetId),
  }),
  defineRoute({
    method: 'patch',
    path: '/dispatch/fleet',
    summary: "Change the fleet's settings",
    auth: 'dispatch',
    body: updateFleetRequestSchema,
    response: fleetSchema,
    handle: ({ db, fleetId }, { body }) => updateFleet(db, fleetId, body),
  }),
];
