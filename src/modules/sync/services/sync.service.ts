import type { DeviceRequest } from '@vanround/contract';
import { z } from 'zod';
import { postLogout } from '../../../core/auth/auth.repository';
import type { SessionStore } from '../../../core/auth/session.store';
import { createSerialQueue, ignoreError } from '../../../core/utils/async.util';
import type {
  DriverOutboxItem,
  WriteKind,
  WriteReceipt,
} from '../interfaces/driver-write.interface';
import type { SyncDependencies } from '../interfaces/sync-dependencies.interface';
import { selectOutboxItems, selectUnsentCount } from '../store/outbox.slice';
import { selectPushSettings } from '../store/push-settings.slice';
import { snapshotCleared } from '../store/snapshot.slice';
import { createOutboxService } from './outbox.service';
import { createSnapshotService } from './snapshot.service';

/** Their answers lack the vehicle, whose status or mileage they change. */
const KINDS_THAT_CHANGE_VEHICLE: WriteKind[] = [
  'checkIn',
  'checkOut',
  'mileage',
];

/** Coordinates one driver's outbox, snapshot, device report and final logout. */
export function createSyncService(
  dependencies: SyncDependencies,
  sessions: SessionStore,
  installId: string,
) {
  const { driverId, devices, http, store } = dependencies;
  const outbox = createOutboxService(dependencies, handleDelivery);
  const snapshots = createSnapshotService(
    dependencies,
    outbox.waitForRecordLane,
  );
  const runSerially = createSerialQueue();
  const isSignedIn = () => sessions.getSignedInDriverId() === driverId;
  let didLastRefreshFail = false;
  let isSnapshotOutdated = false;
  let reportedUnsentCount: number | null = null;

  function handleDelivery(
    { write, lane }: DriverOutboxItem,
    { conflictCode }: WriteReceipt,
  ): void {
    if (write.kind !== 'photo' || write.body.ownerType === 'incident') {
      snapshots.invalidateRequestsInFlight();
    }
    if (conflictCode || KINDS_THAT_CHANGE_VEHICLE.includes(write.kind)) {
      isSnapshotOutdated = true;
    }
    const isLaneDrained = !selectOutboxItems(store.getState()).some(
      item => item.lane === lane && item.status !== 'parked',
    );
    if (isLaneDrained) {
      handleDrainedLane();
    }
  }

  /** A stop that is sent at once costs one request: its answer is already in the snapshot. */
  function handleDrainedLane(): void {
    if (isSnapshotOutdated || didLastRefreshFail || !isSignedIn()) {
      isSnapshotOutdated = false;
      pollServer();
    } else if (reportedUnsentCount !== selectUnsentCount(store.getState())) {
      reportDevice();
    }
  }

  async function reportDevice(): Promise<void> {
    // A report claims the install, which belongs to the driver who signed in last.
    if (sessions.getState().latestDriverId !== driverId) {
      return;
    }
    const { pushToken, notifications } = selectPushSettings(store.getState());
    const body: DeviceRequest = {
      installId,
      details: devices.details,
      pushToken: isSignedIn() ? pushToken : null,
      notifications,
      unsentCount: selectUnsentCount(store.getState()),
    };
    reportedUnsentCount = body.unsentCount;
    // The result is not needed, since every poll repeats the report.
    await http.sendJson({
      method: 'POST',
      path: '/me/device',
      body,
      responseSchema: z.unknown(),
    });
  }

  /** Revokes a signed-out driver's tokens once they have nothing left to send. */
  async function completeSignOut(): Promise<void> {
    const tokens = sessions.getTokens(driverId);
    if (!tokens || isSignedIn()) {
      return;
    }
    // Read before the report, so that the last report before the logout says 0.
    const isOutboxEmpty =
      selectUnsentCount(store.getState()) === 0 &&
      (await outbox.pruneSentItems());
    await reportDevice();
    if (!isOutboxEmpty) {
      return;
    }
    const result = await postLogout(http, tokens.refreshToken);
    if (
      result.kind === 'success' &&
      sessions.getTokens(driverId)?.refreshToken === tokens.refreshToken
    ) {
      store.dispatch(snapshotCleared());
      await sessions.removeTokens(driverId, 'signed_out');
      // A snapshot that stays stored is shown to no other driver.
      await store.flushState().catch(ignoreError);
    }
  }

  /** Resolves with whether the server answered with its current data. */
  async function refreshSnapshot(): Promise<boolean> {
    const isRefreshed = await snapshots.refreshSnapshot();
    if (isRefreshed && didLastRefreshFail) {
      outbox.drainOutbox();
    } else if (isRefreshed) {
      outbox.resumeSending();
    }
    didLastRefreshFail = !isRefreshed;
    return isRefreshed;
  }

  async function pollServer(): Promise<void> {
    if (!isSignedIn()) {
      outbox.resumeSending();
      return runSerially(completeSignOut);
    }
    // The report does not wait for the snapshot: until it arrives, the phone gets the previous driver's pushes.
    await Promise.all([
      refreshSnapshot(),
      reportDevice(),
      outbox.pruneSentItems(),
    ]);
  }

  return {
    outbox,
    refreshSnapshot,
    reportDevice,
    pollServer,
    /** Sends everything without waiting for its backoff, and refreshes the snapshot. */
    async syncNow(): Promise<void> {
      await Promise.all([outbox.drainOutbox(), pollServer()]);
    },
    /** Makes no request for a signed-in driver with an empty outbox. */
    async syncInBackground(): Promise<void> {
      await outbox.drainOutbox();
      await runSerially(completeSignOut);
    },
  };
}

export type SyncService = ReturnType<typeof createSyncService>;
