import { getRootCause } from '../shared/error.util';

const UNIQUE_VIOLATION = '23505';
/** SQLSTATE classes: connection, resources, state, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|55|57)/;
/** `pg` gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|trying to connect|not queryable/;

export function isUniqueViolation(error: unknown): boolean {
  return getRootCause(error).code === UNIQUE_VIOLATION;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const { code = '', syscall, message } = getRootCause(error);
  return (
    syscall !== undefined ||
    UNAVAILABLE_SQLSTATE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(message)
  );
}
