import type { MileageReading } from '@vanround/contract';
import type { PeriodQuery } from '@vanround/contract/dispatch';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { DriverScope, FleetScope } from '../context';
import type { Executor } from '../database/database';
import { listPage } from '../database/pagination';
import {
  createRowPlaceholders,
  matchIdPlaceholders,
} from '../database/query.util';
import { requireFound } from '../shared/problem-error';
import { matchNewestPerVehicle } from '../vehicle/vehicle-history.repository';
import { assertVehicleExists } from '../vehicle/vehicle.repository';
import { vehicles } from '../vehicle/vehicle.table';
import { mileageReadings, type MileageReadingRow } from './mileage.table';

const RECENT_READINGS_PER_VEHICLE = 20;

const isValidReading = and(
  isNull(mileageReadings.refusal),
  isNull(mileageReadings.voidedAt),
);
const newestFirst = [
  desc(mileageReadings.effectiveAt),
  desc(mileageReadings.receivedAt),
  mileageReadings.id,
];

const prepareInsertReading = (db: Executor) =>
  db
    .insert(mileageReadings)
    .values(createRowPlaceholders(mileageReadings))
    .onConflictDoNothing()
    .prepare('insert_reading');

/** Throws `not_found` if the id belongs to a reading that the caller cannot see. */
export async function insertReading(db: Executor, reading: MileageReadingRow) {
  const { rowCount } = await db
    .getPrepared(prepareInsertReading)
    .execute(reading);
  return requireFound(rowCount === 1 ? reading : undefined);
}

const prepareSetMileage = (db: Executor) =>
  db
    .update(vehicles)
    .set({
      mileageKm: sql`${sql.placeholder('km')}`,
      mileageEffectiveAt: sql`${sql.placeholder('effectiveAt')}`,
    })
    .where(eq(vehicles.id, sql.placeholder('vehicleId')))
    .prepare('set_vehicle_mileage');

export async function setVehicleMileage(
  db: Executor,
  reading: { vehicleId: string; km: number; effectiveAt: string | null },
) {
  await db.getPrepared(prepareSetMileage).execute(reading);
}

export async function findNewestValidReading(db: Executor, vehicleId: string) {
  const [reading] = await db
    .select()
    .from(mileageReadings)
    .where(and(eq(mileageReadings.vehicleId, vehicleId), isValidReading))
    .orderBy(...newestFirst)
    .limit(1);
  return reading;
}

const prepareLoadReadings = (db: Executor) =>
  db
    .select()
    .from(mileageReadings)
    .where(matchIdPlaceholders(mileageReadings))
    .prepare('load_readings');

export function loadReadings({ db, fleetId }: FleetScope, ids: string[]) {
  return db.getPrepared(prepareLoadReadings).execute({ fleetId, ids });
}

export async function listReadings(
  scope: FleetScope,
  vehicleId: string,
  query: PeriodQuery,
) {
  await assertVehicleExists(scope, vehicleId);
  return listPage(scope, query, {
    table: mileageReadings,
    timeColumn: mileageReadings.effectiveAt,
    filters: [eq(mileageReadings.vehicleId, vehicleId)],
    load: loadReadings,
  });
}

/** The history that a driver sees, which does not identify other drivers. */
export async function listRecentReadings(
  { db, driverId }: DriverScope,
  vehicleIds: string[],
): Promise<MileageReading[]> {
  const rows = await db
    .select()
    .from(mileageReadings)
    .where(
      matchNewestPerVehicle(db, vehicleIds, {
        table: mileageReadings,
        timeColumn: mileageReadings.effectiveAt,
        filter: isValidReading,
        limitPerVehicle: RECENT_READINGS_PER_VEHICLE,
      }),
    )
    .orderBy(...newestFirst);
  return rows.map(row => ({
    ...row,
    driverId: row.driverId === driverId ? driverId : null,
  }));
}
