import type { LoginResponse } from '@vanround/contract';
import type { Context } from '../context';
import { getDriverRow } from '../driver/driver.repository';
import type { DriverRow } from '../driver/driver.table';
import { ProblemError } from '../shared/problem-error';
import { toTimestamp } from '../shared/time.util';
import { signAccessToken } from './access-token';
import {
  findValidSession,
  matchRefreshToken,
  setLastUsedAt,
} from './session.repository';
import { sessions } from './session.table';

/** A burst of requests updates `lastUsedAt` once. */
const LAST_USED_RESOLUTION_MS = 30_000;

/** Reads the session on every request, so revoking or disabling applies at once. */
export async function resumeSession(
  context: Context,
  sessionId: string | undefined,
) {
  const session = sessionId && (await findValidSession(context, sessionId));
  if (!session) {
    throw new ProblemError('unauthenticated');
  }
  if (session.driverStatus === 'disabled') {
    throw new ProblemError('inactive');
  }
  const now = context.clock.now();
  if (now - Date.parse(session.lastUsedAt) >= LAST_USED_RESOLUTION_MS) {
    await setLastUsedAt(context.db, session.id, toTimestamp(now));
  }
  return session;
}

export function createLoginResponse(
  context: Context,
  driver: DriverRow,
  { sessionId, refreshToken }: { sessionId: string; refreshToken: string },
): LoginResponse {
  return {
    accessToken: signAccessToken(context, sessionId),
    refreshToken,
    driver,
    mustChangePassword: driver.mustChangePassword,
  };
}

/** The refresh token does not rotate, so a lost response signs nobody out. */
export async function refreshSession(context: Context, refreshToken: string) {
  const [match] = await context.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(matchRefreshToken(refreshToken));
  const {
    id: sessionId,
    fleetId,
    driverId,
  } = await resumeSession(context, match?.id);
  const driver = await getDriverRow({ ...context, fleetId }, driverId);
  return createLoginResponse(context, driver, { sessionId, refreshToken });
}

export async function revokeSession(
  { db, clock }: Context,
  refreshToken: string,
) {
  await db
    .update(sessions)
    .set({ revokedAt: toTimestamp(clock.now()) })
    .where(matchRefreshToken(refreshToken));
}
