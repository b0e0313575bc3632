import { randomUUID } from 'node:crypto';
import { findMileageRefusal, type MileageRequest } from '@vanround/contract';
import type { DriverScope } from '../context';
import { runWrite, type Transaction } from '../event/write-transaction';
import { ProblemError } from '../shared/problem-error';
import { getEffectiveTime } from '../shared/time.util';
import {
  loadVehiclesForDriver,
  lockVehicle,
} from '../vehicle/vehicle.repository';
import type { VehicleRow } from '../vehicle/vehicle.table';
import {
  insertReading,
  loadReadings,
  setVehicleMileage,
} from './mileage.repository';
import type { MileageReadingRow } from './mileage.table';

interface NewReading extends Pick<
  MileageReadingRow,
  'km' | 'recordedAt' | 'source' | 'shiftId'
> {
  id?: string;
  /** The shift's start mileage, when `km` is its end mileage. */
  startKm?: number | null;
}

/**
 * Stores a driver's reading, even a refused one, and updates the vehicle if the
 * reading is valid and the newest. The caller holds the vehicle's lock.
 */
export async function recordReading(
  transaction: Transaction<DriverScope>,
  vehicle: VehicleRow,
  { id = randomUUID(), startKm, ...entry }: NewReading,
): Promise<MileageReadingRow> {
  const { db, fleetId, driverId, now } = transaction;
  const effectiveAt = getEffectiveTime(entry.recordedAt, now);
  const isNewest =
    vehicle.mileageEffectiveAt === null ||
    effectiveAt >= vehicle.mileageEffectiveAt;
  const violation = findMileageRefusal({
    km: entry.km,
    currentKm: vehicle.mileageKm,
    startKm,
  });
  // An older reading is expected to be below the current mileage.
  const refusal =
    violation === 'mileage_too_low' && !isNewest ? null : violation;

  const reading = await insertReading(db, {
    id,
    ...entry,
    fleetId,
    driverId,
    vehicleId: vehicle.id,
    refusal,
    effectiveAt,
    receivedAt: now,
    voidedAt: null,
  });
  if (isNewest && !refusal) {
    await setVehicleMileage(db, reading);
  }
  transaction.emitEvent(refusal ? 'mileage.refused' : 'mileage.recorded', id);
  return reading;
}

/** Takes any vehicle of the fleet: it may have been unassigned since the reading. */
export async function submitMileage(
  scope: DriverScope,
  { vehicleId, ...entry }: MileageRequest,
) {
  const reading = await runWrite(scope, async transaction => {
    const vehicle = await lockVehicle(transaction, vehicleId);
    const [stored] = await loadReadings(transaction, [entry.id]);
    return stored?.driverId === scope.driverId
      ? stored
      : recordReading(transaction, vehicle, {
          ...entry,
          source: 'manual',
          shiftId: null,
        });
  });
  if (reading.refusal) {
    const [record] = await loadVehiclesForDriver(scope, [reading.vehicleId]);
    throw new ProblemError(reading.refusal, { record });
  }
  return reading;
}
