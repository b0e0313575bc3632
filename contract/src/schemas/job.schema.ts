import { z } from 'zod';
import {
  MAX_BARCODE_LENGTH,
  MAX_PROOFS_PER_STOP,
  MAX_SIGNATURE_LENGTH,
} from '../limits';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './field.schema';

export const JOB_STATUSES = [
  'assigned',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const STOP_STATUSES = [
  'pending',
  'arrived',
  'delivered',
  'failed',
] as const;
export type StopStatus = (typeof STOP_STATUSES)[number];

export const FAIL_REASONS = [
  'nobody_home',
  'refused',
  'wrong_address',
  'no_access',
  'damaged',
  'other',
] as const;
export type FailReason = (typeof FAIL_REASONS)[number];

export const PROOF_KINDS = ['photo', 'signature', 'barcode'] as const;
export type ProofKind = (typeof PROOF_KINDS)[number];

/** A proof without its content, so that a job's size does not depend on its signatures. */
export const proofSummarySchema = z.object({
  id: idSchema,
  kind: z.enum(PROOF_KINDS),
  capturedAt: timestampSchema,
});
export type ProofSummary = z.infer<typeof proofSummarySchema>;

export const proofRequestSchema = z.discriminatedUnion('kind', [
  proofSummarySchema.extend({ kind: z.literal('photo'), photoId: idSchema }),
  proofSummarySchema.extend({
    kind: z.literal('signature'),
    signatureSvg: createTextSchema(MAX_SIGNATURE_LENGTH).min(1),
  }),
  proofSummarySchema.extend({
    kind: z.literal('barcode'),
    barcodeValue: createTextSchema(MAX_BARCODE_LENGTH).min(1),
  }),
]);
export type ProofRequest = z.infer<typeof proofRequestSchema>;

export const stopChangeRequestSchema = z.object({
  changeId: idSchema,
  status: z.enum(STOP_STATUSES).exclude(['pending']),
  statusAt: timestampSchema,
  failReason: z.enum(FAIL_REASONS).nullish(),
  proofs: z.array(proofRequestSchema).max(MAX_PROOFS_PER_STOP).optional(),
});
export type StopChangeRequest = z.infer<typeof stopChangeRequestSchema>;

export const jobChangeRequestSchema = z.object({
  changeId: idSchema,
  status: z.enum(JOB_STATUSES).extract(['in_progress', 'completed']),
  statusAt: timestampSchema,
});
export type JobChangeRequest = z.infer<typeof jobChangeRequestSchema>;

export const stopSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  sequence: z.int().describe('Position on the route, from 1'),
  address: z.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  status: z.enum(STOP_STATUSES),
  failReason: z.enum(FAIL_REASONS).nullable(),
  statusAt: timestampSchema.nullable(),
  proofs: z.array(proofSummarySchema),
});
export type Stop = z.infer<typeof stopSchema>;

export const jobSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  reference: z.string(),
  windowStart: timestampSchema,
  windowEnd: timestampSchema,
  notes: z.string().nullable(),
  status: z.enum(JOB_STATUSES),
  updatedAt: timestampSchema,
  stops: z.array(stopSchema),
});
export type Job = z.infer<typeof jobSchema>;
