import type { LumaPlane } from './luma.util';

const TILE_SIZE = 47;
const MARGIN = 4;
const NOISE_FLOOR = 30;

function smoothAlong(values: Float32Array, stride: number): Float32Array {
  const smoothed = new Float32Array(values.length);
  for (let index = stride; index < values.length - stride; index++) {
    smoothed[index] =
      (values[index - stride]! + 2 * values[index]! + values[index + stride]!) /
      4;
  }
  return smoothed;
}

export function calculateSharpness({
  values,
  width,
  height,
}: LumaPlane): number {
  const smoothed = smoothAlong(smoothAlong(values, 1), width);
  const measureEnergy = (left: number, top: number, stride: number) => {
    let sum = 0;
    for (let y = top; y < top + TILE_SIZE; y++) {
      for (let x = left; x < left + TILE_SIZE; x++) {
        const index = y * width + x;
        sum +=
          (smoothed[index - stride]! -
            2 * smoothed[index]! +
            smoothed[index + stride]!) **
          2;
      }
    }
    return sum / TILE_SIZE ** 2;
  };
  const scoreDirection = (stride: number) => {
    const ratios: number[] = [];
    for (
      let top = MARGIN;
      top + TILE_SIZE + MARGIN <= height;
      top += TILE_SIZE
    ) {
      for (
        let left = MARGIN;
        left + TILE_SIZE + MARGIN <= width;
        left += TILE_SIZE
      ) {
        ratios.push(
          measureEnergy(left, top, stride) /
            (measureEnergy(left, top, 3 * stride) + NOISE_FLOOR),
        );
      }
    }
    const [best = 0, secondBest = 0] = ratios.sort((a, b) => b - a);
    return (best + secondBest) / 2;
  };
  return Math.min(...[1, width, width - 1, width + 1].map(scoreDirection));
}
