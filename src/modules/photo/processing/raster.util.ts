import type {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  SkCanvas,
  SkImage,
  SkSurface,
} from '@shopify/react-native-skia';
import type { SkiaApi } from '../../../core/devices';
import type { ImageSize } from './image-header.util';

// Importing the enums' values would load the native module. The types verify these literals.
const COLOR_TYPE_RGBA_8888: ColorType.RGBA_8888 = 4;
const ALPHA_TYPE_PREMULTIPLIED: AlphaType.Premul = 2;
const FILTER_MODE_LINEAR: FilterMode.Linear = 1;
const MIPMAP_MODE_NEAREST: MipmapMode.Nearest = 1;
const IMAGE_FORMAT_JPEG: ImageFormat.JPEG = 3;

const BOX_FILTER_VARIANCE = 1 / 12;
const LINEAR_FILTER_VARIANCE = 1 / 6;

/** Disposes `resource` when `callback` returns or throws. */
export function withDisposal<Resource extends { dispose(): void }, Result>(
  resource: Resource,
  callback: (resource: Resource) => Result,
): Result {
  try {
    return callback(resource);
  } finally {
    resource.dispose();
  }
}

/** Skia applies the EXIF orientation. The caller disposes the image. */
export function decodeImage(
  skia: SkiaApi,
  base64Content: string,
): SkImage | null {
  return withDisposal(skia.Data.fromBase64(base64Content), data =>
    skia.Image.MakeImageFromEncoded(data),
  );
}

export function getSize(source: SkImage | SkSurface): ImageSize {
  return { width: source.width(), height: source.height() };
}

/** Draws `image` with a short side of at most `maxShortSide`. The caller disposes the surface. */
export function drawDownscaled(
  skia: SkiaApi,
  image: SkImage,
  maxShortSide: number,
): SkSurface {
  const source = getSize(image);
  const scale = Math.min(
    1,
    maxShortSide / Math.min(source.width, source.height),
  );
  const width = Math.round(source.width * scale);
  const height = Math.round(source.height * scale);
  const surface = skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Cannot allocate a ${width}x${height} surface`);
  }
  const canvas = surface.getCanvas();
  canvas.save();
  canvas.scale(width / source.width, height / source.height);
  // Without mipmaps, sensor noise aliases into detail. `drawImageRectOptions` ignores them.
  canvas.drawImageOptions(image, 0, 0, FILTER_MODE_LINEAR, MIPMAP_MODE_NEAREST);
  canvas.restore();
  return surface;
}

/**
 * The variance, in target px², of the blur that `drawDownscaled` adds. Skia takes the smallest
 * box-filtered mipmap level that covers the target, and interpolates it unless the sizes match.
 */
export function calculateDownscaleVariance(
  source: ImageSize,
  target: ImageSize,
): number {
  const ratio = Math.max(
    source.width / target.width,
    source.height / target.height,
  );
  const residualRatio = ratio / 2 ** Math.floor(Math.log2(ratio));
  return residualRatio === 1
    ? BOX_FILTER_VARIANCE
    : (BOX_FILTER_VARIANCE + LINEAR_FILTER_VARIANCE) / residualRatio ** 2;
}

export function readRgbaPixels(
  source: SkCanvas | SkImage,
  size: ImageSize,
): Uint8Array {
  const pixels = source.readPixels(0, 0, {
    ...size,
    colorType: COLOR_TYPE_RGBA_8888,
    alphaType: ALPHA_TYPE_PREMULTIPLIED,
  });
  if (!pixels) {
    throw new Error(`Cannot read ${size.width}x${size.height} pixels`);
  }
  // Only the RGBA_F32 color type yields a Float32Array.
  return pixels as Uint8Array;
}

/** Returns base64. The encoder writes no EXIF segment. */
export function encodeJpeg(surface: SkSurface, quality: number): string {
  const base64Content = withDisposal(surface.makeImageSnapshot(), snapshot =>
    snapshot.encodeToBase64(IMAGE_FORMAT_JPEG, quality),
  );
  // The native binding returns null on failure, contrary to its type.
  if (!base64Content) {
    throw new Error('JPEG encoding failed');
  }
  return base64Content;
}
