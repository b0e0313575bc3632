import type { ImageSize } from './image-header.util';

export interface LumaPlane extends ImageSize {
  /** Row-major, from 0 to 255. */
  values: Float32Array;
}

export function createLumaPlane(rgba: Uint8Array, size: ImageSize): LumaPlane {
  const values = new Float32Array(size.width * size.height);
  for (let index = 0; index < values.length; index++) {
    values[index] =
      0.299 * rgba[4 * index]! +
      0.587 * rgba[4 * index + 1]! +
      0.114 * rgba[4 * index + 2]!;
  }
  return { ...size, values };
}

export function calculateMeanLuma(rgba: Uint8Array): number {
  let sum = 0;
  for (let offset = 0; offset < rgba.length; offset += 4) {
    sum +=
      299 * rgba[offset]! + 587 * rgba[offset + 1]! + 114 * rgba[offset + 2]!;
  }
  return sum / (250 * rgba.length);
}
