import { randomUUID } from 'node:crypto';
import type { ChangePasswordRequest, LoginRequest } from '@vanround/contract';
import { eq } from 'drizzle-orm';
import type { Context, DriverScope, FleetScope } from '../context';
import {
  getDriverRow,
  lockDriver,
  updateDriverRow,
} from '../driver/driver.repository';
import { drivers, type DriverRow } from '../driver/driver.table';
import { runWrite } from '../event/write-transaction';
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
async function lockVerifiedDriver(
  transaction: FleetScope,
  verified: DriverRow,
) {
  const current = await lockDriver(transaction, verified.id);
  if (current.passwordHash !== verified.passwordHash) {
    throw new ProblemError('invalid_credentials');
  }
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

  const sessionId = randomUUID();
  const refreshToken = generateToken(REFRESH_TOKEN_PREFIX);
  await runWrite({ ...context, fleetId: driver.fleetId }, async transaction => {
    await lockVerifiedDriver(transaction, driver);
    await transaction.db.insert(sessions).values({
      id: sessionId,
      fleetId: driver.fleetId,
      driverId: driver.id,
      refreshTokenHash: hashToken(refreshToken),
      lastUsedAt: transaction.now,
    });
  });
  return createLoginResponse(context, driver, { sessionId, refreshToken });
}

/** Gives the calling session a new refresh token and revokes the other sessions. */
export async function changePassword(
  scope: DriverScope,
  { currentPassword, newPassword }: ChangePasswordRequest,
  address: string,
) {
  const { driverId, sessionId } = scope;
  const driver = await getDriverRow(scope, driverId);
  // After a lost response, the repeated request's newPassword is the current one.
  const isRepeat = async () =>
    !driver.mustChangePassword && isCurrentPassword(scope, driver, newPassword);
  const isValid = await scope.loginThrottle.runAttempt(
    { username: driver.authSubject, address },
    async () =>
      (await isCurrentPassword(scope, driver, currentPassword)) || isRepeat(),
  );
  if (!isValid) {
    throw new ProblemError('invalid_credentials');
  }
  if (newPassword === currentPassword) {
    throw new ProblemError('password_unchanged');
  }

  const passwordHash = await scope.passwordHasher.hash(newPassword);
  const refreshToken = generateToken(REFRESH_TOKEN_PREFIX);
  const updatedDriver = await runWrite(scope, async transaction => {
    await lockVerifiedDriver(transaction, driver);
    await revokeDriverSessions(transaction, driverId, sessionId);
    await transaction.db
      .update(sessions)
      .set({ refreshTokenHash: hashToken(refreshToken) })
      .where(eq(sessions.id, sessionId));
    return updateDriverRow(transaction, driverId, {
      passwordHash,
      passwordExpiresAt: null,
      mustChangePassword: false,
    });
  });
  return createLoginResponse(scope, updatedDriver, { sessionId, refreshToken });
}
