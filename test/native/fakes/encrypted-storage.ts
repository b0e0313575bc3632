import { isAndroid, phone } from './phone';

function getKeychain() {
  if (phone.isKeychainLocked) {
    throw Object.assign(new Error('RNEncryptedStorageError'), {
      code: '-25308',
    });
  }
  return phone.keychain;
}

export default {
  getItem: async (key: string) =>
    getKeychain().get(key) ?? (isAndroid() ? null : undefined),
  async setItem(key: string, value: string) {
    getKeychain().set(key, value);
  },
  clear: async () => phone.keychain.clear(),
};
