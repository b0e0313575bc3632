import { describe, expect } from 'vitest';
import {
  buildCheckIn,
  createTimestamp,
  uploadPhotos,
  type SignedInDriver,
  type TestFleet,
} from '.';
import { checkIn, checkOut, getBootstrap } from './helpers/driver-actions';
import {
  expectProblem,
  repeatConcurrently,
  test,
} from './helpers/vitest-fixtures';

const startAt = (offsetHours: number) => ({
  startedAt: createTimestamp(offsetHours),
});
const endAt = (offsetHours: number) => ({
  endedAt: createTimestamp(offsetHours),
});

describe('a refused shift is stored for review', () => {
  async function expectFlaggedCheckIn(
    fleet: TestFleet,
    driver: SignedInDriver,
    vehicleId: string,
    reviewReason: string,
  ) {
    const request = buildCheckIn(vehicleId);
    for (const response of await repeatConcurrently(2, () =>
      driver.api.post('/shifts', request),
    )) {
      expectProblem(response, 409, reviewReason);
      expect(response.body.record).toMatchObject({
        id: request.id,
        state: 'active',
        reviewReason,
      });
    }
    expect(await fleet.listFlaggedShiftIds()).toEqual([request.id]);
    expect(await fleet.listEventTypes(request.id)).toEqual([
      'shift.started',
      'shift.review_required',
    ]);
  }

  test('when the driver has an open shift', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    await checkIn(driver, vehicle);
    await expectFlaggedCheckIn(fleet, driver, vehicle.id, 'shift_already_open');
  });

  test('when the vehicle was unassigned', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    await fleet.assignVehicles(driver.id, []);
    await expectFlaggedCheckIn(
      fleet,
      driver,
      vehicle.id,
      'vehicle_not_assigned',
    );
  });

  test('when the vehicle was taken out of service', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    await fleet.api.patch(`/dispatch/vehicles/${vehicle.id}`, {
      status: 'out_of_service',
    });
    await expectFlaggedCheckIn(
      fleet,
      driver,
      vehicle.id,
      'vehicle_out_of_service',
    );
  });

  test('when another driver has the vehicle', async ({
    fleet,
    driver,
    otherDriver,
    vehicle,
  }) => {
    await checkIn(otherDriver, vehicle);
    await expectFlaggedCheckIn(fleet, driver, vehicle.id, 'vehicle_in_use');
  });
});

describe('a flagged shift', () => {
  test('is active for its author and holds no vehicle', async ({
    fleet,
    driver,
    otherDriver,
    vehicle,
  }) => {
    await fleet.assignVehicles(driver.id, []);
    const { id } = await checkIn(driver, vehicle);
    expect(await getBootstrap(driver)).toMatchObject({
      openShift: { id },
      vehicles: [{ status: 'available' }],
    });
    expect((await checkIn(otherDriver, vehicle)).reviewReason).toBeNull();
  });

  test('takes its photos and its check-out', async ({
    fleet,
    driver,
    otherDriver,
    vehicle,
  }) => {
    await checkIn(otherDriver, vehicle);
    const shift = await checkIn(driver, vehicle);
    await uploadPhotos(driver.api, 'shift_check_in', shift);
    await checkOut(driver, shift);
    expect(await fleet.getRecord('shifts', shift.id)).toMatchObject({
      state: 'closed',
      pendingPhotoIds: [],
      reviewReason: 'vehicle_in_use',
    });
  });

  test('is cleared by the late check-out that caused the flag', async ({
    fleet,
    driver,
    otherDriver,
    vehicle,
  }) => {
    const previous = await checkIn(otherDriver, vehicle, startAt(-24));
    const shift = await checkIn(driver, vehicle);
    await checkOut(otherDriver, previous, endAt(-16));
    expect(await fleet.listFlaggedShiftIds()).toEqual([]);
    expect(await fleet.listEventTypes(shift.id)).toContain(
      'shift.review_cleared',
    );
    expect((await fleet.getRecord('vehicles', vehicle.id)).status).toBe(
      'in_use',
    );
  });

  test('stays the only flagged one if the shifts really overlapped', async ({
    fleet,
    driver,
    otherDriver,
    vehicle,
  }) => {
    const previous = await checkIn(otherDriver, vehicle, startAt(-8));
    const shift = await checkIn(driver, vehicle, startAt(-4));
    await checkOut(otherDriver, previous, endAt(-2));
    expect(await fleet.listFlaggedShiftIds()).toEqual([shift.id]);
  });

  test('keeps a second reason when the first is cleared', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const previous = await checkIn(driver, vehicle, startAt(-24));
    const { id } = await checkIn(driver, await fleet.createVehicle());
    await checkOut(driver, previous, endAt(-16));
    expect((await fleet.getRecord('shifts', id)).reviewReason).toBe(
      'vehicle_not_assigned',
    );
  });

  test('stays flagged if an earlier flagged shift takes the vehicle', async ({
    fleet,
    driver,
    otherDriver,
    vehicle,
  }) => {
    const thirdDriver = await fleet.createSignedInDriver({
      vehicleIds: [vehicle.id],
    });
    const previous = await checkIn(thirdDriver, vehicle, startAt(-24));
    const later = await checkIn(driver, vehicle, startAt(-1));
    await checkIn(otherDriver, vehicle, startAt(-2));
    await checkOut(thirdDriver, previous, endAt(-16));
    expect(await fleet.listFlaggedShiftIds()).toEqual([later.id]);
  });

  test('leaves the review queue for good when dispatch resolves it', async ({
    fleet,
    driver,
    otherDriver,
    vehicle,
  }) => {
    const first = await checkIn(otherDriver, vehicle, startAt(-2));
    const second = await checkIn(driver, vehicle, startAt(-1));
    const { body } = await fleet.api.post(
      `/dispatch/shifts/${second.id}/resolve`,
    );
    expect(body).toMatchObject({
      reviewReason: null,
      resolvedReason: 'vehicle_in_use',
    });
    await checkOut(otherDriver, first);
    await checkOut(driver, second);
    expect(await fleet.listFlaggedShiftIds()).toEqual([]);
  });
});

test('an overlap that only a late check-out reveals is flagged then', async ({
  fleet,
  driver,
  otherDriver,
  vehicle,
}) => {
  await checkOut(
    otherDriver,
    await checkIn(otherDriver, vehicle, startAt(-6)),
    endAt(-2),
  );
  const shift = await checkIn(driver, vehicle, startAt(-8));
  expect(shift.reviewReason).toBeNull();
  await checkOut(driver, shift, endAt(-4));
  expect(await fleet.listFlaggedShiftIds()).toEqual([shift.id]);
});
