import { and, eq, gt, isNull, ne, sql, type Placeholder } from 'drizzle-orm';
import type { Context } from '../context';
import type { Executor } from '../database/database';
import { drivers } from '../driver/driver.table';
import { hashToken } from '../shared/secret.util';
import { DAY_MS, toTimestamp, type Clock } from '../shared/time.util';
import { sessions } from './session.table';

const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

export function getSessionCutoff(clock: Clock): string {
  return toTimestamp(clock.now() - SESSION_IDLE_TIMEOUT_MS);
}

/** Matches the sessions that are not revoked and were used after `cutoff`. */
export function matchValidSessions(cutoff: string | Placeholder) {
  return and(isNull(sessions.revokedAt), gt(sessions.lastUsedAt, cutoff));
}

export function matchRefreshToken(refreshToken: string) {
  return eq(sessions.refreshTokenHash, hashToken(refreshToken));
}

const prepareFindValidSession = (db: Executor) =>
  db
    .select({
      sessionId: sessions.id,
      fleetId: sessions.fleetId,
      driverId: sessions.driverId,
      lastUsedAt: sessions.lastUsedAt,
      driverStatus: drivers.status,
      mustChangePassword: drivers.mustChangePassword,
    })
    .from(sessions)
    .innerJoin(drivers, eq(drivers.id, sessions.driverId))
    .where(
      and(
        eq(sessions.id, sql.placeholder('sessionId')),
        matchValidSessions(sql.placeholder('cutoff')),
      ),
    )
    .prepare('find_valid_session');

export async function findValidSession(
  { db, clock }: Context,
  sessionId: string,
) {
  const [session] = await db
    .getPrepared(prepareFindValidSession)
    .execute({ sessionId, cutoff: getSessionCutoff(clock) });
  return session;
}

export async function revokeDriverSessions(
  { db, clock }: Context,
  driverId: string,
  keptSessionId?: string,
) {
  await db
    .update(sessions)
    .set({ revokedAt: toTimestamp(clock.now()) })
    .where(
      and(
        eq(sessions.driverId, driverId),
        isNull(sessions.revokedAt),
        keptSessionId ? ne(sessions.id, keptSessionId) : undefined,
      ),
    );
}
