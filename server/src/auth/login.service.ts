import { randomUUID } from 'node:crypto';
import type { ChangePasswordRequest, LoginRequest } from '@vanround/contract';
import { eq } from 'drizzle-orm';
import type { Context, DriverScope } from '../context';
import {
  getDriverRow,
  lockDriver,
  updateDriverRow,
} from '../driver/driver.repository';
import { drivers, type DriverRow } from '../driver/driver.table';
import { runWrite, type Transaction } from '../event/write-transaction';
import { ProblemError } from '../shared/problem-error';
import { generateToken, hashToken } from '../shared/secret.util';
import { toTimestamp } from '../shared/time.util';
import { revokeDriverSessions } from './session.repository';
import { createLoginResponse } from './session.service';
import { sessions } from './session.table';

const REFRESH_TOKEN_PREFIX = 'vrr';

function isCurrentPassword(
  { clock, passwordHasher }: Context,
  driver: DriverRow | undefined,
  password: string,
): Promise<boolean> {
  const expiresAt = driver?.passwordExpiresAt;
  const isExpired = expiresAt && expiresAt <= toTimestamp(clock.now());
  return passwordHasher.verify(
    isExpired ? null : driver?.passwordHash,
    password,
  );
}

/** Refuses a password that dispatch reset while it was being verified. */
function assertSamePassword(verified: DriverRow, locked: DriverRow) {
  if (locked.passwordHash !== verified.passwordHash) {
    throw new ProblemError('invalid_credentials');
  }
}

async function startSession(transaction: Transaction, driver: DriverRow) {
  const sessionId = randomUUID();
  const refreshToken = generateToken(REFRESH_TOKEN_PREFIX);
  await transaction.db.insert(sessions).values({
    id: sessionId,
    fleetId: driver.fleetId,
    driverId: driver.id,
    refreshTokenHash: hashToken(refreshToken),
    lastUsedAt: transaction.now,
  });
  return createLoginResponse(transaction, driver, { sessionId, refreshToken });
}

export async function logIn(
  context: Context,
  { username, password }: LoginRequest,
  address: string,
) {
  const [driver] = await context.db
    .select()
    .from(drivers)
    .where(eq(drivers.authSubject, username));
  const isValid = await context.loginThrottle.runAttempt(
    { username, address },
    () => isCurrentPassword(context, driver, password),
  );
  if (!driver || !isValid) {
    throw new ProblemError('invalid_credentials');
  }
  if (driver.status === 'disabled') {
    throw new ProblemError('inactive');
  }

  return runWrite(
    { ...context, fleetId: driver.fleetId },
    async transaction => {
      assertSamePassword(driver, await lockDriver(transaction, driver.id));
      return startSession(transaction, driver);
    },
  );
}

/** Gives the calling session a new refresh token and revokes the other sessions. */
async function savePassword(
  transaction: Transaction<DriverScope>,
  passwordHash: string,
) {
  const { db, driverId, sessionId } = transaction;
  const refreshToken = generateToken(REFRESH_TOKEN_PREFIX);
  await revokeDriverSessions(transaction, driverId, sessionId);
  await db
    .update(sessions)
    .set({ refreshTokenHash: hashToken(refreshToken) })
    .where(eq(sessions.id, sessionId));
  const driver = await updateDriverRow(transaction, driverId, {
    passwordHash,
    passwordExpiresAt: null,
    mustChangePassword: false,
  });
  return createLoginResponse(transaction, driver, { sessionId, refreshToken });
}

/** A repeated request is a sign-in, so the tokens of every response stay valid. */
export async function changePassword(
  scope: DriverScope,
  { currentPassword, newPassword }: ChangePasswordRequest,
  address: string,
) {
  const hasNewPassword = async (row: DriverRow) =>
    !row.mustChangePassword && isCurrentPassword(scope, row, newPassword);

  const driver = await getDriverRow(scope, scope.driverId);
  const isValid = await scope.loginThrottle.runAttempt(
    { username: driver.authSubject, address },
    async () =>
      (await isCurrentPassword(scope, driver, currentPassword)) ||
      hasNewPassword(driver),
  );
  if (!isValid) {
    throw new ProblemError('invalid_credentials');
  }
  if (newPassword === currentPassword) {
    throw new ProblemError('password_unchanged');
  }

  const passwordHash = await scope.passwordHasher.hash(newPassword);
  return runWrite(scope, async transaction => {
    const locked = await lockDriver(transaction, driver.id);
    if (await hasNewPassword(locked)) {
      return startSession(transaction, locked);
    }
    assertSamePassword(driver, locked);
    return savePassword(transaction, passwordHash);
  });
}
