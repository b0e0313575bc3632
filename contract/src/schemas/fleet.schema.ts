import { z } from 'zod';
import { idSchema } from './field.schema';

export const fleetSchema = z.object({
  id: idSchema,
  name: z.string(),
  timeZone: z.string().describe('IANA time zone name'),
  dispatchPhone: z.string().nullable(),
  blurThreshold: z.number(),
});
export type Fleet = z.infer<typeof fleetSchema>;
