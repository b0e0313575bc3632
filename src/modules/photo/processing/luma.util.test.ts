import { expect, it } from 'vitest';
import { calculateMeanLuma, createLumaPlane } from './luma.util';

const PRIMARY_COLORS = Uint8Array.from(
  [
    [255, 0, 0, 255],
    [0, 255, 0, 255],
    [0, 0, 255, 255],
  ].flat(),
);

it('createLumaPlane applies the BT.601 weights', () => {
  const { values } = createLumaPlane(PRIMARY_COLORS, { width: 3, height: 1 });
  expect([...values].map(Math.round)).toEqual([76, 150, 29]);
});

it('calculateMeanLuma averages all pixels', () => {
  expect(calculateMeanLuma(PRIMARY_COLORS)).toBe(85);
});
