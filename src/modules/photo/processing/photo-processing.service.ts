import type { SkImage, SkTypeface } from '@shopify/react-native-skia';
import type { Imaging, SkiaApi } from '../../../core/devices';
import type { ImageSize } from './image-header.util';
import {
  assessImage,
  withDecodedPhoto,
  type MeasuredAssessment,
  type PhotoAssessment,
  type PhotoVerdict,
} from './quality-gate.service';
import {
  drawDownscaled,
  encodeJpeg,
  getSize,
  withDisposal,
} from './raster.util';
import { formatStampLines, type PhotoStamp } from './stamp-text.util';
import { drawStamp } from './stamp.util';

const STORED_SHORT_SIDE = 1440;
const STORED_JPEG_QUALITY = 80;

export interface ProcessPhotoOptions {
  base64Content: string;
  blurThreshold: number;
  stamp: PhotoStamp;
  /** Also renders a dark or blurry photo, for a driver who chose to keep it. */
  keepLowQuality?: boolean;
}

/** An upright, stamped JPEG without EXIF. */
export interface StampedImage extends ImageSize {
  base64Content: string;
}

export type ProcessedPhoto =
  | (MeasuredAssessment & { stampedImage: StampedImage })
  | (Omit<PhotoAssessment, 'verdict'> & {
      verdict: Exclude<PhotoVerdict, 'pass'>;
      stampedImage: null;
    });

function renderStampedImage(
  skia: SkiaApi,
  image: SkImage,
  typeface: SkTypeface,
  stamp: PhotoStamp,
): StampedImage {
  const surface = drawDownscaled(skia, image, STORED_SHORT_SIDE);
  return withDisposal(surface, () => {
    drawStamp(skia, surface, typeface, formatStampLines(stamp));
    return {
      ...getSize(surface),
      base64Content: encodeJpeg(surface, STORED_JPEG_QUALITY),
    };
  });
}

/**
 * Runs the quality gate and renders the photo to store from the same decoded image. The gate runs
 * first, because the stamp's sharp text would raise a blurred photo's score. Blocks the JavaScript
 * thread while it runs.
 */
export async function processPhoto(
  imaging: Imaging,
  options: ProcessPhotoOptions,
): Promise<ProcessedPhoto> {
  const { skia } = imaging;
  const typeface = await imaging.getStampTypeface();

  const processImage = (image: SkImage): ProcessedPhoto => {
    const assessment = assessImage(skia, image, options.blurThreshold);
    if (assessment.sharpness === null) {
      return { ...assessment, stampedImage: null };
    }
    const { verdict } = assessment;
    if (verdict !== 'pass' && !options.keepLowQuality) {
      return { ...assessment, verdict, stampedImage: null };
    }
    return {
      ...assessment,
      stampedImage: renderStampedImage(skia, image, typeface, options.stamp),
    };
  };
  return {
    stampedImage: null,
    ...withDecodedPhoto(skia, options.base64Content, processImage),
  };
}
