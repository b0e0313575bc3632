import type {
  DriverOutboxItem,
  DriverWrite,
} from '../interfaces/driver-write.interface';
import { getWriteId, getWriteReading } from './write.util';

const INCIDENT_PRIORITY = 1;
const DEFAULT_PRIORITY = 0;

/** True if `parent` names the photo, so that the server accepts the photo only after it. */
export function isPhotoParent(parent: DriverWrite, photoId: string): boolean {
  switch (parent.kind) {
    case 'checkIn':
    case 'incident':
      return parent.body.photoIds.includes(photoId);
    case 'stopChange':
      return (parent.body.proofs ?? []).some(
        proof => proof.kind === 'photo' && proof.photoId === photoId,
      );
    default:
      return false;
  }
}

function mustFollowWrite(write: DriverWrite, earlier: DriverWrite): boolean {
  switch (write.kind) {
    case 'checkIn':
    case 'checkOut':
      return earlier.kind === 'checkIn' || earlier.kind === 'checkOut';
    case 'photo':
      return isPhotoParent(earlier, write.body.id);
    case 'jobChange':
      return (
        (earlier.kind === 'jobChange' || earlier.kind === 'stopChange') &&
        earlier.jobId === write.jobId
      );
    case 'stopChange':
      return (
        (earlier.kind === 'jobChange' && earlier.jobId === write.jobId) ||
        (earlier.kind === 'stopChange' && earlier.stopId === write.stopId)
      );
    case 'mileage':
      // The server validates a reading against the previous one.
      return getWriteReading(earlier)?.vehicleId === write.body.vehicleId;
    case 'incident':
    case 'tipAcknowledgement':
    case 'deletionRequest':
      return false;
  }
}

function isIncidentWrite(write: DriverWrite): boolean {
  return (
    write.kind === 'incident' ||
    (write.kind === 'photo' && write.body.ownerType === 'incident')
  );
}

/** Assigns the write's lane, priority and dependencies. */
export function createOutboxItem(
  write: DriverWrite,
  sequence: number,
  earlierItems: readonly DriverOutboxItem[],
): DriverOutboxItem {
  return {
    id: getWriteId(write),
    write,
    lane: write.kind === 'photo' ? 'photo' : 'record',
    priority: isIncidentWrite(write) ? INCIDENT_PRIORITY : DEFAULT_PRIORITY,
    sequence,
    dependsOn: earlierItems
      .filter(item => mustFollowWrite(write, item.write))
      .map(item => item.id),
    status: 'queued',
    attempts: 0,
    lastError: null,
    nextAttemptAtMs: 0,
  };
}
