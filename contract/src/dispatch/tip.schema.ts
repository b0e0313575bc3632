import { z } from 'zod';
import { createTextSchema, idSchema } from '../schemas/field.schema';
import { pageQuerySchema } from './query.schema';

export const createTipRequestSchema = z.strictObject({
  driverId: idSchema,
  title: createTextSchema(200).min(1),
  body: createTextSchema(5_000).min(1),
});
export type CreateTipRequest = z.infer<typeof createTipRequestSchema>;

export const tipQuerySchema = pageQuerySchema.extend({
  driverId: idSchema.optional(),
});
export type TipQuery = z.infer<typeof tipQuerySchema>;
