import type { SkImage } from '@shopify/react-native-skia';
import type { StoredPhotoVerdict } from '@vanround/contract';
import type { SkiaApi } from '../../../core/devices';
import { readCompleteImageSize } from './image-header.util';
import { calculateMeanLuma, createLumaPlane } from './luma.util';
import {
  calculateDownscaleVariance,
  decodeImage,
  drawDownscaled,
  getSize,
  readRgbaPixels,
  withDisposal,
} from './raster.util';
import { calculateSharpness } from './sharpness.util';

export const MIN_SHORT_SIDE = 1080;
export const MIN_LUMINANCE = 40;

/** Admits a 64 MP sensor's full output. */
const MAX_PIXEL_COUNT = 65_000_000;
const MAX_LONG_SIDE = 16_384;
const THUMBNAIL_SHORT_SIDE = 384;
/** Each mipmap level rounds down, which makes the thumbnail slightly darker than the photo. */
const THUMBNAIL_LUMINANCE_TOLERANCE = 2;

/** A file that is refused before any pixel is measured. It can never be stored. */
export interface UnmeasuredAssessment {
  verdict: 'small' | 'unreadable';
  luminance: null;
  sharpness: null;
}

export interface MeasuredAssessment {
  verdict: StoredPhotoVerdict;
  /** Mean luma, from 0 to 255. */
  luminance: number;
  /** The photo's `qualityScore`, on the scale of the fleet's `blurThreshold`. */
  sharpness: number;
}

export type PhotoAssessment = UnmeasuredAssessment | MeasuredAssessment;
export type PhotoVerdict = PhotoAssessment['verdict'];

function refuseFile(
  verdict: UnmeasuredAssessment['verdict'],
): UnmeasuredAssessment {
  return { verdict, luminance: null, sharpness: null };
}

/** Calls `callback` with the upright image, unless the file is unreadable or too small. */
export function withDecodedPhoto<Result>(
  skia: SkiaApi,
  base64Content: string,
  callback: (image: SkImage) => Result,
): Result | UnmeasuredAssessment {
  const size = readCompleteImageSize(base64Content);
  if (
    !size ||
    size.width * size.height > MAX_PIXEL_COUNT ||
    Math.max(size.width, size.height) > MAX_LONG_SIDE
  ) {
    return refuseFile('unreadable');
  }
  if (Math.min(size.width, size.height) < MIN_SHORT_SIDE) {
    return refuseFile('small');
  }
  const image = decodeImage(skia, base64Content);
  return image ? withDisposal(image, callback) : refuseFile('unreadable');
}

/** Reads the full image only when the thumbnail's error could change the verdict. */
function measureLuminance(image: SkImage, thumbnailRgba: Uint8Array): number {
  const estimate = calculateMeanLuma(thumbnailRgba);
  return Math.abs(estimate - MIN_LUMINANCE) > THUMBNAIL_LUMINANCE_TOLERANCE
    ? estimate
    : calculateMeanLuma(readRgbaPixels(image, getSize(image)));
}

function createThumbnail(skia: SkiaApi, image: SkImage) {
  const surface = drawDownscaled(skia, image, THUMBNAIL_SHORT_SIDE);
  return withDisposal(surface, () => {
    const size = getSize(surface);
    return { size, rgba: readRgbaPixels(surface.getCanvas(), size) };
  });
}

export function assessImage(
  skia: SkiaApi,
  image: SkImage,
  blurThreshold: number,
): PhotoAssessment {
  const { size, rgba } = createThumbnail(skia, image);
  // Native Skia decodes on the first draw, and leaves the surface transparent if that fails.
  if (rgba.every(byte => byte === 0)) {
    return refuseFile('unreadable');
  }
  const luminance = measureLuminance(image, rgba);
  const sharpness = calculateSharpness(
    createLumaPlane(rgba, size),
    calculateDownscaleVariance(getSize(image), size),
  );
  // Darkness comes first, because a dark photo also has a low sharpness score.
  if (luminance < MIN_LUMINANCE) {
    return { verdict: 'dark', luminance, sharpness };
  }
  const verdict = sharpness < blurThreshold ? 'blurry' : 'pass';
  return { verdict, luminance, sharpness };
}

/** Checks size, then darkness, then blur. Synchronous. */
export function assessPhoto(
  skia: SkiaApi,
  base64Content: string,
  blurThreshold: number,
): PhotoAssessment {
  return withDecodedPhoto(skia, base64Content, image =>
    assessImage(skia, image, blurThreshold),
  );
}
