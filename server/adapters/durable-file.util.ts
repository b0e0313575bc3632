import { open } from 'node:fs/promises';

/** A typical photo is one write, instead of one per network chunk. */
const WRITE_BATCH_BYTES = 512 * 1024;

async function* batchChunks(content: AsyncIterable<Buffer>) {
  let batch: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of content) {
    batch.push(chunk);
    byteCount += chunk.length;
    if (byteCount >= WRITE_BATCH_BYTES) {
      yield { batch, byteCount };
      batch = [];
      byteCount = 0;
    }
  }
  yield { batch, byteCount };
}

/** Writes a new file and waits until its content is on the disk. */
export async function writeDurableFile(
  filePath: string,
  content: AsyncIterable<Buffer>,
) {
  const handle = await open(filePath, 'wx', 0o600);
  try {
    for await (const { batch, byteCount } of batchChunks(content)) {
      // A full disk shows as a short write, without an error.
      const { bytesWritten } = await handle.writev(batch);
      if (bytesWritten < byteCount) {
        throw new Error(
          `Wrote only ${bytesWritten} of ${byteCount} bytes to ${filePath}`,
        );
      }
    }
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Makes the directory's entries durable; an fsync of a file does not cover its name. */
export async function syncDirectory(directory: string) {
  // Windows cannot fsync a directory.
  if (process.platform === 'win32') {
    return;
  }
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/**
 * Returns `syncDirectory` as a group commit: each call resolves after an fsync
 * that began after the call, and concurrent calls share that fsync.
 */
export function createGroupSync(directory: string): () => Promise<void> {
  let latestSync = Promise.resolve();
  let hasLatestSyncStarted = true;

  function startSync() {
    hasLatestSyncStarted = true;
    return syncDirectory(directory);
  }

  return () => {
    if (hasLatestSyncStarted) {
      hasLatestSyncStarted = false;
      latestSync = latestSync.then(startSync, startSync);
    }
    return latestSync;
  };
}
