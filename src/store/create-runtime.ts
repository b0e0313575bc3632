import { createSessionStore } from '../core/auth/session.store';
import type { HeadlessDevices } from '../core/devices';
import { createHttpClient } from '../core/http/http-client';
import { createChunkedStorage } from '../core/storage/chunked-storage';
import { createInstallSettingsStore } from '../core/storage/install-settings.store';
import { ignoreError } from '../core/utils/async.util';
import { createAuthService } from '../modules/auth/services/auth.service';
import { reachabilityObserved } from '../modules/sync/store/sync-status.slice';
import { createAppPhaseStore } from './app-phase.store';
import {
  createDriverRegistry,
  type OpenDriverContext,
} from './driver-registry';

// The release has no push vendor, so the open app polls.
const POLL_INTERVAL_MS = 60_000;

interface RuntimeOptions {
  devices: HeadlessDevices;
  serverUrl: string;
}

/** The app without its screens. It is idle until `enterForeground` or `drainOutboxes` is called. */
export function createRuntime(options: RuntimeOptions) {
  const devices = {
    ...options.devices,
    storage: createChunkedStorage(options.devices.storage),
  };
  const http = createHttpClient(options.serverUrl, devices);
  const sessions = createSessionStore(devices.secrets);
  const settings = createInstallSettingsStore(devices.storage);
  const registry = createDriverRegistry({ devices, http, sessions, settings });
  const phase = createAppPhaseStore({ devices, registry, sessions, settings });
  let cancelPollTimer: (() => void) | undefined;
  let isObserving = false;
  sessions.subscribe(phase.updatePhase);

  async function runForEachDriver(
    task: (context: OpenDriverContext) => unknown,
  ): Promise<void> {
    await phase.updatePhase();
    await Promise.all(registry.getRunningContexts().map(task));
  }

  const syncAllDrivers = () => runForEachDriver(context => context.syncNow());

  function schedulePoll(): void {
    cancelPollTimer?.();
    cancelPollTimer = devices.clock.startTimer(() => {
      runForEachDriver(context => context.pollServer());
      schedulePoll();
    }, POLL_INTERVAL_MS);
  }

  function observeSignInChanges(): void {
    let signedInDriverId = sessions.getSignedInDriverId();
    sessions.subscribe(() => {
      if (signedInDriverId !== sessions.getSignedInDriverId()) {
        signedInDriverId = sessions.getSignedInDriverId();
        syncAllDrivers();
      }
    });
  }

  function observeConnectivity(): void {
    let wasConnected: boolean | undefined;
    devices.connectivity.subscribe(isConnected => {
      if (!isConnected) {
        registry
          .getRunningContexts()
          .forEach(({ store }) => store.dispatch(reachabilityObserved(false)));
      } else if (wasConnected === false) {
        syncAllDrivers();
      } else if (wasConnected) {
        // Possibly another network, which justifies a retry but no second bootstrap.
        runForEachDriver(({ outbox }) => outbox.drainOutbox());
      }
      wasConnected = isConnected;
    });
  }

  return {
    auth: createAuthService(http, sessions),
    settings,
    phase: { getState: phase.getState, subscribe: phase.subscribe },

    /** Loads the stores on the first call. Resolves when nothing more can be sent now. */
    async enterForeground(): Promise<void> {
      schedulePoll();
      if (isObserving) {
        devices.connectivity.refreshState();
        sessions.saveSessions();
      } else {
        isObserving = true;
        await phase.updatePhase();
        observeSignInChanges();
        observeConnectivity();
      }
      await syncAllDrivers();
    },

    async enterBackground(): Promise<void> {
      cancelPollTimer?.();
      // A value that fails to save stays buffered for the next flush.
      const flushes = registry
        .getRunningContexts()
        .map(({ store }) => store.flushState().catch(ignoreError));
      await Promise.all([...flushes, sessions.saveSessions()]);
    },

    /** The whole job of a background task. */
    drainOutboxes: () =>
      runForEachDriver(context => context.syncInBackground()),

    retryLoad: syncAllDrivers,

    async bypassLoadFailure(): Promise<void> {
      await phase.bypassLoadFailure();
      await syncAllDrivers();
    },
  };
}

export type AppRuntime = ReturnType<typeof createRuntime>;
