// Replaces every library that has native code, so that the real adapters and screens run in Jest.
import { beforeEach, jest } from '@jest/globals';
import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { configure } from '@testing-library/react-native';
import { resetPhone } from './fakes/phone';

jest.mock('@shopify/react-native-skia', () => require('./fakes/skia'));
jest.mock('@react-native-community/netinfo', () => require('./fakes/netinfo'));
jest.mock('react-native-background-fetch', () =>
  require('./fakes/background-fetch'),
);
jest.mock('react-native-blob-util', () => require('./fakes/blob-util'));
jest.mock('react-native-encrypted-storage', () =>
  require('./fakes/encrypted-storage'),
);
jest.mock('react-native-geolocation-service', () =>
  require('./fakes/geolocation'),
);
jest.mock('react-native-maps', () => require('./fakes/maps'));
jest.mock('react-native-permissions', () => require('./fakes/permissions'));
jest.mock('react-native-vision-camera', () => require('./fakes/vision-camera'));
jest.mock('react-native-webview', () => require('./fakes/signature-webview'));

// The libraries' own mocks.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// As in Metro. The CommonJS build reads every export of react-native, including unmocked ones.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));

// The default of one second is too short when a render has to transform modules first.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  resetPhone();
  clearAllMockStorages();
});
