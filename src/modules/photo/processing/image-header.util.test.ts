import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { embedExifThumbnail } from '../../../../test/photo/jpeg-editing';
import { renderSolidColor } from '../../../../test/photo/synthetic-photo';
import { readCompleteImageSize } from './image-header.util';

const SIZE = { width: 300, height: 20 };
const renderImage = () => renderSolidColor('gray', SIZE.width, SIZE.height);
const readSize = (bytes: Buffer) =>
  readCompleteImageSize(bytes.toString('base64'));

const jpeg = await renderImage().jpeg().toBuffer();
const thumbnail = await renderSolidColor('red', 8, 8).jpeg().toBuffer();

describe.each([
  ['a baseline JPEG', jpeg],
  [
    'a progressive JPEG',
    await renderImage().jpeg({ progressive: true }).toBuffer(),
  ],
  ['a JPEG with an EXIF thumbnail', embedExifThumbnail(jpeg, thumbnail)],
  ['a PNG', await renderImage().png().toBuffer()],
])('readCompleteImageSize of %s', (_name, bytes) => {
  it('returns the size', () => {
    expect(readSize(bytes)).toEqual(SIZE);
  });

  it('returns null when truncated at any length', () => {
    for (let length = 0; length < bytes.length; length++) {
      expect(readSize(bytes.subarray(0, length))).toBeNull();
    }
  });
});

describe('readCompleteImageSize', () => {
  it.each([
    [
      'a Samsung trailer',
      Buffer.from('Image_UTC_Data1799382600000SEFH....SEFT'),
    ],
    ['a motion-photo video', Buffer.alloc(500_000, '\0\0\0\x18ftypmp42')],
    ['a second JPEG', thumbnail],
  ])('ignores %s after the end marker', (_name, trailer) => {
    expect(readSize(Buffer.concat([jpeg, trailer]))).toEqual(SIZE);
  });

  it('skips fill bytes before a marker', () => {
    const padded = Buffer.concat([
      jpeg.subarray(0, 2),
      Buffer.alloc(3, 0xff),
      jpeg.subarray(2),
    ]);
    expect(readSize(padded)).toEqual(SIZE);
  });

  it('returns null for a file whose tail is zeroed', () => {
    expect(readSize(Buffer.from(jpeg).fill(0, jpeg.length - 10))).toBeNull();
  });

  it('returns null for invalid base64', () => {
    expect(readCompleteImageSize('not base64!')).toBeNull();
  });

  it('never throws on arbitrary bytes after a JPEG start marker', () => {
    fc.assert(
      fc.property(fc.uint8Array(), body => {
        expect(() =>
          readSize(Buffer.from([0xff, 0xd8, 0xff, ...body])),
        ).not.toThrow();
      }),
    );
  });
});
