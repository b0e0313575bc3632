import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { DAY_MS, HOUR_MS } from '.';
import { checkIn, checkOut } from './helpers/driver-actions';
import { repeatConcurrently, test } from './helpers/vitest-fixtures';

describe('concurrent check-ins', () => {
  test('give one vehicle to exactly one driver', async ({ fleet, vehicle }) => {
    const drivers = await repeatConcurrently(6, () =>
      fleet.createSignedInDriver({ vehicleIds: [vehicle.id] }),
    );
    await Promise.all(drivers.map(driver => checkIn(driver, vehicle)));
    expect(await fleet.listFlaggedShiftIds()).toHaveLength(5);
  });

  test('give one driver exactly one vehicle', async ({ fleet, driver }) => {
    const vehicles = await repeatConcurrently(6, () => fleet.createVehicle());
    await fleet.assignVehicles(
      driver.id,
      vehicles.map(vehicle => vehicle.id),
    );
    await Promise.all(vehicles.map(vehicle => checkIn(driver, vehicle)));
    expect(await fleet.listFlaggedShiftIds()).toHaveLength(5);
  });

  test('end up flagged only if they overlap, in any order of arrival', async ({
    fleet,
  }) => {
    const drivers = await repeatConcurrently(3, () =>
      fleet.createSignedInDriver(),
    );
    const intervalArbitrary = fc
      .tuple(fc.nat(12), fc.integer({ min: 1, max: 6 }))
      .map(([start, duration]) => ({ start, end: start + duration }));
    let dayStart = Date.parse('2020-01-01T00:00:00Z');
    const toTimestamp = (hour: number) =>
      new Date(dayStart + hour * HOUR_MS).toISOString();

    const property = fc.asyncProperty(
      fc.array(intervalArbitrary, { minLength: 3, maxLength: 3 }),
      async intervals => {
        dayStart += DAY_MS;
        const vehicle = await fleet.createVehicle();
        const shifts = await Promise.all(
          intervals.map(async (interval, index) => {
            const driver = drivers[index]!;
            await fleet.assignVehicles(driver.id, [vehicle.id]);
            const shift = await checkIn(driver, vehicle, {
              startedAt: toTimestamp(interval.start),
            });
            await checkOut(driver, shift, {
              endedAt: toTimestamp(interval.end),
            });
            return { ...interval, id: shift.id };
          }),
        );

        const flaggedIds = await fleet.listFlaggedShiftIds();
        const accepted = shifts.filter(({ id }) => !flaggedIds.includes(id));
        for (const shift of shifts) {
          const overlapsAccepted = accepted.some(
            other =>
              other !== shift &&
              other.start < shift.end &&
              shift.start < other.end,
          );
          expect(flaggedIds.includes(shift.id)).toBe(overlapsAccepted);
        }
      },
    );
    await fc.assert(property, { numRuns: 20, endOnFailure: true });
  });
});
