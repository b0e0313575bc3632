import { randomUUID } from 'node:crypto';
import type {
  FileStore,
  KeyValueStorage,
  SecretStore,
} from '../../../src/core/devices';
import { hashContent } from '../../server';

const MAX_READABLE_VALUE_BYTES = 1_000_000;
const MAX_SQL_PARAMETERS = 999;

export type DiskOperation =
  | 'readStorage'
  | 'writeStorage'
  | 'removeStorage'
  | 'writeFile'
  | 'deleteFile'
  | 'readSecret'
  | 'writeSecret';

interface FailureRule {
  /** The number of calls that reject. */
  count: number;
  /** The number of calls that succeed first. */
  skipCount?: number;
  onFailure?(): void;
}

/** A failure that a test asked for. */
export class DiskError extends Error {}

export type FakeDisk = ReturnType<typeof createFakeDisk>;

function sumBytes(contents: (string | Buffer)[]): number {
  return contents.reduce((sum, content) => sum + Buffer.byteLength(content), 0);
}

/** Everything on a phone that outlives the app's process. */
export function createFakeDisk(getTime: () => number) {
  const disk = {
    values: new Map<string, string>(),
    /** By absolute path. */
    files: new Map<string, { content: Buffer; modifiedAtMs: number }>(),
    secrets: new Map<string, string>(),
    documentsDirectory: `/documents-${randomUUID()}`,
    /** Shared by `values` and `files`. */
    capacityBytes: Infinity,
  };
  const failureRules = new Map<DiskOperation, FailureRule>();
  const resolvePath = (relativePath: string) =>
    `${disk.documentsDirectory}/${relativePath}`;
  const getUsedBytes = () =>
    sumBytes([...disk.values.values()]) +
    sumBytes([...disk.files.values()].map(file => file.content));

  function throwPendingFailure(operation: DiskOperation): void {
    const rule = failureRules.get(operation);
    if (rule?.skipCount) {
      rule.skipCount -= 1;
    } else if (rule?.count) {
      rule.count -= 1;
      rule.onFailure?.();
      throw new DiskError(`Injected failure of ${operation}`);
    }
  }

  function assertFreeSpace(byteCount: number): void {
    if (getUsedBytes() + byteCount > disk.capacityBytes) {
      throw new DiskError('ENOSPC: no space left on device');
    }
  }

  function assertParameterCount(keys: string[]): void {
    if (keys.length > MAX_SQL_PARAMETERS) {
      throw new Error(`Too many SQL variables: ${keys.length}`);
    }
  }

  function readValue(key: string): string | null {
    const value = disk.values.get(key) ?? null;
    if (sumBytes([value ?? '']) > MAX_READABLE_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return value;
  }

  function readFile(path: string): Buffer {
    const file = disk.files.get(path);
    if (!file) {
      throw new Error(`ENOENT: ${path}`);
    }
    return file.content;
  }

  function writeFile(path: string, content: Buffer): void {
    disk.files.set(path, { content, modifiedAtMs: getTime() });
  }

  async function deleteFile(path: string): Promise<void> {
    throwPendingFailure('deleteFile');
    disk.files.delete(path);
  }

  const storage: KeyValueStorage = {
    async getAllKeys() {
      throwPendingFailure('readStorage');
      return [...disk.values.keys()].sort();
    },
    async getMany(keys) {
      throwPendingFailure('readStorage');
      assertParameterCount(keys);
      return Object.fromEntries(keys.map(key => [key, readValue(key)]));
    },
    async setMany(entries) {
      throwPendingFailure('writeStorage');
      // SQLite's journal needs room for a value even if it replaces a longer one.
      assertFreeSpace(sumBytes(Object.values(entries)));
      for (const [key, value] of Object.entries(entries)) {
        // The conversion to UTF-8 replaces an unpaired surrogate.
        disk.values.set(key, Buffer.from(value).toString());
      }
    },
    async removeMany(keys) {
      throwPendingFailure('removeStorage');
      assertParameterCount(keys);
      keys.forEach(key => disk.values.delete(key));
    },
  };

  const files: FileStore = {
    readCapture: async path => readFile(path).toString('base64'),
    getCaptureUri: path => `file://${path}`,
    deleteCapture: deleteFile,
    async writeFile(relativePath, base64Content) {
      const content = Buffer.from(base64Content, 'base64');
      // On Android a failed write leaves a truncated file.
      writeFile(resolvePath(relativePath), content.subarray(0, 1));
      throwPendingFailure('writeFile');
      assertFreeSpace(content.length);
      writeFile(resolvePath(relativePath), content);
    },
    getFileSize: async relativePath =>
      disk.files.get(resolvePath(relativePath))?.content.length ?? null,
    hashFile: async relativePath =>
      hashContent(readFile(resolvePath(relativePath))),
    getFileUri: relativePath => `file://${resolvePath(relativePath)}`,
    async listFiles(relativeDirectory) {
      const prefix = `${resolvePath(relativeDirectory)}/`;
      return [...disk.files]
        .filter(([path]) => path.startsWith(prefix))
        .map(([path, { modifiedAtMs }]) => ({
          name: path.slice(prefix.length),
          modifiedAtMs,
        }));
    },
    deleteFile: relativePath => deleteFile(resolvePath(relativePath)),
  };

  const secrets: SecretStore = {
    async getSecret(key) {
      throwPendingFailure('readSecret');
      return disk.secrets.get(key) ?? null;
    },
    async setSecret(key, value) {
      throwPendingFailure('writeSecret');
      disk.secrets.set(key, value);
    },
  };

  return Object.assign(disk, {
    devices: { storage, files, secrets },
    resolvePath,
    getUsedBytes,
    writeFile,
    listOutboxKeys: () =>
      [...disk.values.keys()].filter(key =>
        /^driver\/[^/]+\/outbox\/[^#]+$/.test(key),
      ),

    /** As an iOS update does. */
    moveDocumentsDirectory(): void {
      const previousDirectory = disk.documentsDirectory;
      disk.documentsDirectory = `/documents-${randomUUID()}`;
      disk.files = new Map(
        [...disk.files].map(([path, file]) => [
          path.replace(previousDirectory, disk.documentsDirectory),
          file,
        ]),
      );
    },

    limitFreeSpace(freeBytes: number): void {
      disk.capacityBytes = getUsedBytes() + freeBytes;
    },

    /** Without a `rule`, `operation` rejects until `clearFaults`. */
    injectFailure(
      operation: DiskOperation,
      rule: FailureRule = { count: Infinity },
    ): void {
      failureRules.set(operation, rule);
    },

    clearFaults(): void {
      disk.capacityBytes = Infinity;
      failureRules.clear();
    },
  });
}
