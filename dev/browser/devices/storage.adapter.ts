import * as idb from 'idb-keyval';
import type { KeyValueStorage, SecretStore } from '../../../src/core/devices';
import type { SettingsStore } from '../simulator/settings.store';

export function assertFreeSpace(settings: SettingsStore) {
  if (settings.getState().isStorageFull) {
    throw new Error('ENOSPC (No space left on device)');
  }
}

export function createKeyValueStorage(
  database: idb.UseStore,
  settings: SettingsStore,
): KeyValueStorage {
  return {
    getAllKeys: () => idb.keys<string>(database),
    async getMany(keys) {
      const values = await idb.getMany<string>(keys, database);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    async setMany(entries) {
      assertFreeSpace(settings);
      await idb.setMany(Object.entries(entries), database);
    },
    removeMany: keys => idb.delMany(keys, database),
  };
}

export function createSecretStore(database: idb.UseStore): SecretStore {
  return {
    getSecret: async key => (await idb.get<string>(key, database)) ?? null,
    setSecret: (key, value) => idb.set(key, value, database),
  };
}
