import type { PhotoFields } from '@vanround/contract';
import type { Imaging } from '../../../core/devices';
import type { DriverContext } from '../../sync/interfaces/driver-context.interface';
import { selectFleet } from '../../sync/store/snapshot.slice';
import { processPhoto, type PhotoVerdict } from '../processing';
import type { DraftPhotosState } from '../store/draft-photos.slice';
import { saveDraftPhoto } from './draft-photo.service';

/** The record that a photo belongs to, and the text of its stamp. */
export interface CaptureTarget extends Pick<
  PhotoFields,
  'ownerType' | 'ownerId' | 'angle'
> {
  plate?: string;
  angleLabel?: string;
}

export interface Capture {
  path: string;
  takenAt: string;
}

export type CaptureRefusalReason = Exclude<PhotoVerdict, 'pass'> | 'not_saved';

export type CaptureOutcome =
  { photo: PhotoFields } | { refusalReason: CaptureRefusalReason };

interface AcceptCaptureOptions {
  capture: Capture;
  target: CaptureTarget;
  imaging: Imaging;
  keepLowQuality: boolean;
}

/** Runs the quality gate on a camera file, then stamps and stores it. Never rejects. */
export async function acceptCapture(
  context: DriverContext<DraftPhotosState>,
  { capture, target, imaging, keepLowQuality }: AcceptCaptureOptions,
): Promise<CaptureOutcome> {
  const { plate, angleLabel, ...owner } = target;
  const { takenAt } = capture;
  const { blurThreshold } = selectFleet(context.store.getState());
  try {
    const base64Content = await context.devices.files.readCapture(capture.path);
    const result = await processPhoto(imaging, {
      base64Content,
      blurThreshold,
      keepLowQuality,
      stamp: { takenAt, plate, angleLabel },
    });
    if (!result.stampedImage) {
      return { refusalReason: result.verdict };
    }
    const { width, height } = result.stampedImage;
    const metadata = {
      ...owner,
      takenAt,
      width,
      height,
      qualityScore: result.sharpness,
      qualityVerdict: result.verdict,
    };
    return {
      photo: await saveDraftPhoto(
        context,
        metadata,
        result.stampedImage.base64Content,
      ),
    };
  } catch {
    return { refusalReason: 'not_saved' };
  }
}
