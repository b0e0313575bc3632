import { replaceEqualDeep } from '@tanstack/react-query';
import { bootstrapSchema } from '@vanround/contract';
import { isServerAnswer } from '../../../core/http/api-result';
import { getLocalTimestamp } from '../../../core/utils/timestamp.util';
import type { SyncDependencies } from '../interfaces/sync-dependencies.interface';
import { selectSnapshotEtag, snapshotReceived } from '../store/snapshot.slice';
import { snapshotConfirmed } from '../store/sync-history.slice';
import { reachabilityObserved } from '../store/sync-status.slice';

const BOOTSTRAP_TIMEOUT_MS = 45_000;

// A 304 response has no body.
const conditionalResponseSchema = bootstrapSchema.optional();

export function createSnapshotService(
  { devices, http, store }: SyncDependencies,
  waitForRecordLane: () => Promise<void>,
) {
  let deliveryCount = 0;
  let requestCount = 0;
  let lastAppliedRequest = 0;

  /** Resolves with whether the snapshot is now at least as new as the call. */
  async function refreshSnapshot(): Promise<boolean> {
    const deliveryCountAtStart = deliveryCount;
    requestCount += 1;
    const requestNumber = requestCount;
    const etag = selectSnapshotEtag(store.getState());

    const result = await http.sendJson({
      method: 'GET',
      path: '/me/bootstrap',
      headers: etag ? { 'If-None-Match': etag } : {},
      responseSchema: etag ? conditionalResponseSchema : bootstrapSchema,
      timeoutMs: BOOTSTRAP_TIMEOUT_MS,
    });
    if (requestNumber < lastAppliedRequest) {
      return true;
    }
    store.dispatch(reachabilityObserved(isServerAnswer(result)));
    if (result.kind !== 'success') {
      return false;
    }
    // The response may predate a write that has left the outbox since, and would erase it.
    if (deliveryCount !== deliveryCountAtStart) {
      await waitForRecordLane();
      return refreshSnapshot();
    }
    lastAppliedRequest = requestNumber;
    if (result.data) {
      // Unchanged records keep their identity, so a refresh renders only the rows that changed.
      const data = replaceEqualDeep(
        store.getState().snapshot.data,
        result.data,
      );
      store.dispatch(snapshotReceived({ data, etag: result.etag ?? null }));
    }
    store.dispatch(snapshotConfirmed(getLocalTimestamp(devices.clock)));
    return true;
  }

  return {
    refreshSnapshot,
    /** Call it when a write's answer has been merged into the snapshot. */
    invalidateRequestsInFlight(): void {
      deliveryCount += 1;
    },
  };
}
