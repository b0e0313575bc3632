import { getRootCause } from './src/shared/error.util';

/** Prints one line for the operator, without a stack trace, and exits. */
export function exitWithError(error: unknown): never {
  process.stderr.write(`error: ${getRootCause(error).message}\n`);
  process.exit(1);
}
