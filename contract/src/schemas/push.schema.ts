import { z } from 'zod';
import { idSchema } from './field.schema';

/** A message holds ids only, so no personal data passes through a push vendor. */
export const pushMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('job'), jobId: idSchema }),
  z.object({ type: z.literal('shift'), shiftId: idSchema }),
  z.object({ type: z.literal('tip'), tipId: idSchema }),
]);
export type PushMessage = z.infer<typeof pushMessageSchema>;
