import type {
  DispatchEvent,
  DispatchPhoto,
  DispatchProof,
  DispatchStop,
} from '@vanround/contract/dispatch';
import type { TestFleet } from '../server';
import { hashDownload } from '../sync/support/sync-server';
import { createEntry, type AuthoredEntry, type Entry } from './entry';

function assignAuthor(
  driverId: string | null,
  entries: Entry[],
): AuthoredEntry[] {
  return entries.map(entry => ({ ...entry, driverId }));
}

async function appendPhotoEntries(
  parent: Entry,
  photos: DispatchPhoto[],
): Promise<Entry[]> {
  const photoEntries = photos.map(async ({ takenAt, angle, url }) =>
    createEntry(
      'photo',
      takenAt,
      await hashDownload(url),
      angle,
      parent.identity,
    ),
  );
  return [parent, ...(await Promise.all(photoEntries))];
}

async function readProofEntry(proof: DispatchProof): Promise<AuthoredEntry> {
  const url = proof.photo?.url ?? proof.signatureUrl;
  const content = url ? await hashDownload(url) : proof.barcodeValue;
  return {
    ...createEntry(
      `${proof.kind}Proof`,
      proof.capturedAt,
      content,
      proof.stopId,
    ),
    driverId: proof.driverId,
  };
}

async function readStopEntries(
  stop: DispatchStop,
  isJobWithdrawn: boolean,
): Promise<AuthoredEntry[]> {
  // Unless dispatch withdrew the job, a refusal means that the changes arrived out of order.
  const changeEntries = stop.changes
    .filter(change => !change.refusal || isJobWithdrawn)
    .map(({ driverId, statusAt, status, failReason }) => ({
      ...createEntry('stopChange', statusAt, stop.id, status, failReason),
      driverId,
    }));
  return [
    ...changeEntries,
    ...(await Promise.all(stop.proofs.map(readProofEntry))),
  ];
}

async function readEventEntries({
  type,
  data,
}: DispatchEvent): Promise<AuthoredEntry[]> {
  switch (type) {
    case 'shift.started': {
      const entry = createEntry('checkIn', data.startedAt, data.vehicleId);
      return assignAuthor(
        data.driverId,
        await appendPhotoEntries(entry, data.photos),
      );
    }
    case 'shift.ended':
      return assignAuthor(data.driverId, [
        createEntry('checkOut', data.endedAt!, data.vehicleId, data.notes),
      ]);
    case 'incident.reported': {
      const entry = createEntry(
        'incident',
        data.occurredAt,
        data.vehicleId,
        data.description,
      );
      return assignAuthor(
        data.driverId,
        await appendPhotoEntries(entry, data.photos),
      );
    }
    case 'job.started':
      return assignAuthor(data.driverId, [
        createEntry('jobChange', data.startedAt!, data.id, 'in_progress'),
      ]);
    case 'job.completed':
      return assignAuthor(data.driverId, [
        createEntry('jobChange', data.completedAt!, data.id, 'completed'),
      ]);
    case 'mileage.recorded':
    case 'mileage.refused':
      return assignAuthor(data.driverId, [
        createEntry('mileage', data.recordedAt, data.vehicleId, data.km),
      ]);
    case 'tip.acknowledged':
      return assignAuthor(data.driverId, [
        createEntry('tipAcknowledgement', data.acknowledgedAt!, data.id),
      ]);
    case 'driver.deletion_requested':
      return assignAuthor(data.id, [
        createEntry('deletionRequest', data.deletionRequestedAt!),
      ]);
    default:
      return [];
  }
}

/** The first `shift.ended` of a shift that dispatch closed is not a driver's check-out. */
function isForcedClose(event: DispatchEvent, events: DispatchEvent[]): boolean {
  return (
    event.type === 'shift.ended' &&
    event.data.forceClosedAt !== null &&
    event ===
      events.find(
        ({ type, data }) => type === event.type && data.id === event.data.id,
      )
  );
}

/** Reads the event feed and downloads every file, so a repeated event yields a repeated entry. */
export async function readDispatchEntries(
  fleet: TestFleet,
  withdrawnJobIds: Set<string>,
): Promise<AuthoredEntry[]> {
  const events = await fleet.listEvents();
  const stopsById = new Map<string, DispatchStop>();
  const entries: AuthoredEntry[] = [];
  for (const event of events) {
    if ('changes' in event.data) {
      stopsById.set(event.data.id, event.data);
    } else if (withdrawnJobIds.has(event.data.id)) {
      // A job names its current driver only.
      entries.push(...assignAuthor(null, await readEventEntries(event)));
    } else if (!isForcedClose(event, events)) {
      entries.push(...(await readEventEntries(event)));
    }
  }
  for (const stop of stopsById.values()) {
    entries.push(
      ...(await readStopEntries(stop, withdrawnJobIds.has(stop.jobId))),
    );
  }
  return entries;
}
