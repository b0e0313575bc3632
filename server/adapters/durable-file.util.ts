import { open, type FileHandle } from 'node:fs/promises';

/** A network chunk has at most 64 KiB, so a typical photo is one write. */
const CHUNKS_PER_WRITE = 16;

async function writeChunks(handle: FileHandle, chunks: Buffer[]) {
  const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  // A full disk shows as a short write, without an error.
  const { bytesWritten } = await handle.writev(chunks);
  if (bytesWritten < byteCount) {
    throw new Error(`Wrote only ${bytesWritten} of ${byteCount} bytes`);
  }
}

/** Writes a new file and waits until its content is on the disk. */
export async function writeDurableFile(
  filePath: string,
  content: AsyncIterable<Buffer>,
) {
  const handle = await open(filePath, 'wx', 0o600);
  try {
    const batch: Buffer[] = [];
    for await (const chunk of content) {
      batch.push(chunk);
      if (batch.length === CHUNKS_PER_WRITE) {
        await writeChunks(handle, batch.splice(0));
      }
    }
    await writeChunks(handle, batch.splice(0));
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
