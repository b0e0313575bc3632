import { expect, it, vi } from 'vitest';
import { calculateDownscaleVariance, withDisposal } from './raster.util';

it('withDisposal disposes the resource when the callback throws', () => {
  const resource = { dispose: vi.fn() };
  const throwError = () => {
    throw new Error('callback failed');
  };
  expect(() => withDisposal(resource, throwError)).toThrow('callback failed');
  expect(resource.dispose).toHaveBeenCalledOnce();
});

it.each([
  [400, 1 / 12],
  [500, 0.16],
  [1000, 0.16],
])(
  'calculateDownscaleVariance from %i px to 100 px is %f',
  (side, expected) => {
    const variance = calculateDownscaleVariance(
      { width: side, height: side },
      { width: 100, height: 100 },
    );
    expect(variance).toBeCloseTo(expected, 5);
  },
);
