import { ProblemError } from '../shared/problem-error';

/** Turns a storage failure into a 503, on which a phone keeps its copy and retries. */
export function throwStorageProblem(error: unknown): never {
  throw error instanceof ProblemError
    ? error
    : new ProblemError('service_unavailable', {
        detail: 'The media storage is unavailable',
        cause: error,
      });
}
