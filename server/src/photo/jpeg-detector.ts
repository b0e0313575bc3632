const START_OF_IMAGE = Buffer.from([0xff, 0xd8, 0xff]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const MARKER_BYTES = 2;
const SEGMENT_LENGTH_BYTES = 2;
/** The EXIF segment begins within these bytes: it is first, or follows JFIF's. */
const HEADER_BYTES = 256;

const isMetadataMarker = (marker: number) =>
  marker >= 0xffe0 && marker <= 0xffef;

/** Returns the offset after the APPn segments that begin within `header`. */
function findMetadataEnd(header: Buffer): number {
  let offset = MARKER_BYTES;
  while (
    offset + MARKER_BYTES + SEGMENT_LENGTH_BYTES <= header.length &&
    isMetadataMarker(header.readUInt16BE(offset))
  ) {
    offset += MARKER_BYTES + header.readUInt16BE(offset + MARKER_BYTES);
  }
  return offset;
}

/**
 * Recognises a JPEG that is not cut off by its two markers, without decoding it.
 * The end marker of an EXIF thumbnail does not count, and trailing bytes are allowed.
 */
export function createJpegDetector() {
  const header = Buffer.alloc(HEADER_BYTES);
  let byteCount = 0;
  let previousByte: number | undefined;
  let lastEndMarkerOffset = -1;

  return {
    update(chunk: Buffer) {
      if (byteCount < HEADER_BYTES) {
        chunk.copy(header, byteCount);
      }
      const index = chunk.lastIndexOf(END_OF_IMAGE);
      if (index >= 0) {
        lastEndMarkerOffset = byteCount + index;
      } else if (
        previousByte === END_OF_IMAGE[0] &&
        chunk[0] === END_OF_IMAGE[1]
      ) {
        lastEndMarkerOffset = byteCount - 1;
      }
      previousByte = chunk.at(-1) ?? previousByte;
      byteCount += chunk.length;
    },

    isCompleteJpeg: () =>
      header.subarray(0, START_OF_IMAGE.length).equals(START_OF_IMAGE) &&
      lastEndMarkerOffset >= findMetadataEnd(header),
  };
}
