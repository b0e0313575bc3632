import { z } from 'zod';
import { createTextSchema } from '../schemas/field.schema';

/** Returns the IANA name with its standard capitalisation, or null if unknown. */
function resolveTimeZone(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    return null;
  }
}

const timeZoneSchema = createTextSchema(100)
  .refine(
    // Newer runtimes accept an offset, which would ignore daylight saving time.
    name => /^[a-z]/i.test(name) && resolveTimeZone(name) !== null,
    'Expected an IANA time zone name, such as Europe/Berlin',
  )
  .overwrite(name => resolveTimeZone(name) ?? name);

export const createFleetRequestSchema = z.strictObject({
  name: createTextSchema(100).min(1),
  timeZone: timeZoneSchema,
  dispatchPhone: createTextSchema(30)
    .regex(
      /^\+?[\d ()/.-]*\d$/,
      'Expected a phone number, such as +49 30 1234567',
    )
    .nullish(),
});
export type CreateFleetRequest = z.infer<typeof createFleetRequestSchema>;

export const updateFleetRequestSchema = createFleetRequestSchema
  .extend({ blurThreshold: z.number().min(0).max(1) })
  .partial();
export type UpdateFleetRequest = z.infer<typeof updateFleetRequestSchema>;
