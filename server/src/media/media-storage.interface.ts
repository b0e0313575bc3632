import type { Readable } from 'node:stream';

/** Keys are relative paths that the server generates, with `/` as the separator. */
export interface MediaStorage {
  /**
   * Resolves once the content is durable. If iterating `content` throws, it
   * rejects with that error and leaves `key` as it was.
   */
  write(key: string, content: AsyncIterable<Buffer>): Promise<void>;
  /** Resolves to null if nothing is stored under `key`. */
  read(key: string): Promise<Readable | null>;
  /** Rejects if the storage cannot be used. */
  checkAvailability(): Promise<void>;
}
