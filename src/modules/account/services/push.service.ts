import type { NotificationSettings } from '@vanround/contract';
import type { PushChannel } from '../../../core/devices';
import type { DriverContext } from '../../sync/interfaces/driver-context.interface';
import {
  pushSettingsChanged,
  selectPushSettings,
} from '../../sync/store/push-settings.slice';

/** Prompts only after the driver's first sign-in on this phone. */
export async function requestNotificationPermission({
  devices,
  store,
}: DriverContext): Promise<void> {
  if (!selectPushSettings(store.getState()).wasPermissionRequested) {
    await devices.permissions.requestPermission('notifications');
    store.dispatch(pushSettingsChanged({ wasPermissionRequested: true }));
  }
}

export async function registerPushToken(
  { store, reportDevice }: DriverContext,
  push: PushChannel,
): Promise<void> {
  const pushToken = await push.register();
  if (pushToken !== selectPushSettings(store.getState()).pushToken) {
    store.dispatch(pushSettingsChanged({ pushToken }));
    await reportDevice();
  }
}

/** Rejects with nothing changed if the settings cannot be stored. Offline, the next sync reports them. */
export async function saveNotificationSettings(
  { store, reportDevice }: DriverContext,
  changes: Partial<NotificationSettings>,
): Promise<void> {
  const { notifications } = selectPushSettings(store.getState());
  store.dispatch(
    pushSettingsChanged({ notifications: { ...notifications, ...changes } }),
  );
  try {
    await store.flushState();
  } catch (error) {
    store.dispatch(pushSettingsChanged({ notifications }));
    throw error;
  }
  reportDevice();
}
