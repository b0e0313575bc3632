import { expect, test } from 'vitest';
import {
  createFakeDisk,
  DiskError,
  type FakeDisk,
} from '../../../test/sync/fakes/disk';
import { createInstallSettingsStore } from './install-settings.store';

async function loadStore(disk: FakeDisk) {
  const store = createInstallSettingsStore(disk.devices.storage);
  await store.loadSettings();
  return store;
}

test('the install id and the language survive a restart', async () => {
  const disk = createFakeDisk(Date.now);
  const store = await loadStore(disk);
  await store.setLanguage('pl');
  expect((await loadStore(disk)).getState()).toEqual({
    installId: store.getState().installId,
    language: 'pl',
  });
});

test('a failed load does not replace the install id', async () => {
  const disk = createFakeDisk(Date.now);
  const { installId } = (await loadStore(disk)).getState();
  disk.injectFailure('readStorage', { count: 1 });
  await expect(loadStore(disk)).rejects.toThrow(DiskError);
  expect((await loadStore(disk)).getState().installId).toBe(installId);
});
