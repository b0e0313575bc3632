import type { PushMessage } from '@vanround/contract';
import { createRoot } from 'react-dom/client';
import { createStore } from 'zustand';
import { App } from '../../../App';
import { createRuntime } from '../../../src/store/create-runtime';
import { API_PATH } from '../api-path';
import { showFile } from '../camera/chosen-file';
import { createBrowserDevices } from '../devices/create-browser-devices';
import { simulateReturnToForeground } from '../simulator/app-state';
import {
  createSettingsStore,
  setPermission,
} from '../simulator/settings.store';
import type { DeviceCall } from '../simulator/simulator-api';
import '../ui/base.css';
import { NotificationBanner } from './notification-banner.component';
import './phone.css';
import { SystemBars } from './system-bars.component';

async function startPhone() {
  const settings = createSettingsStore();
  const serverUrl = window.location.origin + API_PATH;
  const deviceCalls: DeviceCall[] = [];
  const devices = await createBrowserDevices({
    settings,
    pushServerUrl: window.pageConfig.serverUrl,
    // A recreated database has a new fleet id, so its phone starts as a fresh install.
    storageNamespace: window.pageConfig.fleetId,
    recordCall: call => deviceCalls.push(call),
  });
  const notification = createStore<PushMessage | null>(() => null);
  const showNotification = (message: PushMessage) =>
    notification.setState(message, true);
  devices.push.onMessage(message => {
    if (settings.getState().permissions.notifications) {
      showNotification(message);
    }
  });

  performance.mark('devices-ready');
  const runtime = createRuntime({ devices, serverUrl });
  window.simulator = {
    devices,
    runtime,
    deviceCalls,
    updateSettings: changes => settings.setState(changes),
    setPermission: (name, isGranted) =>
      setPermission(settings, name, isGranted),
    showFile: file => showFile(settings, file),
    listFilePaths: devices.files.listFilePaths,
    showNotification,
    returnToForeground: simulateReturnToForeground,
  };

  createRoot(document.getElementById('root')!).render(
    <SystemBars settings={settings}>
      <App devices={devices} runtime={runtime} />
      <NotificationBanner
        notification={notification}
        onOpen={devices.push.openMessage}
      />
    </SystemBars>,
  );
}

startPhone();
