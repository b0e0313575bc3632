import { randomUUID } from 'node:crypto';
import type { DeletionRequest } from '@vanround/contract';
import { eq } from 'drizzle-orm';
import { clearLoginFailures } from '../auth/login-throttle';
import { sessions } from '../auth/session.table';
import type { DriverScope, FleetScope } from '../context';
import type { Executor } from '../database/database';
import { loadOne } from '../database/record-loader';
import { devices } from '../device/device.table';
import { runWrite } from '../event/write-transaction';
import { incidents } from '../incident/incident.table';
import { isSuperseded } from '../shared/time.util';
import { lockFleetShifts } from '../shift/shift-lock.repository';
import { shifts } from '../shift/shift.table';
import { tips } from '../tip/tip.table';
import { loadDrivers, lockDriver, updateDriverRow } from './driver.repository';

/** Of two requests, both succeed and the later timestamp is kept. */
export function requestDeletion(
  scope: DriverScope,
  { changeId, requestedAt }: DeletionRequest,
) {
  return runWrite(scope, async transaction => {
    const { driverId, now } = transaction;
    const driver = await lockDriver(transaction, driverId);
    if (
      driver.appliedChangeIds.includes(changeId) ||
      isSuperseded(
        { deviceTime: requestedAt, receivedAt: now },
        {
          deviceTime: driver.deletionRequestedAt,
          receivedAt: driver.deletionRequestReceivedAt,
        },
      )
    ) {
      return driver;
    }

    transaction.emitEvent('driver.deletion_requested', driverId);
    return updateDriverRow(transaction, driverId, {
      deletionRequestedAt: requestedAt,
      deletionRequestReceivedAt: now,
      appliedChangeIds: [...driver.appliedChangeIds, changeId],
    });
  });
}

async function deletePersonalData(db: Executor, driverId: string) {
  await db.delete(devices).where(eq(devices.driverId, driverId));
  await db.delete(sessions).where(eq(sessions.driverId, driverId));
  await db.delete(tips).where(eq(tips.driverId, driverId));
  await db
    .update(shifts)
    .set({ notes: null })
    .where(eq(shifts.driverId, driverId));
  await db
    .update(incidents)
    .set({
      description: null,
      lat: null,
      lng: null,
      accuracyM: null,
      locationStatus: 'unavailable',
    })
    .where(eq(incidents.driverId, driverId));
}

/** Removes what identifies the driver. The vehicles' photos, times and mileage stay. */
export function eraseDriver(scope: FleetScope, id: string) {
  return runWrite(scope, async transaction => {
    await lockFleetShifts(transaction);
    const driver = await lockDriver(transaction, id);
    await deletePersonalData(transaction.db, id);
    if (!driver.erasedAt) {
      await clearLoginFailures(transaction.db, driver.authSubject);
      await updateDriverRow(transaction, id, {
        authSubject: `erased-${randomUUID()}`,
        displayName: 'Erased driver',
        status: 'disabled',
        passwordHash: null,
        erasedAt: transaction.now,
      });
      transaction.emitEvent('driver.erased', id);
    }
    return loadOne(transaction, loadDrivers, id);
  });
}
