import type { LumaPlane } from './luma.util';

/** In px². [1 2 1] / 4 has a variance of 0.5. */
const SMOOTHING_VARIANCE = 0.56;
/** The share of the downscaling blur to deduct, so that all camera resolutions score alike. */
const DOWNSCALE_COMPENSATION = 0.5;

const TILES_PER_SHORT_SIDE = 8;
const BEST_TILE_COUNT = 4;
const MEDIUM_STEP = 2;
const COARSE_STEP = 4;
/** The coarse step plus the smoothing kernel's radius. */
const MARGIN = COARSE_STEP + 1;
/** Keeps the ratio of a tile without contrast near zero. In squared luma levels. */
const MIN_CONTRAST_FLOOR = 10;
const CONTRAST_FLOOR_PER_NOISE = 15;
/** The edge ratio is more sensitive to noise, so it counts only for high-contrast tiles. */
const EDGE_CONTRAST_FLOOR = 100;
/** Converts the edge ratio to the scale of the detail ratio. */
const EDGE_WEIGHT = 0.32;
/** A diagonal step is longer than an axial one, so the same blur yields a higher ratio. */
const DIAGONAL_DETAIL_WEIGHT = 0.75;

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

/** Mean squared second differences, at steps of 1, `MEDIUM_STEP` and `COARSE_STEP` px. */
interface TileEnergy {
  fine: number;
  medium: number;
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
  const mediumStride = MEDIUM_STEP * stride;
  const coarseStride = COARSE_STEP * stride;
  let fineSum = 0;
  let mediumSum = 0;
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
      const medium =
        values[index - mediumStride]! + values[index + mediumStride]! - center;
      const coarse =
        values[index - coarseStride]! + values[index + coarseStride]! - center;
      fineSum += fine * fine;
      mediumSum += medium * medium;
      coarseSum += coarse * coarse;
      sampleCount++;
    }
  }
  return {
    fine: fineSum / sampleCount,
    medium: mediumSum / sampleCount,
    coarse: coarseSum / sampleCount,
  };
}

function estimateNoiseEnergy(energies: TileEnergy[]): number {
  const ascending = energies.map(({ fine }) => fine).sort((a, b) => a - b);
  const quantile = ascending[Math.floor(ascending.length * NOISE_QUANTILE)]!;
  return Math.min(NOISE_MULTIPLIER * quantile, MAX_NOISE_ENERGY);
}

/**
 * Blur removes fine energy first, while contrast scales all energies alike. The detail ratio
 * responds to texture and thin lines. The edge ratio responds to the outlines of plain areas, such
 * as a window in a white panel, whose detail ratio is low even in perfect focus.
 */
function scoreTile(
  { fine, medium, coarse }: TileEnergy,
  noiseEnergy: number,
  detailWeight: number,
): number {
  const signal = Math.max(0, fine - noiseEnergy);
  const contrastFloor =
    MIN_CONTRAST_FLOOR + CONTRAST_FLOOR_PER_NOISE * noiseEnergy;
  const detailRatio = signal / (coarse + contrastFloor);
  const edgeRatio = signal / (medium + EDGE_CONTRAST_FLOOR);
  return Math.max(detailWeight * detailRatio, EDGE_WEIGHT * edgeRatio);
}

/** Only the best tiles count, so plain bodywork or a defocused background costs nothing. */
function scoreDirection(energies: TileEnergy[], detailWeight: number): number {
  const noiseEnergy = estimateNoiseEnergy(energies);
  const bestScores = energies
    .map(energy => scoreTile(energy, noiseEnergy, detailWeight))
    .sort((a, b) => b - a)
    .slice(0, BEST_TILE_COUNT);
  return bestScores.reduce((sum, ratio) => sum + ratio) / BEST_TILE_COUNT;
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
  const scoreStride = (stride: number, detailWeight = 1) =>
    scoreDirection(
      tiles.map(tile => measureTileEnergy(smoothed, tile, stride)),
      detailWeight,
    );
  return Math.min(
    scoreStride(1),
    scoreStride(width),
    scoreStride(width - 1, DIAGONAL_DETAIL_WEIGHT),
    scoreStride(width + 1, DIAGONAL_DETAIL_WEIGHT),
  );
}
