import type { LumaPlane } from './luma.util';

/** In px². [1 2 1] / 4 has a variance of 0.5. */
const SMOOTHING_VARIANCE = 0.56;
/** The share of the downscaling blur to deduct, so that all camera resolutions score alike. */
const DOWNSCALE_COMPENSATION = 0.5;

const TILES_PER_SHORT_SIDE = 8;
const BEST_TILE_COUNT = 4;
const COARSE_STEP = 4;
/** The coarse step plus the smoothing kernel's radius. */
const MARGIN = COARSE_STEP + 1;
/** Keeps the ratio of a tile without contrast near zero. In squared luma levels. */
const MIN_CONTRAST_FLOOR = 10;
const CONTRAST_FLOOR_PER_NOISE = 15;
/** A diagonal step is longer than an axial one, so the same blur yields a higher ratio. */
const DIAGONAL_WEIGHT = 0.75;

/** Noise is estimated from the flattest tiles, and capped for photos that have none. */
const NOISE_QUANTILE = 0.1;
const NOISE_MULTIPLIER = 2;
const MAX_NOISE_ENERGY = 1;

/** Every fifth pixel, shifted by two per row, samples all rows, columns and diagonals equally. */
const SAMPLE_INTERVAL = 5;
const SAMPLE_SHIFT_PER_ROW = 2;

interface Tile {
  left: number;
  top: number;
  size: number;
}

/** Mean squared second differences, at a step of 1 px and of `COARSE_STEP` px. */
interface TileEnergy {
  fine: number;
  coarse: number;
}

/** Convolves with a three-tap kernel. `stride` is the index distance between adjacent pixels. */
function smoothValues(
  values: Float32Array,
  stride: number,
  variance: number,
): Float32Array {
  const sideWeight = variance / 2;
  const centerWeight = 1 - variance;
  const smoothed = new Float32Array(values.length);
  const endIndex = values.length - stride;
  for (let index = stride; index < endIndex; index++) {
    smoothed[index] =
      centerWeight * values[index]! +
      sideWeight * (values[index - stride]! + values[index + stride]!);
  }
  return smoothed;
}

/** Returns a centred grid of square tiles that keeps `MARGIN` from the border. */
function createTiles({ width, height }: LumaPlane): Tile[] {
  const size = Math.floor(
    (Math.min(width, height) - 2 * MARGIN) / TILES_PER_SHORT_SIDE,
  );
  const listOffsets = (length: number) => {
    const tileCount = Math.floor((length - 2 * MARGIN) / size);
    const start = Math.floor((length - tileCount * size) / 2);
    return Array.from(
      { length: tileCount },
      (_, index) => start + index * size,
    );
  };
  return listOffsets(height).flatMap(top =>
    listOffsets(width).map(left => ({ left, top, size })),
  );
}

function measureTileEnergy(
  { values, width }: LumaPlane,
  { left, top, size }: Tile,
  stride: number,
): TileEnergy {
  const coarseStride = COARSE_STEP * stride;
  let fineSum = 0;
  let coarseSum = 0;
  let sampleCount = 0;
  for (let row = top; row < top + size; row++) {
    const rowStart = row * width + left;
    const rowEnd = rowStart + size;
    const shift = (row * SAMPLE_SHIFT_PER_ROW) % SAMPLE_INTERVAL;
    for (
      let index = rowStart + shift;
      index < rowEnd;
      index += SAMPLE_INTERVAL
    ) {
      const center = 2 * values[index]!;
      const fine = values[index - stride]! + values[index + stride]! - center;
      const coarse =
        values[index - coarseStride]! + values[index + coarseStride]! - center;
      fineSum += fine * fine;
      coarseSum += coarse * coarse;
      sampleCount++;
    }
  }
  return { fine: fineSum / sampleCount, coarse: coarseSum / sampleCount };
}

function estimateNoiseEnergy(energies: TileEnergy[]): number {
  const ascending = energies.map(({ fine }) => fine).sort((a, b) => a - b);
  const quantile = ascending[Math.floor(ascending.length * NOISE_QUANTILE)]!;
  return Math.min(NOISE_MULTIPLIER * quantile, MAX_NOISE_ENERGY);
}

/**
 * Blur removes fine energy before coarse energy, while contrast scales both alike. Only the best
 * tiles count, so plain bodywork or a defocused background does not lower the score.
 */
function scoreDirection(energies: TileEnergy[]): number {
  const noiseEnergy = estimateNoiseEnergy(energies);
  const contrastFloor =
    MIN_CONTRAST_FLOOR + CONTRAST_FLOOR_PER_NOISE * noiseEnergy;
  const bestRatios = energies
    .map(
      ({ fine, coarse }) =>
        Math.max(0, fine - noiseEnergy) / (coarse + contrastFloor),
    )
    .sort((a, b) => b - a)
    .slice(0, BEST_TILE_COUNT);
  return bestRatios.reduce((sum, ratio) => sum + ratio) / BEST_TILE_COUNT;
}

/**
 * Laplacian variance of a thumbnail, per tile and per direction. The weakest direction is the
 * score, because camera shake leaves the edges that are parallel to it sharp.
 * docs/photo-quality.md describes how the constants were calibrated.
 */
export function calculateSharpness(
  thumbnail: LumaPlane,
  downscaleVariance: number,
): number {
  const { values, width } = thumbnail;
  const variance =
    SMOOTHING_VARIANCE - DOWNSCALE_COMPENSATION * downscaleVariance;
  const smoothed = {
    ...thumbnail,
    values: smoothValues(smoothValues(values, 1, variance), width, variance),
  };
  const tiles = createTiles(thumbnail);
  const scoreStride = (stride: number) =>
    scoreDirection(
      tiles.map(tile => measureTileEnergy(smoothed, tile, stride)),
    );
  return Math.min(
    scoreStride(1),
    scoreStride(width),
    DIAGONAL_WEIGHT * scoreStride(width - 1),
    DIAGONAL_WEIGHT * scoreStride(width + 1),
  );
}
