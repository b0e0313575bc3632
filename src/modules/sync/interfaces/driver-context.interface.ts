import type { HeadlessDevices } from '../../../core/devices';
import type { SyncService } from '../services/sync.service';
import type { DriverStore } from '../store/sync-store.interface';

/** One driver's store, outbox and devices. `FeatureState` names the extra slices that a caller reads. */
export interface DriverContext<FeatureState = unknown> extends SyncService {
  driverId: string;
  devices: HeadlessDevices;
  store: DriverStore<FeatureState>;
}
