import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findMileageRefusal, needsMileageConfirmation } from './mileage.rule';

const odometerValues = fc.integer({ min: 3_000, max: 900_000 });

test.for([
  [49_999, 'mileage_too_low'],
  [50_000, null],
  [52_000, null],
  [52_001, 'mileage_too_high'],
] as const)('%i km at 50,000 km gives %s', ([km, expected]) => {
  expect(findMileageRefusal({ km, currentKm: 50_000 })).toBe(expected);
});

test.for([
  [51_000, false],
  [51_001, true],
] as const)('%i km at 50,000 km needs confirmation: %s', ([km, expected]) => {
  expect(needsMileageConfirmation({ km, currentKm: 50_000 })).toBe(expected);
});

test('exactly the increases from 0 to 2,000 km are accepted', () => {
  fc.assert(
    fc.property(
      odometerValues,
      fc.integer({ min: -3_000, max: 3_000 }),
      (currentKm, increaseKm) => {
        const refusal = findMileageRefusal({
          km: currentKm + increaseKm,
          currentKm,
        });
        expect(refusal === null).toBe(increaseKm >= 0 && increaseKm <= 2_000);
      },
    ),
  );
});

test('an end mileage below the start is refused as such, whatever the current mileage', () => {
  fc.assert(
    fc.property(odometerValues, odometerValues, (startKm, currentKm) => {
      expect(findMileageRefusal({ km: startKm - 1, currentKm, startKm })).toBe(
        'mileage_below_start',
      );
    }),
  );
});

test('an end mileage may equal the start', () => {
  expect(
    findMileageRefusal({ km: 50_100, currentKm: 50_000, startKm: 50_100 }),
  ).toBeNull();
});
