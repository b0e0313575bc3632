import * as idb from 'idb-keyval';
import type { FileStore } from '../../../src/core/devices';
import type { SettingsStore } from '../simulator/settings.store';
import { assertFreeSpace } from './storage.adapter';

export interface BrowserFileStore extends FileStore {
  /** Throws if the file does not exist. */
  getFile(relativePath: string): File;
  listFilePaths(): string[];
}

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  return response.blob();
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function calculateSha256(blob: Blob): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    await blob.arrayBuffer(),
  );
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

/** A capture path is an object URL, so captures vanish on reload like a phone's cache directory. */
export async function openFileStore(
  database: idb.UseStore,
  settings: SettingsStore,
): Promise<BrowserFileStore> {
  // getFileUri is synchronous, so the handles are loaded first. Their content stays on disk.
  const filesByPath = new Map(await idb.entries<string, File>(database));
  const urisByPath = new Map<string, string>();

  function getFile(relativePath: string): File {
    const file = filesByPath.get(relativePath);
    if (!file) {
      throw new Error(`ENOENT (No such file): ${relativePath}`);
    }
    return file;
  }

  function getFileUri(relativePath: string): string {
    const file = filesByPath.get(relativePath);
    if (file && !urisByPath.has(relativePath)) {
      urisByPath.set(relativePath, URL.createObjectURL(file));
    }
    // A missing file has a URI too, which fails to load.
    return urisByPath.get(relativePath) ?? 'data:,';
  }

  return {
    getFile,
    getFileUri,
    listFilePaths: () => [...filesByPath.keys()],
    readCapture: async capturePath =>
      encodeBase64(await fetchBlob(capturePath)),
    getCaptureUri: capturePath => capturePath,
    deleteCapture: async capturePath => URL.revokeObjectURL(capturePath),
    async writeFile(relativePath, base64Content) {
      assertFreeSpace(settings);
      const content = await fetchBlob(`data:;base64,${base64Content}`);
      const name = relativePath.slice(relativePath.lastIndexOf('/') + 1);
      const file = new File([content], name, { type: 'image/jpeg' });
      await idb.set(relativePath, file, database);
      filesByPath.set(relativePath, file);
    },
    getFileSize: async relativePath =>
      filesByPath.get(relativePath)?.size ?? null,
    hashFile: async relativePath => calculateSha256(getFile(relativePath)),
    listFiles: async relativeDirectory =>
      [...filesByPath]
        .filter(([path, file]) => path === `${relativeDirectory}/${file.name}`)
        .map(([, file]) => ({
          name: file.name,
          modifiedAtMs: file.lastModified,
        })),
    async deleteFile(relativePath) {
      await idb.del(relativePath, database);
      URL.revokeObjectURL(getFileUri(relativePath));
      filesByPath.delete(relativePath);
      urisByPath.delete(relativePath);
    },
  };
}
