import type { HeadlessDevices } from '../../../core/devices';
import type { HttpClient } from '../../../core/http/http-client';
import type { DriverStore } from '../store/sync-store.interface';

export interface SyncDependencies {
  driverId: string;
  devices: HeadlessDevices;
  /** Authorised as `driverId`. */
  http: HttpClient;
  store: DriverStore;
}
