import { deviceRequestSchema, deviceSchema } from '@vanround/contract';
import { defineRoute } from '../http/route';
import { registerDevice } from './device.service';

export const deviceRoutes = [
  defineRoute({
    method: 'post',
    path: '/me/device',
    summary:
      "Register the phone, its push token and the driver's notification settings",
    auth: 'driver',
    body: deviceRequestSchema,
    response: deviceSchema,
    handle: (scope, { body }) => registerDevice(scope, body),
  }),
];
