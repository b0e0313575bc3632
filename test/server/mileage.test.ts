import { describe, expect } from 'vitest';
import {
  buildMileage,
  createTimestamp,
  requireSuccess,
  type SignedInDriver,
  type TestFleet,
} from '.';
import { checkIn, checkOut, getBootstrap } from './helpers/driver-actions';
import { expectProblem, test } from './helpers/vitest-fixtures';

function submitMileage(
  driver: SignedInDriver,
  vehicle: { id: string },
  km: number,
  offsetHours = 0,
) {
  return driver.api.post(
    '/mileage',
    buildMileage(vehicle.id, km, createTimestamp(offsetHours)),
  );
}

async function getMileage(fleet: TestFleet, vehicle: { id: string }) {
  return (await fleet.getRecord('vehicles', vehicle.id)).mileageKm;
}

async function listReadings(fleet: TestFleet, vehicle: { id: string }) {
  return (
    await requireSuccess(
      fleet.api.get(`/dispatch/vehicles/${vehicle.id}/mileage`),
    )
  ).items;
}

function voidReading(fleet: TestFleet, reading: { id: string }) {
  return requireSuccess(fleet.api.post(`/dispatch/mileage/${reading.id}/void`));
}

test.for([50_000, 50_120, 52_000])(
  '%i km is accepted at 50,000 km',
  async (km, { fleet, driver, vehicle }) => {
    expect((await submitMileage(driver, vehicle, km)).body).toMatchObject({
      km,
      source: 'manual',
    });
    expect(await getMileage(fleet, vehicle)).toBe(km);
  },
);

test.for([
  { km: 49_999, code: 'mileage_too_low' },
  { km: 52_001, code: 'mileage_too_high' },
])(
  '$km km is refused with the vehicle, and kept for dispatch',
  async ({ km, code }, { fleet, driver, vehicle }) => {
    const response = await submitMileage(driver, vehicle, km);
    expectProblem(response, 422, code);
    expect(response.body.record).toEqual({
      ...vehicle,
      inUseByAnotherDriver: false,
    });
    expect(await listReadings(fleet, vehicle)).toMatchObject([
      { km, refusal: code },
    ]);
    expect((await getBootstrap(driver)).mileageReadings).toEqual([]);
  },
);

test('a repeat succeeds after the mileage has moved on', async ({
  fleet,
  driver,
  vehicle,
}) => {
  const request = buildMileage(vehicle.id, 50_100, createTimestamp(5));
  await requireSuccess(driver.api.post('/mileage', request));
  await requireSuccess(submitMileage(driver, vehicle, 50_200));
  expect((await driver.api.post('/mileage', request)).status).toBe(201);
  expect(await fleet.listEventTypes(request.id)).toEqual(['mileage.recorded']);
  expect(await getMileage(fleet, vehicle)).toBe(50_200);
});

test('an older reading joins the history and leaves the mileage alone', async ({
  fleet,
  driver,
  otherDriver,
  vehicle,
}) => {
  await requireSuccess(submitMileage(otherDriver, vehicle, 50_300));
  await requireSuccess(submitMileage(driver, vehicle, 50_100, -24));
  expect(await getMileage(fleet, vehicle)).toBe(50_300);
  expect((await getBootstrap(driver)).mileageReadings).toMatchObject([
    { km: 50_300, driverId: null },
    { km: 50_100, driverId: driver.id },
  ]);
});

test('a reading is taken after the vehicle was unassigned', async ({
  fleet,
  driver,
  vehicle,
}) => {
  await fleet.assignVehicles(driver.id, []);
  expect((await submitMileage(driver, vehicle, 50_100)).status).toBe(201);
});

test('a refused start mileage affects neither the shift nor its end mileage', async ({
  fleet,
  driver,
  vehicle,
}) => {
  const shift = await checkIn(driver, vehicle, { startMileageKm: 500_100 });
  expect(shift.reviewReason).toBeNull();
  await checkOut(driver, shift, { endMileageKm: 50_200 });
  expect(await getMileage(fleet, vehicle)).toBe(50_200);
});

test('an end mileage below the start closes the shift without counting', async ({
  fleet,
  driver,
  vehicle,
}) => {
  const shift = await checkIn(driver, vehicle, { startMileageKm: 50_100 });
  expect((await checkOut(driver, shift, { endMileageKm: 50_050 })).state).toBe(
    'closed',
  );
  expect((await listReadings(fleet, vehicle))[0].refusal).toBe(
    'mileage_below_start',
  );
  expect(await getMileage(fleet, vehicle)).toBe(50_100);
});

describe('dispatch', () => {
  test('voids a typo, after which the true mileage is accepted', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    await voidReading(
      fleet,
      await requireSuccess(submitMileage(driver, vehicle, 50_920)),
    );
    await requireSuccess(submitMileage(driver, vehicle, 50_250));
    expect(await getMileage(fleet, vehicle)).toBe(50_250);
  });

  test('returns the vehicle to the previous reading by voiding', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    await requireSuccess(submitMileage(driver, vehicle, 50_100));
    await voidReading(
      fleet,
      await requireSuccess(submitMileage(driver, vehicle, 50_920)),
    );
    expect(await getMileage(fleet, vehicle)).toBe(50_100);
  });

  test('removes a voided start mileage from its shift', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    await checkIn(driver, vehicle, { startMileageKm: 50_920 });
    await voidReading(fleet, (await listReadings(fleet, vehicle))[0]);
    expect((await getBootstrap(driver)).openShift.startMileageKm).toBeNull();
  });

  test('sets a lower mileage, which an older reading does not undo', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    await requireSuccess(
      fleet.api.patch(`/dispatch/vehicles/${vehicle.id}`, {
        mileageKm: 49_000,
      }),
    );
    await requireSuccess(submitMileage(driver, vehicle, 50_100, -1));
    expect(await getMileage(fleet, vehicle)).toBe(49_000);
  });
});
