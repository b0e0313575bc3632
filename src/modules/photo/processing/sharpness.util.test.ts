import { describe, expect, it } from 'vitest';
import { calculateSharpness } from './sharpness.util';

const SIDE = 384;
const BOX_FILTER_VARIANCE = 1 / 12;

function scorePattern(getLuma: (x: number, y: number) => number) {
  const values = Float32Array.from({ length: SIDE * SIDE }, (_, index) =>
    getLuma(index % SIDE, Math.floor(index / SIDE)),
  );
  return calculateSharpness(
    { values, width: SIDE, height: SIDE },
    BOX_FILTER_VARIANCE,
  );
}

function scoreDisk({ radius = 100, contrast = 200, edgeWidth = 1 } = {}) {
  return scorePattern((x, y) => {
    const depth = radius - Math.hypot(x - SIDE / 2, y - SIDE / 2);
    return contrast * Math.min(1, Math.max(0, depth / edgeWidth));
  });
}

describe('calculateSharpness', () => {
  it('is zero for a uniform image', () => {
    expect(scorePattern(() => 128)).toBe(0);
  });

  it('decreases as edges widen', () => {
    expect(scoreDisk({ edgeWidth: 6 })).toBeLessThan(scoreDisk() / 2);
  });

  it('changes little at half the contrast', () => {
    expect(scoreDisk({ contrast: 100 }) / scoreDisk()).toBeGreaterThan(0.8);
  });

  it('changes little when the subject covers a tenth of the area', () => {
    expect(
      scoreDisk({ radius: 50 }) / scoreDisk({ radius: 160 }),
    ).toBeGreaterThan(0.8);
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
