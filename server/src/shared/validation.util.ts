import type { z } from 'zod';
import { ProblemError } from './problem-error';

const MAX_REPORTED_ISSUES = 5;
const MAX_DETAIL_LENGTH = 1_000;

/** Parses `input`, or throws `malformed_request` with one line that names the fields. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const detail = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) =>
      path.length > 0 ? `${path.join('.')}: ${message}` : message,
    )
    .join('; ')
    .slice(0, MAX_DETAIL_LENGTH);
  throw new ProblemError('malformed_request', { detail });
}

/** `parseInput` for a query string or a multipart form, where an empty value means none. */
export function parseFormInput<Output>(
  schema: z.ZodType<Output>,
  fields: object,
): Output {
  const entries = Object.entries(fields).filter(([, value]) => value !== '');
  return parseInput(schema, Object.fromEntries(entries));
}
