import { DEFAULT_BLUR_THRESHOLD } from '@vanround/contract';
import sharp from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createNodeImaging } from '../../../../dev/node-imaging';
import { overwriteJpegSize } from '../../../../test/photo/jpeg-editing';
import {
  createSceneJpeg,
  renderSolidColor,
  type SyntheticPhotoOptions,
} from '../../../../test/photo/synthetic-photo';
import { assessPhoto } from './quality-gate.service';

const DIM_AND_NOISY = { exposure: 0.4, noiseAmplitude: 12 };

const { skia } = await createNodeImaging();
const sharpJpeg = await createSceneJpeg();

function assessBytes(bytes: Buffer, blurThreshold = DEFAULT_BLUR_THRESHOLD) {
  return assessPhoto(skia, bytes.toString('base64'), blurThreshold);
}

async function assessScene(options: SyntheticPhotoOptions) {
  return assessBytes(await createSceneJpeg(options));
}

afterEach(() => vi.restoreAllMocks());

describe('size', () => {
  it.each([
    [1920, 1079],
    [1079, 1920],
    [1, 1],
  ])('refuses %ix%i before checking darkness', async (width, height) => {
    const jpeg = await renderSolidColor('black', width, height)
      .jpeg()
      .toBuffer();
    expect(assessBytes(jpeg).verdict).toBe('small');
  });

  it('passes a short side of exactly 1080', async () => {
    expect((await assessScene({ shortSide: 1080 })).verdict).toBe('pass');
  });
});

describe('darkness', () => {
  /** Mipmaps round the mean of these lossless pixels down. */
  async function assessRepeatedLevels(levels: number[]) {
    const raw = { width: 1440, height: 1080, channels: 1 } as const;
    const pixels = Buffer.alloc(raw.width * raw.height, Buffer.from(levels));
    return assessBytes(await sharp(pixels, { raw }).png().toBuffer(), 0);
  }

  it('passes a mean luminance of exactly 40', async () => {
    expect(await assessRepeatedLevels([39, 40, 40, 41])).toMatchObject({
      verdict: 'pass',
      luminance: 40,
    });
  });

  it('refuses a mean luminance just below 40', async () => {
    expect(await assessRepeatedLevels([39, 40, 40, 40])).toMatchObject({
      verdict: 'dark',
      luminance: 39.75,
    });
  });

  it('is checked before blur', async () => {
    expect(
      (await assessScene({ exposure: 0.15, defocusSigma: 5 })).verdict,
    ).toBe('dark');
  });

  it('reports a black photo as dark, not as unreadable', async () => {
    expect((await assessScene({ exposure: 0 })).verdict).toBe('dark');
  });
});

describe('blur', () => {
  it.each<[string, SyntheticPhotoOptions]>([
    ['a slightly soft photo', { defocusSigma: 0.75 }],
    ['a dim, noisy photo', DIM_AND_NOISY],
    ['sharp outlines without any texture', { scene: 'plainWindow' }],
    ['a white panel with faint seams', { scene: 'whitePanel' }],
  ])('passes %s', async (_name, options) => {
    expect((await assessScene(options)).verdict).toBe('pass');
  });

  it('refuses defocus', async () => {
    expect((await assessScene({ defocusSigma: 4 })).verdict).toBe('blurry');
  });

  it('does not mistake sensor noise for detail', async () => {
    expect(
      (await assessScene({ defocusSigma: 4, ...DIM_AND_NOISY })).verdict,
    ).toBe('blurry');
  });

  it.each([0, 22, 45, 90, 135])(
    'refuses shake at %i degrees',
    async angleDegrees => {
      expect(
        (await assessScene({ shake: { lengthPx: 24, angleDegrees } })).verdict,
      ).toBe('blurry');
    },
  );

  it("applies the fleet's threshold", () => {
    expect(assessBytes(sharpJpeg, 0.9).verdict).toBe('blurry');
  });

  it('scores the same relative blur alike at every camera resolution', async () => {
    const scores: number[] = [];
    for (const shortSide of [1080, 1440, 1536, 1728]) {
      const { sharpness } = await assessScene({
        shortSide,
        defocusSigma: shortSide / 800,
      });
      scores.push(sharpness!);
    }
    expect(Math.max(...scores) / Math.min(...scores)).toBeLessThan(1.1);
  });
});

describe('unreadable files', () => {
  it.each([
    ['an empty file', Buffer.alloc(0)],
    ['a text file', Buffer.from('<html>Sign in to the Wi-Fi</html>')],
    ['a truncated JPEG', sharpJpeg.subarray(0, -100)],
  ])('refuses %s', (_name, bytes) => {
    expect(assessBytes(bytes)).toEqual({
      verdict: 'unreadable',
      luminance: null,
      sharpness: null,
    });
  });

  it.each([
    [16_000, 16_000],
    [50_000, 1080],
  ])('refuses %ix%i without decoding', (width, height) => {
    const decode = vi.spyOn(skia.Image, 'MakeImageFromEncoded');
    expect(
      assessBytes(overwriteJpegSize(sharpJpeg, width, height)).verdict,
    ).toBe('unreadable');
    expect(decode).not.toHaveBeenCalled();
  });

  it('refuses a file that the decoder rejects', () => {
    vi.spyOn(skia.Image, 'MakeImageFromEncoded').mockReturnValue(null);
    expect(assessBytes(sharpJpeg).verdict).toBe('unreadable');
  });

  it('refuses an image that draws no pixels', async () => {
    const png = await renderSolidColor('transparent').png().toBuffer();
    expect(assessBytes(png).verdict).toBe('unreadable');
  });
});
