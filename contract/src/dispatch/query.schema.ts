import { z } from 'zod';
import { MAX_PAGE_SIZE } from '../limits';
import { timestampSchema } from '../schemas/field.schema';

export const pageSizeSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_PAGE_SIZE)
  .default(50);

export const pageQuerySchema = z.strictObject({
  limit: pageSizeSchema,
  cursor: z
    .string()
    .max(200)
    .optional()
    .describe('The nextCursor of the previous page'),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** In a query string, an offset's unescaped "+" arrives as a space. */
const queryTimestampSchema = z.preprocess(
  value => String(value).replace(/ (?=\d\d:\d\d$)/, '+'),
  timestampSchema,
);

/** `from` and `to` apply to the timestamp that the list is sorted by. */
export const periodQuerySchema = pageQuerySchema.extend({
  from: queryTimestampSchema.optional().describe('Inclusive'),
  to: queryTimestampSchema.optional().describe('Exclusive'),
});
export type PeriodQuery = z.infer<typeof periodQuerySchema>;
