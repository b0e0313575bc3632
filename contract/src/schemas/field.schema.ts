import { z } from 'zod';
import { MAX_NOTE_LENGTH, MAX_ODOMETER_KM } from '../limits';

export const idSchema = z.uuid().toLowerCase();

// Judged in UTC, so that an accepted timestamp is still valid once converted.
const hasStorableYear = (value: string) =>
  Date.parse(value) >= Date.UTC(1900, 0) &&
  Date.parse(value) < Date.UTC(9999, 0);
const YEAR_RANGE_MESSAGE = 'Year must be between 1900 and 9998';

export const timestampSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    error:
      'Expected a time with seconds and an offset, such as 2028-03-06T08:00:00+01:00',
  })
  .refine(hasStorableYear, YEAR_RANGE_MESSAGE);
export const dateSchema = z.iso
  .date({ abort: true, error: 'Expected a date, such as 2028-06-30' })
  .refine(hasStorableYear, YEAR_RANGE_MESSAGE);

export const odometerSchema = z.int().min(0).max(MAX_ODOMETER_KM);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Trimmed text. NUL characters are removed because PostgreSQL cannot store them. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(text => text.replaceAll('\0', ''))
    .trim()
    .max(maxLength);
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const uniqueIdsSchema = z
  .array(idSchema)
  .refine(ids => new Set(ids).size === ids.length, 'Ids must be unique');

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
