import { randomBytes, randomUUID } from 'node:crypto';
import type {
  CreateVehicleRequest,
  UpdateVehicleRequest,
} from '@vanround/contract/dispatch';
import { eq } from 'drizzle-orm';
import type { FleetScope } from '../context';
import { isUniqueViolation } from '../database/database-error.util';
import { hasChanges } from '../database/query.util';
import { loadOne } from '../database/record-loader';
import { runWrite } from '../event/write-transaction';
import { overrideMileage } from '../mileage/mileage-correction.service';
import { ProblemError } from '../shared/problem-error';
import { loadVehicles, lockVehicle } from './vehicle.repository';
import { vehicles } from './vehicle.table';

/** Short and upper-case, which gives a QR code with few, large modules. */
function generateQrCode(): string {
  return `VR-${randomBytes(8).toString('hex').toUpperCase()}`;
}

function throwQrCodeProblem(error: unknown): never {
  throw isUniqueViolation(error) ? new ProblemError('qr_code_taken') : error;
}

export function createVehicle(
  scope: FleetScope,
  request: CreateVehicleRequest,
) {
  return runWrite(scope, async transaction => {
    const id = randomUUID();
    await transaction.db
      .insert(vehicles)
      .values({
        ...request,
        id,
        fleetId: scope.fleetId,
        qrCode: request.qrCode ?? generateQrCode(),
        initialMileageKm: request.mileageKm,
        createdAt: transaction.now,
      })
      .catch(throwQrCodeProblem);
    transaction.emitEvent('vehicle.created', id);
    return loadOne(transaction, loadVehicles, id);
  });
}

export function updateVehicle(
  scope: FleetScope,
  id: string,
  { status, mileageKm, ...details }: UpdateVehicleRequest,
) {
  return runWrite(scope, async transaction => {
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
        .where(eq(vehicles.id, id))
        .catch(throwQrCodeProblem);
      transaction.emitEvent('vehicle.updated', id);
    }
    if (mileageKm !== undefined && mileageKm !== vehicle.mileageKm) {
      await overrideMileage(transaction, id, mileageKm);
    }
    return loadOne(transaction, loadVehicles, id);
  });
}
