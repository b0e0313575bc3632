import { getTableName, like } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database, Executor } from '../database/database';
import { ProblemError } from '../shared/problem-error';
import { hashToken } from '../shared/secret.util';
import { loginAttempts } from './login-attempt.table';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS = 10;
const MAX_FAILURES_PER_ACCOUNT = 50;
/** All the phones of a depot share one address. */
const MAX_FAILURES_PER_ADDRESS = 200;

export interface LoginThrottle {
  /** Runs `verify` unless a limit is reached, and counts a false result as a failure. */
  runAttempt(
    attempt: { username: string; address: string },
    verify: () => Promise<boolean>,
  ): Promise<boolean>;
}

function throwLimitProblem(result: unknown): never {
  throw result instanceof RateLimiterRes
    ? new ProblemError('too_many_attempts', {
        retryAfterSeconds: Math.ceil(result.msBeforeNext / 1000),
      })
    : result;
}

export function createLoginThrottle({ pool }: Database): LoginThrottle {
  const createLimiter = (points: number) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: getTableName(loginAttempts),
      tableCreated: true,
      keyPrefix: '',
      duration: WINDOW_SECONDS,
      points,
    });
  const pairLimiter = createLimiter(MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS);
  const accountLimiter = createLimiter(MAX_FAILURES_PER_ACCOUNT);
  const addressLimiter = createLimiter(MAX_FAILURES_PER_ADDRESS);

  return {
    async runAttempt({ username, address }, verify) {
      const accountKey = hashToken(username);
      const addressKey = `address:${hashToken(address)}`;
      const pairKey = `${accountKey}:${addressKey}`;

      const addressUsage = await addressLimiter.get(addressKey);
      if (addressUsage?.remainingPoints === 0) {
        throwLimitProblem(addressUsage);
      }
      // Counted before verifying, so concurrent guesses cannot exceed the limit.
      await pairLimiter.consume(pairKey).catch(throwLimitProblem);
      await accountLimiter.consume(accountKey).catch(throwLimitProblem);

      const isValid = await verify();
      if (isValid) {
        await pairLimiter.delete(pairKey);
        await accountLimiter.reward(accountKey);
      } else {
        await addressLimiter.penalty(addressKey);
      }
      return isValid;
    },
  };
}

/** Clears the account's failures, from every address. */
export async function clearLoginFailures(db: Executor, username: string) {
  await db
    .delete(loginAttempts)
    .where(like(loginAttempts.key, `${hashToken(username)}%`));
}
