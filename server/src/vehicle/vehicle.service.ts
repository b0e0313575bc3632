import { randomBytes, randomUUID } from 'node:crypto';
import type { Vehicle } from '@vanround/contract';
import type {
  CreateVehicleRequest,
  UpdateVehicleRequest,
} from '@vanround/contract/dispatch';
import { eq } from 'drizzle-orm';
import type { FleetScope } from '../context';
import { isUniqueViolation } from '../database/database-error.util';
import { hasChanges } from '../database/query.util';
import { loadOne } from '../database/record-loader';
import { runWrite, type Transaction } from '../event/write-transaction';
import { overrideMileage } from '../mileage/mileage-correction.service';
import { ProblemError } from '../shared/problem-error';
import {
  findVehicleByQrCode,
  loadVehicles,
  lockVehicle,
} from './vehicle.repository';
import { vehicles } from './vehicle.table';

/** Short and upper-case, which gives a QR code with few, large modules. */
function generateQrCode(): string {
  return `VR-${randomBytes(8).toString('hex').toUpperCase()}`;
}

/** Like `runWrite`, but a duplicate `qrCode` is refused with the vehicle that has it. */
async function runVehicleWrite(
  scope: FleetScope,
  qrCode: string | undefined,
  write: (transaction: Transaction) => Promise<Vehicle>,
) {
  try {
    return await runWrite(scope, write);
  } catch (error) {
    if (qrCode && isUniqueViolation(error)) {
      throw new ProblemError('qr_code_taken', {
        record: await findVehicleByQrCode(scope, qrCode),
      });
    }
    throw error;
  }
}

export function createVehicle(
  scope: FleetScope,
  request: CreateVehicleRequest,
) {
  return runVehicleWrite(scope, request.qrCode, async transaction => {
    const id = randomUUID();
    await transaction.db.insert(vehicles).values({
      ...request,
      id,
      fleetId: scope.fleetId,
      qrCode: request.qrCode ?? generateQrCode(),
      initialMileageKm: request.mileageKm,
      createdAt: transaction.now,
    });
    transaction.emitEvent('vehicle.created', id);
    return loadOne(transaction, loadVehicles, id);
  });
}

export function updateVehicle(
  scope: FleetScope,
  id: string,
  { status, mileageKm, ...details }: UpdateVehicleRequest,
) {
  return runVehicleWrite(scope, details.qrCode, async transaction => {
    const vehicle = await lockVehicle(transaction, id);
    const changes = {
      ...details,
      mileageKm,
      isOutOfService: status && status === 'out_of_service',
    };
    if (hasChanges(vehicle, changes)) {
      await transaction.db
        .update(vehicles)
        .set(changes)
        .where(eq(vehicles.id, id));
      transaction.emitEvent('vehicle.updated', id);
    }
    if (mileageKm !== undefined && mileageKm !== vehicle.mileageKm) {
      await overrideMileage(transaction, id, mileageKm);
    }
    return loadOne(transaction, loadVehicles, id);
  });
}
