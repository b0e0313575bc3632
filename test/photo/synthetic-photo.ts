import sharp, { type Sharp } from 'sharp';

export interface SyntheticPhotoOptions {
  scene?: keyof typeof SCENES;
  /** The photo is 4:3 landscape. */
  shortSide?: number;
  /** Gaussian sigma, in px. */
  defocusSigma?: number;
  shake?: { lengthPx: number; angleDegrees: number };
  /** Multiplies every channel. */
  exposure?: number;
  /** Half the range of uniform noise, in levels. */
  noiseAmplitude?: number;
}

const SCENES = {
  van: `
    <rect width="400" height="300" fill="#9db4c8"/>
    <rect y="215" width="400" height="85" fill="#55585c"/>
    <path d="M40 80H270L325 140L365 155V220H40Z" fill="#f2f2f0"/>
    <path d="M240 95H265L305 140H240Z" fill="#26323c"/>
    <path d="M230 85V215M140 85V215M45 175H360M205 150H222" stroke="#777"/>
    <g fill="#aaa" stroke="#181818" stroke-width="12">
      <circle cx="100" cy="222" r="19"/><circle cx="305" cy="222" r="19"/>
    </g>`,
  plainWindow: `
    <rect width="400" height="300" fill="#ececea"/>
    <rect x="80" y="40" width="220" height="110" rx="12" fill="#26323c" transform="rotate(4)"/>`,
  whitePanel: `
    <rect width="400" height="300" fill="#ececea"/>
    <g fill="none" stroke="#c4c4c2" stroke-width="0.8">
      <path d="M260 0V220Q260 250 230 250H0"/><rect x="190" y="120" width="50" height="14" rx="7"/>
    </g>`,
};

function createShakeKernel({
  lengthPx,
  angleDegrees,
}: NonNullable<SyntheticPhotoOptions['shake']>) {
  const radius = Math.ceil(lengthPx / 2);
  const size = 2 * radius + 1;
  const angle = (angleDegrees * Math.PI) / 180;
  const kernel = new Array<number>(size * size).fill(0);
  for (let distance = -radius; distance <= radius; distance += 0.25) {
    const column = radius + Math.round(distance * Math.cos(angle));
    const row = radius + Math.round(distance * Math.sin(angle));
    kernel[row * size + column]! += 1;
  }
  return { width: size, height: size, kernel };
}

/** Uses a Park-Miller generator with a fixed seed, so that every run sees the same image. */
function addNoise(rgb: Uint8Array, amplitude: number): Uint8ClampedArray {
  const modulus = 2 ** 31 - 1;
  const noisy = new Uint8ClampedArray(rgb);
  let state = 1;
  for (let offset = 0; offset < noisy.length; offset++) {
    state = offset % 3 === 0 ? (state * 48_271) % modulus : state;
    noisy[offset]! += amplitude * ((2 * state) / modulus - 1);
  }
  return noisy;
}

/** Returns a pipeline, so that the caller can choose the encoding. */
async function renderScene({
  scene = 'van',
  shortSide = 1080,
  defocusSigma,
  shake,
  exposure = 1,
  noiseAmplitude = 0,
}: SyntheticPhotoOptions = {}): Promise<Sharp> {
  const raw = {
    width: Math.round((shortSide * 4) / 3),
    height: shortSide,
    channels: 3,
  } as const;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${raw.width}" height="${raw.height}" viewBox="0 0 400 300" preserveAspectRatio="none">${SCENES[scene]}</svg>`;
  const pipeline = sharp(Buffer.from(svg)).flatten().linear(exposure, 0);
  if (defocusSigma) {
    pipeline.blur({
      sigma: defocusSigma,
      precision: 'float',
      minAmplitude: 0.01,
    });
  }
  if (shake) {
    pipeline.convolve(createShakeKernel(shake));
  }
  return sharp(addNoise(await pipeline.raw().toBuffer(), noiseAmplitude), {
    raw,
  });
}

export async function createSceneJpeg(
  options?: SyntheticPhotoOptions,
): Promise<Buffer> {
  return (await renderScene(options)).jpeg({ quality: 90 }).toBuffer();
}

export function renderSolidColor(
  background: string,
  width = 1440,
  height = 1080,
): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}
