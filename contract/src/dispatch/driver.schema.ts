import { z } from 'zod';
import { MAX_VEHICLES_PER_DRIVER } from '../limits';
import { usernameSchema } from '../schemas/auth.schema';
import { deviceSchema } from '../schemas/device.schema';
import { DRIVER_STATUSES, driverSchema } from '../schemas/driver.schema';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
  uniqueIdsSchema,
} from '../schemas/field.schema';
import { pageQuerySchema } from './query.schema';

const displayNameSchema = createTextSchema(100).min(1);

export const createDriverRequestSchema = z.strictObject({
  username: usernameSchema,
  displayName: displayNameSchema,
  mustChangePassword: z.boolean().default(true),
});
export type CreateDriverRequest = z.infer<typeof createDriverRequestSchema>;

export const updateDriverRequestSchema = z
  .strictObject({
    displayName: displayNameSchema,
    status: z.enum(DRIVER_STATUSES),
  })
  .partial();
export type UpdateDriverRequest = z.infer<typeof updateDriverRequestSchema>;

export const assignVehiclesRequestSchema = z.strictObject({
  vehicleIds: uniqueIdsSchema.max(MAX_VEHICLES_PER_DRIVER),
});

export const driverQuerySchema = pageQuerySchema.extend({
  status: z.enum(DRIVER_STATUSES).optional(),
});
export type DriverQuery = z.infer<typeof driverQuerySchema>;

export const dispatchDriverSchema = driverSchema.extend({
  mustChangePassword: z.boolean(),
  vehicleIds: z.array(idSchema),
  devices: z.array(deviceSchema),
  lastSyncedAt: timestampSchema
    .nullable()
    .describe("When any of the driver's phones last reached the server"),
  createdAt: timestampSchema,
  erasedAt: timestampSchema.nullable(),
});
export type DispatchDriver = z.infer<typeof dispatchDriverSchema>;

export const driverWithPasswordSchema = dispatchDriverSchema.extend({
  temporaryPassword: z.string().describe('Returned only in this response'),
  passwordExpiresAt: timestampSchema.nullable(),
});
export type DriverWithPassword = z.infer<typeof driverWithPasswordSchema>;
