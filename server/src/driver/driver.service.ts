import type {
  CreateDriverRequest,
  DriverWithPassword,
  UpdateDriverRequest,
} from '@vanround/contract/dispatch';
import { eq } from 'drizzle-orm';
import { clearLoginFailures } from '../auth/login-throttle';
import { generateTemporaryPassword } from '../auth/temporary-password.util';
import { revokeDriverSessions } from '../auth/session.repository';
import type { FleetScope } from '../context';
import { hasChanges } from '../database/query.util';
import { loadOne } from '../database/record-loader';
import { runWrite } from '../event/write-transaction';
import { indexById } from '../shared/collection.util';
import { ProblemError, requireFound } from '../shared/problem-error';
import { DAY_MS, toTimestamp } from '../shared/time.util';
import { loadVehicles } from '../vehicle/vehicle.repository';
import { assignments } from '../vehicle/vehicle.table';
import {
  findDriverByUsername,
  loadDrivers,
  lockWritableDriver,
  updateDriverRow,
} from './driver.repository';
import { drivers } from './driver.table';

const TEMPORARY_PASSWORD_LIFETIME_MS = 7 * DAY_MS;

async function generateCredentials(
  { clock, passwordHasher }: FleetScope,
  mustChangePassword: boolean,
) {
  const temporaryPassword = generateTemporaryPassword();
  const passwordExpiresAt = mustChangePassword
    ? toTimestamp(clock.now() + TEMPORARY_PASSWORD_LIFETIME_MS)
    : null;
  const passwordHash = await passwordHasher.hash(temporaryPassword);
  return {
    storedFields: { passwordHash, passwordExpiresAt, mustChangePassword },
    responseFields: { temporaryPassword, passwordExpiresAt },
  };
}

export async function createDriver(
  scope: FleetScope,
  { username, displayName, mustChangePassword }: CreateDriverRequest,
): Promise<DriverWithPassword> {
  const credentials = await generateCredentials(scope, mustChangePassword);
  return runWrite(scope, async transaction => {
    const [inserted] = await transaction.db
      .insert(drivers)
      .values({
        ...credentials.storedFields,
        fleetId: scope.fleetId,
        authSubject: username,
        displayName,
        createdAt: transaction.now,
      })
      .onConflictDoNothing()
      .returning({ id: drivers.id });
    if (!inserted) {
      throw new ProblemError('username_taken', {
        record: await findDriverByUsername(transaction, username),
      });
    }
    transaction.emitEvent('driver.created', inserted.id);
    const driver = await loadOne(transaction, loadDrivers, inserted.id);
    return { ...driver, ...credentials.responseFields };
  });
}

/** Disabling keeps the sessions, so enabling again lets a phone send its outbox. */
export function updateDriver(
  scope: FleetScope,
  id: string,
  changes: UpdateDriverRequest,
) {
  return runWrite(scope, async transaction => {
    if (hasChanges(await lockWritableDriver(transaction, id), changes)) {
      await updateDriverRow(transaction, id, changes);
      transaction.emitEvent('driver.updated', id);
    }
    return loadOne(transaction, loadDrivers, id);
  });
}

export async function resetPassword(
  scope: FleetScope,
  id: string,
): Promise<DriverWithPassword> {
  const credentials = await generateCredentials(scope, true);
  return runWrite(scope, async transaction => {
    const { authSubject } = await lockWritableDriver(transaction, id);
    await updateDriverRow(transaction, id, credentials.storedFields);
    await revokeDriverSessions(transaction, id);
    await clearLoginFailures(transaction.db, authSubject);
    transaction.emitEvent('driver.updated', id);
    const driver = await loadOne(transaction, loadDrivers, id);
    return { ...driver, ...credentials.responseFields };
  });
}

export function assignVehicles(
  scope: FleetScope,
  driverId: string,
  vehicleIds: string[],
) {
  return runWrite(scope, async transaction => {
    const { db } = transaction;
    await lockWritableDriver(transaction, driverId);
    const vehiclesById = indexById(await loadVehicles(transaction, vehicleIds));
    for (const vehicleId of vehicleIds) {
      requireFound(vehiclesById.get(vehicleId), `vehicle id ${vehicleId}`);
    }

    const previous = await db
      .delete(assignments)
      .where(eq(assignments.driverId, driverId))
      .returning();
    if (vehicleIds.length > 0) {
      await db
        .insert(assignments)
        .values(vehicleIds.map(vehicleId => ({ driverId, vehicleId })));
    }
    const isUnchanged =
      previous.length === vehicleIds.length &&
      previous.every(({ vehicleId }) => vehiclesById.has(vehicleId));
    if (!isUnchanged) {
      transaction.emitEvent('driver.updated', driverId);
    }
    return loadOne(transaction, loadDrivers, driverId);
  });
}
