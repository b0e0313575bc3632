// Hermes, browsers and Node all have it, but React Native's types omit it.
declare const atob: (base64Content: string) => string;

export interface ImageSize {
  width: number;
  height: number;
}

const JPEG_START_OF_IMAGE = '\xff\xd8';
const JPEG_END_OF_IMAGE = '\xff\xd9';
const JPEG_MARKER_PREFIX = 0xff;
const JPEG_SEGMENT_HEADER_LENGTH = 4;
const JPEG_START_OF_SCAN = 0xda;
/** Baseline, extended sequential and progressive. */
const JPEG_START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const PNG_END_CHUNK = 'IEND\xae\x42\x60\x82';

function readUint16(bytes: string, offset: number): number {
  return bytes.charCodeAt(offset) * 0x100 + bytes.charCodeAt(offset + 1);
}

function readUint32(bytes: string, offset: number): number {
  return readUint16(bytes, offset) * 0x10000 + readUint16(bytes, offset + 2);
}

/**
 * Segments are skipped by length, so the markers of an EXIF thumbnail are never read. The end
 * marker need not end the file: phones append vendor data and motion-photo videos after it.
 */
function readCompleteJpegSize(bytes: string): ImageSize | null {
  let size: ImageSize | null = null;
  let offset = JPEG_START_OF_IMAGE.length;
  while (offset + JPEG_SEGMENT_HEADER_LENGTH <= bytes.length) {
    const marker = bytes.charCodeAt(offset + 1);
    const isPadding =
      bytes.charCodeAt(offset) !== JPEG_MARKER_PREFIX ||
      marker === JPEG_MARKER_PREFIX;
    if (isPadding) {
      offset += 1;
      continue;
    }
    if (marker === JPEG_START_OF_SCAN) {
      return bytes.includes(JPEG_END_OF_IMAGE, offset) ? size : null;
    }
    if (JPEG_START_OF_FRAME_MARKERS.includes(marker)) {
      size = {
        height: readUint16(bytes, offset + 5),
        width: readUint16(bytes, offset + 7),
      };
    }
    offset += 2 + readUint16(bytes, offset + 2);
  }
  return null;
}

function readCompletePngSize(bytes: string): ImageSize | null {
  return bytes.includes(PNG_END_CHUNK)
    ? { width: readUint32(bytes, 16), height: readUint32(bytes, 20) }
    : null;
}

/** One character per byte, so that searches run in the engine's native string code. */
function decodeBase64(base64Content: string): string | null {
  try {
    return atob(base64Content);
  } catch {
    return null;
  }
}

/**
 * Returns the size before EXIF rotation, or null unless the content is a complete JPEG or PNG.
 * Skia cannot answer this: it decodes a truncated file without an error, and CanvasKit allocates
 * every pixel before it reports a size.
 */
export function readCompleteImageSize(base64Content: string): ImageSize | null {
  const bytes = decodeBase64(base64Content);
  if (bytes?.startsWith(JPEG_START_OF_IMAGE)) {
    return readCompleteJpegSize(bytes);
  }
  return bytes?.startsWith(PNG_SIGNATURE) ? readCompletePngSize(bytes) : null;
}
