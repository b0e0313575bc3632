/**
 * Returns the innermost error. Only that one may be logged or printed: the
 * message of Drizzle's wrapper contains the query's parameter values.
 */
export function getRootCause(error: unknown): NodeJS.ErrnoException {
  if (!(error instanceof Error)) {
    return new Error(String(error));
  }
  const cause = error instanceof AggregateError ? error.errors[0] : error.cause;
  return cause === undefined ? error : getRootCause(cause);
}

export function serializeError(error: unknown) {
  const { name, code, message, stack } = getRootCause(error);
  return { name, code, message, stack };
}

/** Returns a `catch` handler that rethrows with `prefix` before the message. */
export function rethrowWithPrefix(prefix: string) {
  return (error: unknown): never => {
    const { message, code } = getRootCause(error);
    throw new Error(`${prefix}: ${message || code}`);
  };
}
