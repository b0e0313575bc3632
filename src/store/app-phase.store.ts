import { shallowEqual } from 'react-redux';
import type { SessionStatus, SessionStore } from '../core/auth/session.store';
import type { HeadlessDevices } from '../core/devices';
import type { InstallSettingsStore } from '../core/storage/install-settings.store';
import { NewerStoreVersionError } from '../core/storage/store-format';
import { createSerialQueue, ignoreError } from '../core/utils/async.util';
import { createObservable } from '../core/utils/observable.util';
import type { LoadFailure } from '../modules/sync/interfaces/load-failure.interface';
import type { DriverRegistry, OpenDriverContext } from './driver-registry';
import { CorruptStoreError, quarantineEntries } from './load-stored-state';

export type AppPhase =
  | { name: 'loading' }
  | { name: 'load_failed'; failure: LoadFailure; error: unknown }
  | { name: 'signed_out'; sessionStatus: SessionStatus }
  | { name: 'signed_in'; context: OpenDriverContext };

interface PhaseOptions {
  devices: HeadlessDevices;
  registry: DriverRegistry;
  sessions: SessionStore;
  settings: InstallSettingsStore;
}

function classifyStoreError(error: unknown): LoadFailure {
  if (error instanceof CorruptStoreError) {
    return 'store_corrupt';
  }
  return error instanceof NewerStoreVersionError
    ? 'store_newer'
    : 'store_unreadable';
}

/** Derives what the app shows, and which drivers' contexts run, from the sessions. */
export function createAppPhaseStore({
  devices,
  registry,
  sessions,
  settings,
}: PhaseOptions) {
  const { getState, setState, subscribe } = createObservable<AppPhase>({
    name: 'loading',
  });
  const runSerially = createSerialQueue();
  let areSessionsLoaded = false;

  async function resolvePhase(): Promise<AppPhase> {
    // Sign-in works without the settings. Opening a driver's context reports the failure.
    await settings.loadSettings().catch(ignoreError);
    try {
      if (!areSessionsLoaded) {
        await sessions.loadSessions();
        areSessionsLoaded = true;
      }
      const driverId = sessions.getSignedInDriverId();
      return driverId
        ? { name: 'signed_in', context: await registry.startContext(driverId) }
        : { name: 'signed_out', sessionStatus: sessions.getState().status };
    } catch (error) {
      return {
        name: 'load_failed',
        failure: areSessionsLoaded
          ? classifyStoreError(error)
          : 'sessions_unreadable',
        error,
      };
    }
  }

  async function reconcileSignedOutDrivers(): Promise<void> {
    const driverIds = Object.keys(sessions.getState().tokensByDriverId);
    registry
      .getRunningContexts()
      .filter(({ driverId }) => !driverIds.includes(driverId))
      .forEach(registry.stopContext);
    for (const driverId of driverIds.filter(
      id => id !== sessions.getSignedInDriverId(),
    )) {
      // The driver sees the failure at their next sign-in.
      await registry.startContext(driverId).catch(ignoreError);
    }
  }

  /** Never rejects. It also retries a failed load. */
  function updatePhase(): Promise<void> {
    return runSerially(async () => {
      const phase = await resolvePhase();
      if (!shallowEqual(phase, getState())) {
        setState(phase);
      }
      await reconcileSignedOutDrivers();
    });
  }

  return {
    getState,
    subscribe,
    updatePhase,

    /** Quarantines corrupt values; after any other load failure it signs out. Neither deletes data. */
    async bypassLoadFailure(): Promise<void> {
      const phase = getState();
      if (
        phase.name === 'load_failed' &&
        phase.error instanceof CorruptStoreError
      ) {
        await quarantineEntries(
          devices.storage,
          phase.error.corruptEntries,
          devices.clock.getTime(),
        );
      } else {
        areSessionsLoaded = true;
        await sessions.endSession();
      }
    },
  };
}
