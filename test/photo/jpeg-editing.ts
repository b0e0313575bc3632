const START_OF_FRAME = Buffer.from([0xff, 0xc0]);

/** Inserts an APP1 segment that holds `thumbnail`, a complete JPEG with its own end marker. */
export function embedExifThumbnail(jpeg: Buffer, thumbnail: Buffer): Buffer {
  const payload = Buffer.concat([Buffer.from('Exif\0\0'), thumbnail]);
  const header = Buffer.from([0xff, 0xe1, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    header,
    payload,
    jpeg.subarray(2),
  ]);
}

/** Changes the size in the frame header and leaves the pixel data as it is. */
export function overwriteJpegSize(
  jpeg: Buffer,
  width: number,
  height: number,
): Buffer {
  const edited = Buffer.from(jpeg);
  const frameOffset = edited.indexOf(START_OF_FRAME);
  edited.writeUInt16BE(height, frameOffset + 5);
  edited.writeUInt16BE(width, frameOffset + 7);
  return edited;
}
