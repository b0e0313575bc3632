import { EventEmitter } from 'node:events';
import { AppState, Platform } from 'react-native';

export const PLATFORMS = ['android', 'ios'] as const;

export function createFormat(
  photoWidth: number,
  photoHeight: number,
  videoWidth = 1440,
  videoHeight = 1080,
) {
  return { photoWidth, photoHeight, videoWidth, videoHeight };
}

export function createCamera({ hasTorch = true } = {}) {
  return {
    position: 'back',
    hasTorch,
    formats: [createFormat(4032, 3024), createFormat(1920, 1440)],
  };
}

function createPhoneState() {
  return {
    events: new EventEmitter(),

    cameras: [createCamera()],
    isTorchLit: false,
    /** A camera that mounts while this is set never finishes a capture. */
    isCameraStalled: false,
    /** The content of every photo that the camera takes. */
    captureContent: Buffer.from('capture') as Buffer,

    /** iOS changes this on every app update. */
    containerDirectory: '/container/1',
    files: new Map<string, { content: Buffer; modifiedAtMs: number }>(),
    isFileSystemReadOnly: false,
    backupExclusions: new Set<string>(),

    keychain: new Map<string, string>(),
    isKeychainLocked: false,

    grantedPermissions: new Set<string>(),
    /** The driver accepts every other permission prompt. */
    refusedPermissions: new Set<string>(),
    promptedPermissions: [] as string[],

    position: { latitude: 53.55, longitude: 9.99, accuracy: 8 } as
      object | null,
    cachedPosition: null as object | null,
    areLocationSettingsSatisfied: true,

    network: { isConnected: true, isInternetReachable: true } as object,
    reachabilityUrl: 'https://clients3.google.com/generate_204',

    isBackgroundRefreshEnabled: true,
    finishedTaskIds: [] as string[],
  };
}

/** The state of the simulated phone, which every fake library reads and writes. */
export const phone = createPhoneState();

export function setPlatform(platform: (typeof PLATFORMS)[number]) {
  Platform.OS = platform;
}

export function isAndroid() {
  return Platform.OS === 'android';
}

export function resetPhone() {
  setPlatform('ios');
  AppState.currentState = 'active';
  Object.assign(phone, createPhoneState());
}
