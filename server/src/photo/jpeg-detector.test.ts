import { describe, expect, test } from 'vitest';
import { createJpeg } from '../../../test/server/helpers/test-photo';
import { createJpegDetector } from './jpeg-detector';

const JPEG = createJpeg();

function addExifThumbnail(jpeg: Buffer): Buffer {
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), createJpeg(1_000)]);
  const header = Buffer.from([0xff, 0xe1, 0, 0]);
  header.writeUInt16BE(exif.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, exif, jpeg.subarray(2)]);
}

describe.for([1, 2, JPEG.length - 1, 65_536])(
  'in chunks of %i bytes',
  chunkBytes => {
    function isCompleteJpeg(content: Buffer): boolean {
      const detector = createJpegDetector();
      for (let offset = 0; offset < content.length; offset += chunkBytes) {
        detector.update(content.subarray(offset, offset + chunkBytes));
      }
      return detector.isCompleteJpeg();
    }

    test('accepts a JPEG', () => {
      expect(isCompleteJpeg(JPEG)).toBe(true);
    });

    test('accepts a JPEG with a thumbnail', () => {
      expect(isCompleteJpeg(addExifThumbnail(JPEG))).toBe(true);
    });

    test('accepts bytes after the end marker', () => {
      expect(isCompleteJpeg(Buffer.concat([JPEG, JPEG.subarray(0, -9)]))).toBe(
        true,
      );
    });

    test('refuses a cut-off JPEG whose thumbnail is complete', () => {
      expect(isCompleteJpeg(addExifThumbnail(JPEG).subarray(0, -9))).toBe(
        false,
      );
    });

    test('refuses a file without the start marker', () => {
      expect(isCompleteJpeg(JPEG.subarray(1))).toBe(false);
    });
  },
);
