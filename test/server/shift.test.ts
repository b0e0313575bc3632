import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  buildCheckIn,
  buildCheckOut,
  createTimestamp,
  requireSuccess,
  type TestFleet,
} from '.';
import { checkIn, checkOut, getBootstrap } from './helpers/driver-actions';
import {
  expectProblem,
  repeatConcurrently,
  test,
} from './helpers/vitest-fixtures';

describe('check-in', () => {
  test("keeps the phone's time beside the receive time", async ({
    driver,
    vehicle,
  }) => {
    const shift = await checkIn(driver, vehicle, {
      startedAt: '2026-03-02T05:30:00+01:00',
    });
    expect(shift).toMatchObject({
      state: 'active',
      reviewReason: null,
      startedAt: '2026-03-02T04:30:00.000Z',
    });
    expect(shift.receivedAt).not.toBe(shift.startedAt);
  });

  test('puts the vehicle in use', async ({ driver, otherDriver, vehicle }) => {
    await checkIn(driver, vehicle);
    expect((await getBootstrap(driver)).vehicles).toMatchObject([
      { status: 'in_use', inUseByAnotherDriver: false },
    ]);
    expect((await getBootstrap(otherDriver)).vehicles).toMatchObject([
      { inUseByAnotherDriver: true },
    ]);
  });

  test('counts once when sent several times at once', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const request = buildCheckIn(vehicle.id, { startMileageKm: 50_010 });
    const responses = await repeatConcurrently(6, () =>
      driver.api.post('/shifts', request),
    );
    expect(responses).toMatchObject(
      Array(6).fill({ status: 201, body: responses[0]!.body }),
    );
    expect(await fleet.listEventTypes(request.id)).toEqual(['shift.started']);
    expect((await getBootstrap(driver)).mileageReadings).toHaveLength(1);
  });

  test('repeated after its check-out returns the closed shift', async ({
    driver,
    vehicle,
  }) => {
    const request = buildCheckIn(vehicle.id);
    await checkOut(driver, await checkIn(driver, vehicle, request));
    await checkIn(driver, vehicle);
    expect(await driver.api.post('/shifts', request)).toMatchObject({
      status: 201,
      body: { state: 'closed' },
    });
  });

  test('is not blocked by an expired TÜV', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    await requireSuccess(
      fleet.api.patch(`/dispatch/vehicles/${vehicle.id}`, {
        tuvValidUntil: '2020-01-01',
      }),
    );
    expect((await checkIn(driver, vehicle)).reviewReason).toBeNull();
  });

  test('requires six photo ids', async ({ driver, vehicle }) => {
    const response = await driver.api.post(
      '/shifts',
      buildCheckIn(vehicle.id, { photoIds: [randomUUID()] }),
    );
    expectProblem(response, 400, 'malformed_request');
    expect(response.body.detail).toContain('photoIds');
  });

  test.for(['1970-01-01T00:00:05.000Z', '2099-01-01T00:00:00.000Z'])(
    'from a phone whose clock says %s is kept and marked',
    async (startedAt, { fleet, driver, vehicle }) => {
      const { id } = await checkIn(driver, vehicle, { startedAt });
      expect(await fleet.getRecord('shifts', id)).toMatchObject({
        startedAt,
        clockSuspect: true,
        reviewReason: null,
      });
    },
  );
});

describe('check-out', () => {
  test('closes the shift and frees the vehicle', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const changes = { notes: 'Wipers worn', endMileageKm: 50_140 };
    expect(
      await checkOut(driver, await checkIn(driver, vehicle), changes),
    ).toMatchObject({ ...changes, state: 'closed' });
    expect(await fleet.getRecord('vehicles', vehicle.id)).toMatchObject({
      status: 'available',
      mileageKm: 50_140,
    });
  });

  test('counts once when sent several times at once', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const shift = await checkIn(driver, vehicle);
    const request = buildCheckOut();
    await repeatConcurrently(4, () => checkOut(driver, shift, request));
    expect(await fleet.listEventTypes(shift.id)).toEqual([
      'shift.started',
      'shift.ended',
    ]);
  });

  test('is kept when the clock puts it before the check-in', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const endedAt = createTimestamp(-3);
    const { id } = await checkOut(driver, await checkIn(driver, vehicle), {
      endedAt,
    });
    expect(await fleet.getRecord('shifts', id)).toMatchObject({
      state: 'closed',
      endedAt,
      clockSuspect: true,
    });
  });

  test('with the later timestamp wins', async ({ driver, vehicle }) => {
    const shift = await checkIn(driver, vehicle, {
      startedAt: createTimestamp(-9),
    });
    await checkOut(driver, shift, {
      endedAt: createTimestamp(-2),
      notes: 'second',
    });
    await checkOut(driver, shift, {
      endedAt: createTimestamp(-1),
      notes: 'third',
    });
    const response = await driver.api.patch(
      `/shifts/${shift.id}`,
      buildCheckOut({ endedAt: createTimestamp(-3), notes: 'first' }),
    );
    expectProblem(response, 409, 'change_superseded');
    expect(response.body.record.notes).toBe('third');
  });

  test('with a future timestamp counts as its first receive time', async ({
    driver,
    vehicle,
  }) => {
    const shift = await checkIn(driver, vehicle);
    const futureChange = buildCheckOut({
      endedAt: createTimestamp(100),
      notes: 'future',
    });
    await checkOut(driver, shift, futureChange);
    await checkOut(driver, shift, { notes: 'present' });
    expect((await checkOut(driver, shift, futureChange)).notes).toBe('present');
  });
});

describe('a shift that dispatch closes', () => {
  const closeShift = (fleet: TestFleet, id: string, body?: object) =>
    fleet.api.post(`/dispatch/shifts/${id}/close`, body);

  test('frees the driver and the vehicle', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    await requireSuccess(
      closeShift(fleet, (await checkIn(driver, vehicle)).id),
    );
    expect(await getBootstrap(driver)).toMatchObject({
      openShift: null,
      vehicles: [{ status: 'available' }],
    });
  });

  test("still takes the driver's earlier check-out", async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const shift = await checkIn(driver, vehicle, {
      startedAt: createTimestamp(-20),
    });
    await requireSuccess(closeShift(fleet, shift.id));
    const changes = {
      endedAt: createTimestamp(-12),
      notes: 'Low on fuel',
      endMileageKm: 50_090,
    };
    expect(await checkOut(driver, shift, changes)).toMatchObject(changes);
  });

  test('does not conflict with the next shift after a late check-out', async ({
    fleet,
    driver,
    otherDriver,
    vehicle,
  }) => {
    const shift = await checkIn(driver, vehicle, {
      startedAt: createTimestamp(-20),
    });
    await requireSuccess(closeShift(fleet, shift.id));
    await checkIn(otherDriver, vehicle);
    await checkOut(driver, shift);
    expect(
      (await fleet.api.get('/dispatch/shifts?needsReview=true')).body.items,
    ).toEqual([]);
  });

  test('cannot be given an end before its start', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const { id } = await checkIn(driver, vehicle);
    expectProblem(
      await closeShift(fleet, id, { endedAt: createTimestamp(-1) }),
      400,
      'malformed_request',
    );
  });
});
