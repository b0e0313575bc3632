import { createAuthorizedClient } from '../core/auth/authorized-client';
import type { SessionStore } from '../core/auth/session.store';
import type { HeadlessDevices } from '../core/devices';
import type { HttpClient } from '../core/http/http-client';
import type { InstallSettingsStore } from '../core/storage/install-settings.store';
import { ignoreError } from '../core/utils/async.util';
import {
  deleteOrphanedPhotos,
  removeDraftPhotosWithoutFile,
} from '../modules/photo/services/orphaned-photo.service';
import { createSyncService } from '../modules/sync/services/sync.service';
import { openDriverStore } from './open-driver-store';

interface RegistryOptions {
  devices: HeadlessDevices;
  http: HttpClient;
  sessions: SessionStore;
  settings: InstallSettingsStore;
}

async function openDriverContext(
  { devices, http, sessions, settings }: RegistryOptions,
  driverId: string,
) {
  await settings.loadSettings();
  const store = await openDriverStore(devices.storage, driverId);
  const dependencies = {
    driverId,
    devices,
    store,
    http: createAuthorizedClient(http, sessions, driverId),
  };
  const context = {
    driverId,
    devices,
    store,
    ...createSyncService(dependencies, sessions, settings.getState().installId),
  };
  // The next start repeats a failed clean-up.
  await removeDraftPhotosWithoutFile(context).catch(ignoreError);
  deleteOrphanedPhotos(context).catch(ignoreError);
  return context;
}

export type OpenDriverContext = Awaited<ReturnType<typeof openDriverContext>>;

/** Keeps at most one context per driver, so that two stores never write to the same keys. */
export function createDriverRegistry(options: RegistryOptions) {
  const contextsByDriverId = new Map<string, OpenDriverContext>();
  const runningContexts = new Set<OpenDriverContext>();

  return {
    /** The contexts of drivers who have tokens, whether signed in or not. */
    getRunningContexts: () => [...runningContexts],

    /** Rejects if the driver's stored state cannot be loaded. Calls must not overlap. */
    async startContext(driverId: string): Promise<OpenDriverContext> {
      const context =
        contextsByDriverId.get(driverId) ??
        (await openDriverContext(options, driverId));
      contextsByDriverId.set(driverId, context);
      runningContexts.add(context);
      return context;
    },

    stopContext(context: OpenDriverContext): void {
      context.outbox.stopSending();
      runningContexts.delete(context);
    },
  };
}

export type DriverRegistry = ReturnType<typeof createDriverRegistry>;
