import type { MileageReading } from '@vanround/contract';
import type { DriverWrite } from '../interfaces/driver-write.interface';

/** The id that makes the write idempotent. It is also the id of its outbox item. */
export function getWriteId({ body }: DriverWrite): string {
  return 'id' in body ? body.id : body.changeId;
}

/** The time at which the driver recorded the write. */
export function getWriteTimestamp(write: DriverWrite): string {
  switch (write.kind) {
    case 'checkIn':
      return write.body.startedAt;
    case 'checkOut':
      return write.body.endedAt;
    case 'incident':
      return write.body.occurredAt;
    case 'photo':
      return write.body.takenAt;
    case 'jobChange':
    case 'stopChange':
      return write.body.statusAt;
    case 'mileage':
      return write.body.recordedAt;
    case 'tipAcknowledgement':
      return write.body.acknowledgedAt;
    case 'deletionRequest':
      return write.body.requestedAt;
  }
}

export type WriteReading = Omit<MileageReading, 'driverId'>;

/** Returns the odometer reading that the write carries, or null. */
export function getWriteReading(write: DriverWrite): WriteReading | null {
  function createReading(
    source: WriteReading['source'],
    vehicleId: string,
    km?: number | null,
  ) {
    return km == null
      ? null
      : {
          id: getWriteId(write),
          recordedAt: getWriteTimestamp(write),
          source,
          vehicleId,
          km,
        };
  }

  switch (write.kind) {
    case 'checkIn':
      return createReading(
        'check_in',
        write.body.vehicleId,
        write.body.startMileageKm,
      );
    case 'checkOut':
      return createReading(
        'check_out',
        write.vehicleId,
        write.body.endMileageKm,
      );
    case 'mileage':
      return createReading('manual', write.body.vehicleId, write.body.km);
    default:
      return null;
  }
}
