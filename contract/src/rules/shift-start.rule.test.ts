import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findShiftRefusal } from './shift-start.rule';

const VALID_FACTS = {
  driverHasOpenShift: false,
  isVehicleAssigned: true,
  isVehicleOutOfService: false,
  isVehicleInUseByAnotherDriver: false,
};

test.for([
  [{}, null],
  [{ driverHasOpenShift: true }, 'shift_already_open'],
  [{ isVehicleAssigned: false }, 'vehicle_not_assigned'],
  [{ isVehicleOutOfService: true }, 'vehicle_out_of_service'],
  [{ isVehicleInUseByAnotherDriver: true }, 'vehicle_in_use'],
] as const)('%o gives %s', ([facts, expected]) => {
  expect(findShiftRefusal({ ...VALID_FACTS, ...facts })).toBe(expected);
});

// An offline phone ignores vehicle_in_use, so that reason must never mask another.
test('a vehicle in use does not hide another reason', () => {
  const otherFacts = fc.record({
    driverHasOpenShift: fc.boolean(),
    isVehicleAssigned: fc.boolean(),
    isVehicleOutOfService: fc.boolean(),
  });
  fc.assert(
    fc.property(otherFacts, facts => {
      const otherReason = findShiftRefusal({ ...VALID_FACTS, ...facts });
      expect(
        findShiftRefusal({ ...facts, isVehicleInUseByAnotherDriver: true }),
      ).toBe(otherReason ?? 'vehicle_in_use');
    }),
  );
});
