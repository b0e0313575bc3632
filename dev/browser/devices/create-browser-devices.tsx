import { createStore } from 'idb-keyval';
import { version } from '../../../package.json';
import type { Devices } from '../../../src/core/devices';
import { systemClock } from '../../../src/core/devices/system-clock';
import { CodeScanner } from '../camera/code-scanner.component';
import { PhotoCamera } from '../camera/photo-camera.component';
import { trackSceneVehicle } from '../camera/scene-vehicle';
import type { SettingsStore } from '../simulator/settings.store';
import type { DeviceCall } from '../simulator/simulator-api';
import './devices.css';
import { openFileStore } from './file-store.adapter';
import { loadImaging } from './imaging.adapter';
import { createLocationProvider } from './location.adapter';
import {
  createConnectivity,
  createHttpAdapter,
  createUploader,
} from './network.adapter';
import { createPermissions } from './permissions.adapter';
import { createPushChannel } from './push.adapter';
import { RouteMap } from './route-map.component';
import { SignaturePad } from './signature-pad.component';
import { createKeyValueStorage, createSecretStore } from './storage.adapter';

interface BrowserDevicesOptions {
  settings: SettingsStore;
  pushServerUrl: string;
  /** Separates the IndexedDB databases of phones on the same origin. */
  storageNamespace: string;
  recordCall(call: DeviceCall): void;
}

export async function createBrowserDevices({
  settings,
  pushServerUrl,
  storageNamespace,
  recordCall,
}: BrowserDevicesOptions) {
  const openDatabase = (name: string) =>
    createStore(`vanround-${storageNamespace}-${name}`, name);
  const [files, imaging] = await Promise.all([
    openFileStore(openDatabase('files'), settings),
    loadImaging(),
  ]);
  const connectivity = createConnectivity(settings);
  const httpAdapter = createHttpAdapter(connectivity);

  return {
    CodeScanner: props => <CodeScanner {...props} settings={settings} />,
    PhotoCamera: props => <PhotoCamera {...props} settings={settings} />,
    RouteMap,
    SignaturePad,
    clock: systemClock,
    connectivity,
    details: {
      brand: 'Browser',
      model: 'Dev page',
      systemName: 'Web',
      systemVersion: '1',
      appVersion: version,
    },
    files,
    getLanguageTags: () => [...navigator.languages],
    httpAdapter: trackSceneVehicle(httpAdapter, settings),
    imaging,
    location: createLocationProvider(settings, recordCall),
    permissions: createPermissions(settings, recordCall),
    push: createPushChannel(pushServerUrl, connectivity),
    secrets: createSecretStore(openDatabase('secrets')),
    storage: createKeyValueStorage(openDatabase('storage'), settings),
    uploader: createUploader(httpAdapter, files),
  } satisfies Devices;
}
