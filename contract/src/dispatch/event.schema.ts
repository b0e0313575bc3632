import { z } from 'zod';
import { timestampSchema } from '../schemas/field.schema';
import { tipSchema } from '../schemas/tip.schema';
import { vehicleSchema } from '../schemas/vehicle.schema';
import { dispatchDriverSchema } from './driver.schema';
import { dispatchIncidentSchema } from './incident.schema';
import { dispatchJobSchema, dispatchStopSchema } from './job.schema';
import { pageSizeSchema } from './query.schema';
import { dispatchShiftSchema } from './shift.schema';
import { dispatchMileageReadingSchema } from './vehicle.schema';

export const eventIdSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'Expected an event id');

function createEventSchema<
  const Types extends readonly string[],
  Data extends z.ZodType,
>(types: Types, data: Data) {
  return z.object({
    id: eventIdSchema.describe(
      'The cursor. It increases within a fleet, from 1',
    ),
    type: z.enum(types),
    timestamp: timestampSchema,
    data,
  });
}

/** `data` is the record as it is on delivery. The prefix of `type` names its kind. */
export const dispatchEventSchema = z.discriminatedUnion('type', [
  createEventSchema(
    ['incident.reported', 'incident.photos_complete', 'incident.acknowledged'],
    dispatchIncidentSchema,
  ),
  createEventSchema(
    [
      'shift.started',
      'shift.photos_complete',
      'shift.ended',
      'shift.review_required',
      'shift.review_cleared',
    ],
    dispatchShiftSchema,
  ),
  createEventSchema(
    [
      'job.created',
      'job.updated',
      'job.started',
      'job.completed',
      'job.cancelled',
    ],
    dispatchJobSchema,
  ),
  createEventSchema(
    [
      'stop.arrived',
      'stop.delivered',
      'stop.failed',
      'stop.change_refused',
      'stop.photo_received',
    ],
    dispatchStopSchema,
  ),
  createEventSchema(['vehicle.created', 'vehicle.updated'], vehicleSchema),
  createEventSchema(
    ['mileage.recorded', 'mileage.refused', 'mileage.voided'],
    dispatchMileageReadingSchema,
  ),
  createEventSchema(['tip.sent', 'tip.acknowledged'], tipSchema),
  createEventSchema(
    [
      'driver.created',
      'driver.updated',
      'driver.deletion_requested',
      'driver.erased',
    ],
    dispatchDriverSchema,
  ),
]);
export type DispatchEvent = z.infer<typeof dispatchEventSchema>;
export type DispatchEventType = DispatchEvent['type'];

export const eventQuerySchema = z.strictObject({
  after: eventIdSchema.default('0'),
  limit: pageSizeSchema,
});

export const eventPageSchema = z.object({
  items: z.array(dispatchEventSchema),
  nextCursor: eventIdSchema
    .nullable()
    .describe('Null when no later event exists yet'),
});

export const eventStreamQuerySchema = z.strictObject({
  after: eventIdSchema
    .optional()
    .describe(
      'The Last-Event-ID header takes precedence. With neither, the stream holds only new events',
    ),
});
