import { Platform } from 'react-native';

export const buildSettings = {
  /** Gradle and Xcode refuse a release build unless this is an HTTPS URL. */
  serverUrl: __SERVER_URL__,
  hasMapsKey:
    Platform.OS === 'ios' ? __HAS_IOS_MAPS_KEY__ : __HAS_ANDROID_MAPS_KEY__,
} as const;
