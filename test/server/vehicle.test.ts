import { describe, expect } from 'vitest';
import { requireSuccess } from '.';
import { checkIn, getBootstrap } from './helpers/driver-actions';
import { expectProblem, test } from './helpers/vitest-fixtures';

test('a plate is trimmed and upper-cased', async ({ fleet }) => {
  expect((await fleet.createVehicle({ plate: ' b-vr 101 ' })).plate).toBe(
    'B-VR 101',
  );
});

test("a new vehicle cannot take another's QR code", async ({
  fleet,
  vehicle,
}) => {
  await expect(fleet.createVehicle({ qrCode: vehicle.qrCode })).rejects.toThrow(
    'qr_code_taken',
  );
});

test('a taken QR code is refused with the vehicle that has it', async ({
  fleet,
  vehicle,
}) => {
  const { id } = await fleet.createVehicle();
  const response = await fleet.api.patch(`/dispatch/vehicles/${id}`, {
    qrCode: vehicle.qrCode,
  });
  expectProblem(response, 409, 'qr_code_taken');
  expect(response.body.record).toEqual(vehicle);
});

test('a vehicle that returns to service during a shift is in use', async ({
  fleet,
  driver,
  vehicle,
}) => {
  await checkIn(driver, vehicle);
  const statuses = [];
  for (const status of ['out_of_service', 'available']) {
    statuses.push(
      (await fleet.api.patch(`/dispatch/vehicles/${vehicle.id}`, { status }))
        .body.status,
    );
  }
  expect(statuses).toEqual(['out_of_service', 'in_use']);
});

describe('the label sheet', () => {
  test('has the requested copies of one label', async ({ fleet, vehicle }) => {
    await fleet.createVehicle();
    const { body } = await fleet.api.get(
      `/dispatch/labels?vehicleId=${vehicle.id}&copies=3`,
    );
    expect(body.match(/QR code of [^"]+/g)).toEqual(
      Array(3).fill(`QR code of ${vehicle.plate}`),
    );
  });

  test("escapes a vehicle's text", async ({ fleet }) => {
    await fleet.createVehicle({ model: '<i>Van</i>' });
    expect((await fleet.api.get('/dispatch/labels')).body).toContain(
      '&lt;i&gt;Van',
    );
  });
});

describe('a reminder', () => {
  test('reaches the driver as dispatch last left it', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const { id } = await requireSuccess(
      fleet.api.post(`/dispatch/vehicles/${vehicle.id}/reminders`, {
        kind: 'Oil',
        dueKm: 50_500,
      }),
    );
    await requireSuccess(
      fleet.api.put(`/dispatch/reminders/${id}`, {
        kind: 'Oil',
        dueDate: '2030-01-31',
      }),
    );
    expect((await getBootstrap(driver)).reminders).toMatchObject([
      { id, dueDate: '2030-01-31', dueKm: null },
    ]);
    await requireSuccess(fleet.api.delete(`/dispatch/reminders/${id}`));
    expect((await getBootstrap(driver)).reminders).toEqual([]);
  });

  test('needs a due date or a due mileage', async ({ fleet, vehicle }) => {
    expectProblem(
      await fleet.api.post(`/dispatch/vehicles/${vehicle.id}/reminders`, {
        kind: 'Oil',
      }),
      400,
      'malformed_request',
    );
  });
});
