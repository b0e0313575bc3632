import type { Bootstrap } from '@vanround/contract';
import type { ServerRecord } from '../interfaces/driver-write.interface';
import type { WriteReading } from './write.util';

function upsertById<Item extends { id: string }>(
  items: Item[],
  item: Item,
): void {
  const index = items.findIndex(({ id }) => id === item.id);
  items[index === -1 ? items.length : index] = item;
}

/** Mutates `snapshot`, an Immer draft, so that it holds the server's answer to a write. */
export function mergeRecord(
  snapshot: Bootstrap,
  { entity, value }: ServerRecord,
): void {
  switch (entity) {
    case 'shift':
      if (value.state === 'active') {
        snapshot.openShift = value;
      } else if (snapshot.openShift?.id === value.id) {
        snapshot.openShift = null;
      }
      break;
    case 'incident':
      upsertById(snapshot.incidents, value);
      upsertById(snapshot.knownDamage, value);
      break;
    case 'photo': {
      const incident = snapshot.incidents.find(
        ({ id }) => id === value.ownerId,
      );
      if (incident) {
        incident.pendingPhotoIds = incident.pendingPhotoIds.filter(
          id => id !== value.id,
        );
      }
      break;
    }
    case 'job':
      if (value.driverId === snapshot.driver.id) {
        upsertById(snapshot.jobs, value);
      } else {
        snapshot.jobs = snapshot.jobs.filter(({ id }) => id !== value.id);
      }
      break;
    case 'stop': {
      const job = snapshot.jobs.find(({ id }) => id === value.jobId);
      if (job) {
        job.stops = job.stops.map(stop =>
          stop.id === value.id ? value : stop,
        );
      }
      break;
    }
    case 'mileageReading':
      upsertById(snapshot.mileageReadings, value);
      break;
    case 'vehicle':
      upsertById(snapshot.vehicles, value);
      break;
    case 'tip':
      upsertById(snapshot.tips, value);
      break;
    case 'driver':
      snapshot.driver = value;
      break;
  }
}

/** A write's answer does not hold the vehicle, whose mileage would otherwise drop until the next bootstrap. */
export function mergeReading(snapshot: Bootstrap, reading: WriteReading): void {
  const vehicle = snapshot.vehicles.find(({ id }) => id === reading.vehicleId);
  if (vehicle) {
    vehicle.mileageKm = Math.max(vehicle.mileageKm, reading.km);
  }
}
