import type { ImageSize } from './image-header.util';

export interface LumaPlane extends ImageSize {
  /** Row-major, from 0 to 255. */
  values: Float32Array;
}

// ITU-R BT.601, as integers so that a gray level of 40 has a luma of exactly 40.
const RED_WEIGHT = 299;
const GREEN_WEIGHT = 587;
const BLUE_WEIGHT = 114;
const WEIGHT_SUM = 1000;

export function createLumaPlane(rgba: Uint8Array, size: ImageSize): LumaPlane {
  const pixelCount = size.width * size.height;
  const values = new Float32Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    values[index] =
      (RED_WEIGHT * rgba[offset]! +
        GREEN_WEIGHT * rgba[offset + 1]! +
        BLUE_WEIGHT * rgba[offset + 2]!) /
      WEIGHT_SUM;
  }
  return { ...size, values };
}

/** Allocates nothing, so it also suits a full-size image. */
export function calculateMeanLuma(rgba: Uint8Array): number {
  const byteCount = rgba.length;
  let redSum = 0;
  let greenSum = 0;
  let blueSum = 0;
  for (let offset = 0; offset < byteCount; offset += 4) {
    redSum += rgba[offset]!;
    greenSum += rgba[offset + 1]!;
    blueSum += rgba[offset + 2]!;
  }
  const weightedSum =
    RED_WEIGHT * redSum + GREEN_WEIGHT * greenSum + BLUE_WEIGHT * blueSum;
  return weightedSum / WEIGHT_SUM / (byteCount / 4);
}
