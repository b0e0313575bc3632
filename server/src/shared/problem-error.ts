import { PROBLEM_CATALOGUE, type ProblemCode } from '@vanround/contract';

interface ProblemOptions extends ErrorOptions {
  detail?: string;
  /** The server's record, for a 409 or 422. */
  record?: unknown;
  retryAfterSeconds?: number;
}

/** An error that is answered as RFC 9457 problem JSON. */
export class ProblemError extends Error {
  readonly code: ProblemCode;
  readonly options: ProblemOptions;

  constructor(code: ProblemCode, options: ProblemOptions = {}) {
    super(options.detail ?? PROBLEM_CATALOGUE[code].title, options);
    this.code = code;
    this.options = options;
  }
}

/** Returns `record`, or throws `not_found` with `parameterName` in its detail. */
export function requireFound<Found>(
  record: Found | null | undefined,
  parameterName = 'id',
): Found {
  if (record === undefined || record === null) {
    throw new ProblemError('not_found', {
      detail: `No record matches ${parameterName}`,
    });
  }
  return record;
}
