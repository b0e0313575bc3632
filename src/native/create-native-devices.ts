import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { getLocales } from 'react-native-localize';
import type { Devices, PushChannel } from '../core/devices';
import { systemClock } from '../core/devices/system-clock';
import { CodeScanner } from './camera/code-scanner.adapter';
import { PhotoCamera } from './camera/photo-camera.adapter';
import { createConnectivity } from './connectivity.adapter';
import { getDeviceDetails } from './device-details.adapter';
import { fileStore } from './file-store.adapter';
import { createImaging } from './imaging.adapter';
import { locationProvider } from './location.adapter';
import { permissions } from './permissions.adapter';
import { RouteMap } from './route-map.adapter';
import { createSecretStore } from './secret-store.adapter';
import { SignaturePad } from './signature-pad.adapter';
import { uploader } from './uploader.adapter';

export interface NativeDevicesOptions {
  serverUrl: string;
  hasMapsKey: boolean;
  push: PushChannel | null;
}

export function createNativeDevices({
  serverUrl,
  hasMapsKey,
  push,
}: NativeDevicesOptions): Devices {
  return {
    clock: systemClock,
    connectivity: createConnectivity(serverUrl),
    details: getDeviceDetails(),
    files: fileStore,
    httpAdapter: axios.getAdapter(axios.defaults.adapter),
    location: locationProvider,
    permissions,
    secrets: createSecretStore(createAsyncStorage('install')),
    storage: createAsyncStorage('vanround'),
    uploader,
    CodeScanner,
    PhotoCamera,
    // Mounting a Google map without a key crashes in native code.
    RouteMap: hasMapsKey ? RouteMap : null,
    SignaturePad,
    imaging: createImaging(),
    push,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  };
}
