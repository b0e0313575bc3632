import { z } from 'zod';
import { idSchema, timestampSchema } from './field.schema';

export const DRIVER_STATUSES = ['active', 'disabled'] as const;

export const driverSchema = z.object({
  id: idSchema,
  fleetId: idSchema,
  authSubject: z.string().describe('The normalised username'),
  displayName: z.string(),
  status: z.enum(DRIVER_STATUSES),
  deletionRequestedAt: timestampSchema.nullable(),
});
export type Driver = z.infer<typeof driverSchema>;

export const deletionRequestSchema = z.object({
  changeId: idSchema,
  requestedAt: timestampSchema,
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
