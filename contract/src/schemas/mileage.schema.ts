import { z } from 'zod';
import { idSchema, odometerSchema, timestampSchema } from './field.schema';

export const MILEAGE_SOURCES = ['manual', 'check_in', 'check_out'] as const;

export const mileageRequestSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  km: odometerSchema,
  recordedAt: timestampSchema,
});
export type MileageRequest = z.infer<typeof mileageRequestSchema>;

export const mileageReadingSchema = mileageRequestSchema.extend({
  driverId: idSchema
    .nullable()
    .describe(
      "Null if dispatch set it; a driver also sees null on other drivers' readings",
    ),
  source: z.enum(MILEAGE_SOURCES),
});
export type MileageReading = z.infer<typeof mileageReadingSchema>;
