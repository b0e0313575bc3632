import type { Device, DeviceRequest } from '@vanround/contract';
import { and, eq, getTableColumns, isNotNull, ne } from 'drizzle-orm';
import { setLastUsedAt } from '../auth/session.repository';
import { sessions } from '../auth/session.table';
import type { DriverScope } from '../context';
import type { Executor } from '../database/database';
import { matchAny } from '../database/query.util';
import { toTimestamp } from '../shared/time.util';
import { devices } from './device.table';

/** An install, and its push token, belong to the driver who registered them last. */
export async function registerDevice(
  { db, clock, driverId, sessionId }: DriverScope,
  request: DeviceRequest,
): Promise<Device> {
  const pushToken = request.pushToken || null;
  if (pushToken) {
    // A reinstalled app can have a new installId and the previous token.
    await db
      .update(devices)
      .set({ pushToken: null })
      .where(
        and(
          eq(devices.pushToken, pushToken),
          ne(devices.installId, request.installId),
        ),
      );
  }
  const device = { ...request, pushToken, driverId, sessionId };
  await db
    .insert(devices)
    .values(device)
    .onConflictDoUpdate({ target: devices.installId, set: device });

  const now = toTimestamp(clock.now());
  await setLastUsedAt(db, sessionId, now);
  return { ...device, hasPushToken: pushToken !== null, lastSyncedAt: now };
}

export async function listDevices(db: Executor, driverIds: string[]) {
  return db
    .select({
      ...getTableColumns(devices),
      hasPushToken: isNotNull(devices.pushToken).mapWith(Boolean),
      lastSyncedAt: sessions.lastUsedAt,
    })
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .where(matchAny(devices.driverId, driverIds))
    .orderBy(devices.installId);
}
