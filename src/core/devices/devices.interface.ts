import type { DeviceDetails } from '@vanround/contract';
import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { CodeScannerProps, PhotoCameraProps } from './camera.interface';
import type { Clock } from './clock.interface';
import type { FileStore } from './file-store.interface';
import type { Imaging } from './imaging.interface';
import type { LocationProvider } from './location.interface';
import type { Connectivity, Uploader } from './network.interface';
import type { Permissions } from './permissions.interface';
import type { PushChannel } from './push-channel.interface';
import type { RouteMapProps } from './route-map.interface';
import type { SignaturePadProps } from './signature-pad.interface';
import type { KeyValueStorage, SecretStore } from './storage.interface';

/** What the stores and the outbox need. None of it renders, so it also serves a background task. */
export interface HeadlessDevices {
  clock: Clock;
  connectivity: Connectivity;
  details: DeviceDetails;
  files: FileStore;
  httpAdapter: AxiosAdapter;
  location: LocationProvider;
  permissions: Permissions;
  secrets: SecretStore;
  storage: KeyValueStorage;
  uploader: Uploader;
}

/** Everything platform-specific. An entry point creates it and passes it to the app. */
export interface Devices extends HeadlessDevices {
  CodeScanner: ComponentType<CodeScannerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  /** Null in a build without a Google Maps key. */
  RouteMap: ComponentType<RouteMapProps> | null;
  SignaturePad: ComponentType<SignaturePadProps>;
  imaging: Imaging;
  /** Null until a fleet supplies a push vendor. */
  push: PushChannel | null;
  /** The phone's languages as BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
}
