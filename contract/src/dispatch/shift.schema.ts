import { z } from 'zod';
import { idSchema, timestampSchema } from '../schemas/field.schema';
import {
  SHIFT_REFUSALS,
  SHIFT_STATES,
  shiftSchema,
} from '../schemas/shift.schema';
import { evidenceSchema } from './photo.schema';
import { periodQuerySchema } from './query.schema';

export const shiftQuerySchema = periodQuerySchema.extend({
  driverId: idSchema.optional(),
  vehicleId: idSchema.optional(),
  state: z.enum(SHIFT_STATES).optional(),
  needsReview: z
    .stringbool()
    .optional()
    .describe('true lists the shifts that have a reviewReason'),
});
export type ShiftQuery = z.infer<typeof shiftQuerySchema>;

export const closeShiftRequestSchema = z.strictObject({
  endedAt: timestampSchema.optional().describe('The current time if omitted'),
});
export type CloseShiftRequest = z.infer<typeof closeShiftRequestSchema>;

export const dispatchShiftSchema = shiftSchema.extend({
  ...evidenceSchema.shape,
  forceClosedAt: timestampSchema.nullable(),
  checkOutReceivedAt: timestampSchema.nullable(),
  resolvedAt: timestampSchema.nullable(),
  resolvedReason: z
    .enum(SHIFT_REFUSALS)
    .nullable()
    .describe('The reviewReason that dispatch resolved'),
});
export type DispatchShift = z.infer<typeof dispatchShiftSchema>;
