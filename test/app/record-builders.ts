import type { Bootstrap, Job, Stop } from '@vanround/contract';
import { randomUUID } from 'node:crypto';
import type { SyncState } from '../../src/modules/sync/store/sync-store.interface';

export function buildStop(fields: Partial<Stop> = {}): Stop {
  return {
    id: randomUUID(),
    jobId: randomUUID(),
    sequence: 1,
    address: 'Süderstraße 77, 20097 Hamburg',
    lat: 53.5463,
    lng: 10.0262,
    status: 'pending',
    failReason: null,
    statusAt: null,
    proofs: [],
    ...fields,
  };
}

export function buildJob({
  stops = [buildStop(), buildStop()],
  ...fields
}: Partial<Job> = {}): Job {
  const id = randomUUID();
  return {
    id,
    driverId: randomUUID(),
    reference: 'NL-48211',
    windowStart: '2027-01-08T07:00:00Z',
    windowEnd: '2027-01-08T11:00:00Z',
    notes: null,
    status: 'assigned',
    updatedAt: '2027-01-07T12:00:00Z',
    stops: stops.map((stop, index) => ({
      ...stop,
      jobId: id,
      sequence: index + 1,
    })),
    ...fields,
  };
}

/** A store state with only the given parts of the snapshot, and `unsentWrites` in the outbox. */
export function buildSyncState(
  data: Partial<Bootstrap>,
  unsentWrites: object[] = [],
): SyncState {
  return {
    snapshot: { data },
    outbox: { items: unsentWrites.map(write => ({ write })) },
  } as SyncState;
}
