import type { CameraDeviceFormat } from 'react-native-vision-camera';

/** The short side of a stored photo. A larger capture only takes longer to decode and shrink. */
const TARGET_SHORT_SIDE = 1440;
const TARGET_PREVIEW_SHORT_SIDE = 1080;

function getShortSide(format: CameraDeviceFormat) {
  return Math.min(format.photoWidth, format.photoHeight);
}

function getPixelCount(format: CameraDeviceFormat) {
  return format.photoWidth * format.photoHeight;
}

/** Phone sensors are 4:3; any other aspect ratio crops the field of view. */
function usesFullSensor(format: CameraDeviceFormat) {
  const longSide = Math.max(format.photoWidth, format.photoHeight);
  return Math.abs(longSide / getShortSide(format) - 4 / 3) < 0.02;
}

/** iOS previews at the video size, and pairs one photo size with video sizes down to 192x144. */
function getPreviewDeviation(format: CameraDeviceFormat) {
  const shortSide = Math.min(format.videoWidth, format.videoHeight);
  return Math.abs(shortSide - TARGET_PREVIEW_SHORT_SIDE);
}

/** The smallest format that is large enough, preferring 4:3; otherwise the largest. */
export function selectPhotoFormat(formats: CameraDeviceFormat[]) {
  const largeFormats = formats.filter(
    format => getShortSide(format) >= TARGET_SHORT_SIDE,
  );
  if (largeFormats.length === 0) {
    return [...formats].sort((a, b) => getShortSide(b) - getShortSide(a))[0];
  }

  const fullSensorFormats = largeFormats.filter(usesFullSensor);
  const candidates =
    fullSensorFormats.length > 0 ? fullSensorFormats : largeFormats;
  return candidates.sort(
    (a, b) =>
      getPixelCount(a) - getPixelCount(b) ||
      getPreviewDeviation(a) - getPreviewDeviation(b),
  )[0];
}
