import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { FleetScope } from '../context';
import type { Executor } from '../database/database';
import { loadOne } from '../database/record-loader';
import { runWrite, type Transaction } from '../event/write-transaction';
import { lockFleetShifts } from '../shift/shift-lock.repository';
import { shifts } from '../shift/shift.table';
import { lockVehicle } from '../vehicle/vehicle.repository';
import {
  findNewestValidReading,
  insertReading,
  loadReadings,
  setVehicleMileage,
} from './mileage.repository';
import { mileageReadings, type MileageReadingRow } from './mileage.table';

/** Sets the mileage without a driver's limits. The caller holds the vehicle's lock. */
export async function overrideMileage(
  transaction: Transaction,
  vehicleId: string,
  km: number,
) {
  const { db, fleetId, now } = transaction;
  const reading = await insertReading(db, {
    id: randomUUID(),
    fleetId,
    vehicleId,
    driverId: null,
    shiftId: null,
    km,
    source: 'manual',
    refusal: null,
    recordedAt: now,
    effectiveAt: now,
    receivedAt: now,
    voidedAt: null,
  });
  await setVehicleMileage(db, reading);
  transaction.emitEvent('mileage.recorded', reading.id);
}

/** A mistyped start mileage would otherwise rule out the true end mileage. */
async function removeFromShift(
  db: Executor,
  { shiftId, source, km }: MileageReadingRow,
) {
  if (shiftId) {
    const field = source === 'check_in' ? 'startMileageKm' : 'endMileageKm';
    await db
      .update(shifts)
      .set({ [field]: null })
      .where(and(eq(shifts.id, shiftId), eq(shifts[field], km)));
  }
}

/** Voids a reading, and returns the vehicle to its newest remaining one. */
export function voidReading(scope: FleetScope, id: string) {
  return runWrite(scope, async transaction => {
    const { db } = transaction;
    const { vehicleId } = await loadOne(transaction, loadReadings, id);
    await lockFleetShifts(transaction);
    const { initialMileageKm } = await lockVehicle(transaction, vehicleId);
    const [voided] = await db
      .update(mileageReadings)
      .set({ voidedAt: transaction.now })
      .where(and(eq(mileageReadings.id, id), isNull(mileageReadings.voidedAt)))
      .returning();
    if (voided) {
      const newest = await findNewestValidReading(db, vehicleId);
      await setVehicleMileage(
        db,
        newest ?? { vehicleId, km: initialMileageKm, effectiveAt: null },
      );
      await removeFromShift(db, voided);
      transaction.emitEvent('mileage.voided', id);
    }
    return loadOne(transaction, loadReadings, id);
  });
}
