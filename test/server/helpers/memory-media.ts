import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { MediaStorage } from '../../../server/src';

interface MemoryMedia extends MediaStorage {
  /** The content by storage key. */
  files: Map<string, Buffer>;
  /** Set to false to simulate an outage. */
  isAvailable: boolean;
}

export function createMemoryMedia(): MemoryMedia {
  const media: MemoryMedia = {
    files: new Map(),
    isAvailable: true,
    async write(key, content) {
      await media.checkAvailability();
      media.files.set(key, await buffer(content));
    },
    async read(key) {
      await media.checkAvailability();
      const content = media.files.get(key);
      return content ? Readable.from(content) : null;
    },
    async checkAvailability() {
      if (!media.isAvailable) {
        throw new Error('Simulated media storage outage');
      }
    },
  };
  return media;
}
