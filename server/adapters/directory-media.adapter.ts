import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStorage } from '../src';
import {
  createGroupSync,
  syncDirectory,
  writeDurableFile,
} from './durable-file.util';

/** Stores media as files. Several processes may share `rootDirectory`. */
export function createDirectoryMedia(rootDirectory: string): MediaStorage {
  const root = path.resolve(rootDirectory);
  const syncByDirectory = new Map<string, () => Promise<void>>();

  function resolveKey(key: string): string {
    const filePath = path.join(root, key);
    if (!filePath.startsWith(root + path.sep)) {
      throw new Error(`Media key "${key}" is outside the media directory`);
    }
    return filePath;
  }

  async function createDurableDirectory(directory: string) {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    for (let child = directory; child !== root; child = path.dirname(child)) {
      await syncDirectory(path.dirname(child));
    }
    const syncEntries = createGroupSync(directory);
    syncByDirectory.set(directory, syncEntries);
    return syncEntries;
  }

  return {
    async write(key, content) {
      const filePath = resolveKey(key);
      const directory = path.dirname(filePath);
      const syncEntries =
        syncByDirectory.get(directory) ??
        (await createDurableDirectory(directory));
      const temporaryPath = path.join(directory, `${randomUUID()}.tmp`);
      try {
        await writeDurableFile(temporaryPath, content);
        await rename(temporaryPath, filePath);
      } catch (error) {
        // The cause may be that the directory was removed.
        syncByDirectory.delete(directory);
        await rm(temporaryPath, { force: true });
        throw error;
      }
      await syncEntries();
    },

    async read(key) {
      try {
        return (await open(resolveKey(key), 'r')).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },

    async checkAvailability() {
      await createDurableDirectory(root);
      await access(root, constants.W_OK);
    },
  };
}
