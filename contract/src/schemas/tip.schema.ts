import { z } from 'zod';
import { idSchema, timestampSchema } from './field.schema';

export const tipSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  title: z.string(),
  body: z.string(),
  sentAt: timestampSchema,
  acknowledgedAt: timestampSchema.nullable(),
});
export type Tip = z.infer<typeof tipSchema>;

export const tipAcknowledgementRequestSchema = z.object({
  changeId: idSchema,
  acknowledgedAt: timestampSchema,
});
export type TipAcknowledgementRequest = z.infer<
  typeof tipAcknowledgementRequestSchema
>;
