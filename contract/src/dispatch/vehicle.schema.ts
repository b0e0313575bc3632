import { z } from 'zod';
import { MILEAGE_REFUSALS } from '../rules/mileage.rule';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  odometerSchema,
  timestampSchema,
} from '../schemas/field.schema';
import { mileageReadingSchema } from '../schemas/mileage.schema';
import { VEHICLE_STATUSES } from '../schemas/vehicle.schema';
import { pageQuerySchema } from './query.schema';

export const createVehicleRequestSchema = z.strictObject({
  plate: createTextSchema(20).min(1).toUpperCase(),
  model: createTextSchema(100).min(1),
  mileageKm: odometerSchema,
  tuvValidUntil: dateSchema,
  qrCode: createTextSchema(200)
    .min(1)
    .optional()
    .describe('The text of an existing label. Generated if omitted'),
});
export type CreateVehicleRequest = z.infer<typeof createVehicleRequestSchema>;

export const updateVehicleRequestSchema = createVehicleRequestSchema
  .extend({
    status: z
      .enum(VEHICLE_STATUSES)
      .exclude(['in_use'])
      .describe('in_use is derived from the shifts and cannot be set'),
  })
  .partial();
export type UpdateVehicleRequest = z.infer<typeof updateVehicleRequestSchema>;

export const vehicleQuerySchema = pageQuerySchema.extend({
  status: z.enum(VEHICLE_STATUSES).optional(),
});
export type VehicleQuery = z.infer<typeof vehicleQuerySchema>;

export const labelQuerySchema = z.strictObject({
  vehicleId: idSchema.optional().describe('Every vehicle if omitted'),
  copies: z.coerce.number().int().min(1).max(12).default(1),
});
export type LabelQuery = z.infer<typeof labelQuerySchema>;

export const reminderRequestSchema = z
  .strictObject({
    kind: createTextSchema(100).min(1),
    dueDate: dateSchema.nullable().default(null),
    dueKm: odometerSchema.nullable().default(null),
  })
  .refine(({ dueDate, dueKm }) => dueDate !== null || dueKm !== null, {
    path: ['dueDate'],
    message: 'A reminder requires dueDate, dueKm or both',
  });
export type ReminderRequest = z.infer<typeof reminderRequestSchema>;

export const dispatchMileageReadingSchema = mileageReadingSchema.extend({
  shiftId: idSchema.nullable(),
  refusal: z
    .enum(MILEAGE_REFUSALS)
    .nullable()
    .describe("If set, the reading is kept but not in the vehicle's mileage"),
  receivedAt: timestampSchema,
  voidedAt: timestampSchema.nullable(),
});
export type DispatchMileageReading = z.infer<
  typeof dispatchMileageReadingSchema
>;
