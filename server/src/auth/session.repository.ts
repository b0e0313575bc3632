import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { batchLookups } from '../database/batch.util';
import type { Executor } from '../database/database';
import { matchAny } from '../database/query.util';
import { drivers } from '../driver/driver.table';
import { hashToken } from '../shared/secret.util';
import { DAY_MS, toTimestamp, type Clock } from '../shared/time.util';
import { sessions } from './session.table';

const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

export function isSessionValid(
  { lastUsedAt, revokedAt }: { lastUsedAt: string; revokedAt: string | null },
  clock: Clock,
): boolean {
  return (
    revokedAt === null &&
    clock.now() - Date.parse(lastUsedAt) < SESSION_IDLE_TIMEOUT_MS
  );
}

export function matchRefreshToken(refreshToken: string) {
  return eq(sessions.refreshTokenHash, hashToken(refreshToken));
}

const prepareFindSession = (db: Executor) =>
  batchLookups(
    db
      .select({
        id: sessions.id,
        fleetId: sessions.fleetId,
        driverId: sessions.driverId,
        lastUsedAt: sessions.lastUsedAt,
        revokedAt: sessions.revokedAt,
        driverStatus: drivers.status,
        mustChangePassword: drivers.mustChangePassword,
      })
      .from(sessions)
      .innerJoin(drivers, eq(drivers.id, sessions.driverId))
      .where(matchAny(sessions.id, sql.placeholder('ids')))
      .prepare('find_sessions'),
  );

export async function findValidSession({ db, clock }: Context, id: string) {
  const session = await db.getPrepared(prepareFindSession)(id);
  return session && isSessionValid(session, clock) ? session : undefined;
}

const prepareSetLastUsedAt = (db: Executor) =>
  db
    .update(sessions)
    .set({ lastUsedAt: sql`${sql.placeholder('lastUsedAt')}` })
    .where(eq(sessions.id, sql.placeholder('id')))
    .prepare('set_session_last_used_at');

export async function setLastUsedAt(
  db: Executor,
  id: string,
  lastUsedAt: string,
) {
  await db.getPrepared(prepareSetLastUsedAt).execute({ id, lastUsedAt });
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
