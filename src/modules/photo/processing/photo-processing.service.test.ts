import { DEFAULT_BLUR_THRESHOLD } from '@vanround/contract';
import sharp, { type Sharp } from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createNodeImaging } from '../../../../dev/node-imaging';
import { createSceneJpeg } from '../../../../test/photo/synthetic-photo';
import {
  processPhoto,
  type ProcessPhotoOptions,
} from './photo-processing.service';
import { assessPhoto } from './quality-gate.service';

const imaging = await createNodeImaging();
const sharpJpeg = await createSceneJpeg();

function processBytes(bytes: Buffer, options?: Partial<ProcessPhotoOptions>) {
  return processPhoto(imaging, {
    base64Content: bytes.toString('base64'),
    blurThreshold: DEFAULT_BLUR_THRESHOLD,
    stamp: { takenAt: '2027-01-08T05:30:12+01:00', plate: 'B-VR 1234' },
    ...options,
  });
}

async function renderStoredImage(bytes: Buffer) {
  const { stampedImage } = await processBytes(bytes);
  return sharp(Buffer.from(stampedImage!.base64Content, 'base64'));
}

function createOrientedJpeg(orientation: number) {
  return sharp(sharpJpeg).withMetadata({ orientation }).toBuffer();
}

/** Compares coarse previews of the upper three quarters, which the stamp never covers. */
async function calculateMaxDifference(images: [Sharp, Sharp]) {
  const [first, second] = await Promise.all(
    images.map(image =>
      image.resize(16, 16, { fit: 'fill' }).grayscale().raw().toBuffer(),
    ),
  );
  return Math.max(
    ...first!
      .subarray(0, 16 * 12)
      .map((level, index) => Math.abs(level - second![index]!)),
  );
}

afterEach(() => vi.restoreAllMocks());

describe('processPhoto', () => {
  it.each([
    [3000, { width: 1920, height: 1440 }],
    [1080, { width: 1440, height: 1080 }],
  ])('stores a short side of %i as a JPEG of %j', async (shortSide, size) => {
    const { stampedImage } = await processBytes(
      await createSceneJpeg({ shortSide }),
    );
    const metadata = await sharp(
      Buffer.from(stampedImage!.base64Content, 'base64'),
    ).metadata();
    expect(stampedImage).toMatchObject(size);
    expect(metadata).toMatchObject({ format: 'jpeg', ...size });
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'stores EXIF orientation %i upright',
    async orientation => {
      const jpeg = await createOrientedJpeg(orientation);
      const stored = await renderStoredImage(jpeg);
      expect(await stored.metadata()).toMatchObject(
        (await sharp(jpeg).metadata()).autoOrient,
      );
      expect(
        await calculateMaxDifference([stored, sharp(jpeg).autoOrient()]),
      ).toBeLessThan(10);
    },
  );

  it('stores no EXIF', async () => {
    const stored = await renderStoredImage(await createOrientedJpeg(6));
    expect((await stored.metadata()).exif).toBeUndefined();
  });

  it('stamps the bottom left corner', async () => {
    const stored = await renderStoredImage(sharpJpeg);
    const corner = await stored
      .extract({ left: 0, top: 1030, width: 200, height: 50 })
      .grayscale()
      .raw()
      .toBuffer();
    expect(Math.max(...corner) - Math.min(...corner)).toBeGreaterThan(240);
  });

  it('scores the photo without its stamp', async () => {
    const jpeg = await createSceneJpeg({ defocusSigma: 5 });
    const { sharpness } = await processBytes(jpeg, { keepLowQuality: true });
    expect(sharpness).toBe(
      assessPhoto(imaging.skia, jpeg.toString('base64'), 0).sharpness,
    );
  });

  it('never renders a small photo', async () => {
    const jpeg = await createSceneJpeg({ shortSide: 600 });
    expect(await processBytes(jpeg, { keepLowQuality: true })).toMatchObject({
      verdict: 'small',
      stampedImage: null,
    });
  });

  it('decodes the file once', async () => {
    const decode = vi.spyOn(imaging.skia.Image, 'MakeImageFromEncoded');
    await processBytes(sharpJpeg);
    expect(decode).toHaveBeenCalledOnce();
  });

  it('disposes the image, surfaces, font and paint', async () => {
    const factories = [
      vi.spyOn(imaging.skia.Image, 'MakeImageFromEncoded'),
      vi.spyOn(imaging.skia.Surface, 'Make'),
      vi.spyOn(imaging.skia, 'Font'),
      vi.spyOn(imaging.skia, 'Paint'),
    ];
    await processBytes(sharpJpeg);
    const deletionStates = factories.flatMap(({ mock }) =>
      mock.results.map(({ value }) => value.ref.isDeleted()),
    );
    expect(new Set(deletionStates)).toEqual(new Set([true]));
  });
});

describe.each([
  ['dark', await createSceneJpeg({ exposure: 0.1 })],
  ['blurry', await createSceneJpeg({ defocusSigma: 5 })],
])('processPhoto of a %s photo', (verdict, jpeg) => {
  it('renders nothing by default', async () => {
    expect(await processBytes(jpeg)).toMatchObject({
      verdict,
      stampedImage: null,
    });
  });

  it('renders it under the same verdict with keepLowQuality', async () => {
    expect(await processBytes(jpeg, { keepLowQuality: true })).toMatchObject({
      verdict,
      stampedImage: { height: 1080 },
    });
  });
});
