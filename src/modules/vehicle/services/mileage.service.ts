import { findMileageRefusal, type MileageRefusal } from '@vanround/contract';
import { v4 as createUuid } from 'uuid';
import { getLocalTimestamp } from '../../../core/utils/timestamp.util';
import type { DriverContext } from '../../sync/interfaces/driver-context.interface';
import { selectVehicleById } from '../store/vehicle.selector';

/** Resolves with the refusal, or with null once the reading is stored. */
export async function submitMileage(
  { devices, outbox, store }: DriverContext,
  vehicleId: string,
  km: number,
): Promise<MileageRefusal | 'vehicle_not_assigned' | null> {
  const vehicle = selectVehicleById(store.getState(), vehicleId);
  if (!vehicle) {
    return 'vehicle_not_assigned';
  }
  const refusal = findMileageRefusal({ km, currentKm: vehicle.mileageKm });
  if (refusal) {
    return refusal;
  }
  const body = {
    id: createUuid(),
    vehicleId,
    km,
    recordedAt: getLocalTimestamp(devices.clock),
  };
  await outbox.enqueueWrites([{ kind: 'mileage', label: vehicle.plate, body }]);
  return null;
}
