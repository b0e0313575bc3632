import * as idb from 'idb-keyval';
import type { SettingsStore } from '../simulator/settings.store';

const FILE_KEY = 'vanround-camera-file';

/** Makes `file` the camera's picture. It is stored in IndexedDB to survive a reload. */
export async function showFile(settings: SettingsStore, file: File) {
  // A stored File refers to its path on disk and breaks when that changes; a Blob is a copy.
  await idb.set(
    FILE_KEY,
    new Blob([await file.arrayBuffer()], { type: file.type }),
  );
  settings.setState({
    cameraSource: { kind: 'file', id: crypto.randomUUID(), name: file.name },
  });
}

export async function readChosenFile(): Promise<Blob> {
  const file = await idb.get<Blob>(FILE_KEY);
  if (!file) {
    throw new Error(`IndexedDB has no value for ${FILE_KEY}`);
  }
  return file;
}
