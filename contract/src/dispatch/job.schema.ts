import { z } from 'zod';
import { MAX_STOPS_PER_JOB } from '../limits';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  noteSchema,
  timestampSchema,
} from '../schemas/field.schema';
import {
  FAIL_REASONS,
  JOB_STATUSES,
  jobSchema,
  proofSummarySchema,
  stopChangeRequestSchema,
  stopSchema,
} from '../schemas/job.schema';
import { dispatchPhotoSchema, linkSchema } from './photo.schema';
import { pageQuerySchema, periodQuerySchema } from './query.schema';

const newStopSchema = z.strictObject({
  address: createTextSchema(300).min(1),
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export const createJobRequestSchema = z.strictObject({
  driverId: idSchema,
  reference: createTextSchema(100).min(1),
  windowStart: timestampSchema,
  windowEnd: timestampSchema,
  notes: noteSchema.nullish(),
  stops: z.array(newStopSchema).min(1).max(MAX_STOPS_PER_JOB),
});
export type CreateJobRequest = z.infer<typeof createJobRequestSchema>;

const routeStopSchema = newStopSchema.extend({
  id: idSchema
    .optional()
    .describe(
      'An existing stop. If omitted, a stop with the same address and position is kept, or else one is added',
    ),
});
export type RouteStop = z.infer<typeof routeStopSchema>;

export const updateJobRequestSchema = createJobRequestSchema
  .extend({
    stops: z
      .array(routeStopSchema)
      .min(1)
      .max(MAX_STOPS_PER_JOB)
      .describe(
        'The whole route in order. Stops that are left out are removed',
      ),
  })
  .partial();
export type UpdateJobRequest = z.infer<typeof updateJobRequestSchema>;

/** The query of `GET /jobs`. */
export const driverJobQuerySchema = pageQuerySchema.extend({
  status: z.enum(JOB_STATUSES).optional(),
});

export const jobQuerySchema = periodQuerySchema.extend({
  driverId: idSchema.optional(),
  status: z.enum(JOB_STATUSES).optional(),
});
export type JobQuery = z.infer<typeof jobQuerySchema>;

export const dispatchJobSchema = jobSchema.extend({
  startedAt: timestampSchema.nullable().describe("By the phone's clock"),
  completedAt: timestampSchema.nullable().describe("By the phone's clock"),
});
export type DispatchJob = z.infer<typeof dispatchJobSchema>;

const dispatchProofSchema = proofSummarySchema.extend({
  stopId: idSchema,
  driverId: idSchema,
  photoId: idSchema.nullable(),
  photo: dispatchPhotoSchema.nullable().describe('Null until it is uploaded'),
  signatureUrl: linkSchema
    .nullable()
    .describe(
      'A signed link to the SVG, which is served with scripts disabled',
    ),
  barcodeValue: z.string().nullable(),
  receivedAt: timestampSchema,
});
export type DispatchProof = z.infer<typeof dispatchProofSchema>;

const stopChangeSchema = stopChangeRequestSchema.omit({ proofs: true }).extend({
  driverId: idSchema,
  failReason: z.enum(FAIL_REASONS).nullable(),
  refusal: z
    .string()
    .nullable()
    .describe('The problem code, if the change was not applied'),
  receivedAt: timestampSchema,
});

export const dispatchStopSchema = stopSchema.extend({
  proofs: z.array(dispatchProofSchema),
  changes: z
    .array(stopChangeSchema)
    .describe('Every change that a driver sent, in order of arrival'),
  removedAt: timestampSchema.nullable(),
});
export type DispatchStop = z.infer<typeof dispatchStopSchema>;
