import { DEFAULT_BLUR_THRESHOLD } from '@vanround/contract';
import { describe, expect, it } from 'vitest';
import { calculateSharpness } from './sharpness.util';

const SIDE = 384;

function scorePattern(getLuma: (x: number, y: number) => number) {
  const values = Float32Array.from({ length: SIDE * SIDE }, (_, index) =>
    getLuma(index % SIDE, Math.floor(index / SIDE)),
  );
  return calculateSharpness({ values, width: SIDE, height: SIDE }, 0);
}

function scoreDisk({ radius = 100, contrast = 200, edgeWidth = 1 } = {}) {
  return scorePattern((x, y) => {
    const depth = radius - Math.hypot(x - SIDE / 2, y - SIDE / 2);
    return contrast / (1 + Math.exp((-4 * depth) / edgeWidth));
  });
}

describe('calculateSharpness', () => {
  it('is zero for a uniform image', () => {
    expect(scorePattern(() => 128)).toBe(0);
  });

  it('decreases as edges widen', () => {
    expect(scoreDisk({ edgeWidth: 6 })).toBeLessThan(scoreDisk() / 2);
  });

  it('changes little at a quarter of the contrast', () => {
    expect(scoreDisk({ contrast: 50 }) / scoreDisk()).toBeGreaterThan(0.9);
  });

  it('exceeds the threshold for a small subject on a plain background', () => {
    expect(scoreDisk({ radius: 20 })).toBeGreaterThan(DEFAULT_BLUR_THRESHOLD);
  });

  it.each([
    ['vertical', 1, 0],
    ['horizontal', 0, 1],
    ['rising', 1, 1],
    ['falling', 1, -1],
  ])('is zero when all edges are %s streaks', (_name, xFactor, yFactor) => {
    const score = scorePattern((x, y) =>
      Math.sin((xFactor * x + yFactor * y) / 3) > 0 ? 200 : 0,
    );
    expect(score).toBeCloseTo(0, 5);
  });
});
