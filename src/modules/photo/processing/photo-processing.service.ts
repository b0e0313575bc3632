import type { Imaging } from '../../../core/devices';
import type { ImageSize } from './image-header.util';
import {
  assessImage,
  withDecodedPhoto,
  type MeasuredAssessment,
  type PhotoAssessment,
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
  | (PhotoAssessment & { stampedImage: null });

/**
 * Runs the quality gate and renders the photo to store from the same decoded image. The gate runs
 * first, because the stamp's sharp text would raise a blurred photo's score. Blocks the JavaScript
 * thread while it runs.
 */
export async function processPhoto(
  imaging: Imaging,
  {
    base64Content,
    blurThreshold,
    stamp,
    keepLowQuality = false,
  }: ProcessPhotoOptions,
): Promise<ProcessedPhoto> {
  const { skia } = imaging;
  const stampLines = formatStampLines(stamp);
  const typeface = await imaging.getStampTypeface();

  const result = withDecodedPhoto(skia, base64Content, image => {
    const assessment = assessImage(skia, image, blurThreshold);
    if (assessment.verdict !== 'pass' && !keepLowQuality) {
      return assessment;
    }
    const stampedImage = withDisposal(
      drawDownscaled(skia, image, STORED_SHORT_SIDE),
      surface => {
        drawStamp(skia, surface, typeface, stampLines);
        return {
          ...getSize(surface),
          base64Content: encodeJpeg(surface, STORED_JPEG_QUALITY),
        };
      },
    );
    return { ...assessment, stampedImage };
  });
  return { stampedImage: null, ...result };
}
