import { z } from 'zod';
import {
  idSchema,
  noteSchema,
  odometerSchema,
  timestampSchema,
  uniqueIdsSchema,
} from './field.schema';
import { PHOTO_ANGLES } from './photo.schema';

/** A draft shift exists only on the phone. */
export const SHIFT_STATES = ['active', 'closed'] as const;

export const SHIFT_REFUSALS = [
  'shift_already_open',
  'vehicle_not_assigned',
  'vehicle_out_of_service',
  'vehicle_in_use',
] as const;
export type ShiftRefusal = (typeof SHIFT_REFUSALS)[number];

export const checkInRequestSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  startedAt: timestampSchema,
  startMileageKm: odometerSchema.nullish(),
  photoIds: uniqueIdsSchema.length(PHOTO_ANGLES.length),
});
export type CheckInRequest = z.infer<typeof checkInRequestSchema>;

export const checkOutRequestSchema = z.object({
  changeId: idSchema,
  endedAt: timestampSchema,
  endMileageKm: odometerSchema.nullish(),
  notes: noteSchema.nullish(),
});
export type CheckOutRequest = z.infer<typeof checkOutRequestSchema>;

export const shiftSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  vehicleId: idSchema,
  state: z.enum(SHIFT_STATES),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  startMileageKm: odometerSchema.nullable(),
  endMileageKm: odometerSchema.nullable(),
  notes: z.string().nullable(),
  photoIds: z.array(idSchema),
  reviewReason: z.enum(SHIFT_REFUSALS).nullable(),
  receivedAt: timestampSchema,
});
export type Shift = z.infer<typeof shiftSchema>;
