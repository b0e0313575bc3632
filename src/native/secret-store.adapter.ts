import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';
import type { SecretStore } from '../core/devices';
import { memoizeAsync } from './memoize-async.util';

const INSTALL_MARKER_KEY = 'isInstalled';

/** Uninstalling deletes `installStorage` but not the iOS keychain. */
export function createSecretStore(installStorage: AsyncStorage): SecretStore {
  const clearPreviousInstall = memoizeAsync(async () => {
    if ((await installStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await EncryptedStorage.clear();
      await installStorage.setItem(INSTALL_MARKER_KEY, 'true');
    }
  });

  return {
    async getSecret(key) {
      await clearPreviousInstall();
      // iOS resolves with undefined for a missing key.
      return (await EncryptedStorage.getItem(key)) ?? null;
    },
    async setSecret(key, value) {
      await clearPreviousInstall();
      await EncryptedStorage.setItem(key, value);
    },
  };
}
