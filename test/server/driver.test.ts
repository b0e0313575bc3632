import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  buildDevice,
  createTimestamp,
  MINUTE_MS,
  requireSuccess,
  uploadPhotos,
  type TestDriver,
  type TestFleet,
} from '.';
import {
  checkIn,
  checkOut,
  getBootstrap,
  reportIncident,
} from './helpers/driver-actions';
import { expectProblem, test } from './helpers/vitest-fixtures';

function eraseDriver(fleet: TestFleet, driver: TestDriver) {
  return requireSuccess(fleet.api.post(`/dispatch/drivers/${driver.id}/erase`));
}

test('a username is unique across fleets, whatever its case', async ({
  server,
  driver,
}) => {
  const otherFleet = await server.createFleet();
  const response = await otherFleet.api.post('/dispatch/drivers', {
    username: driver.username.toUpperCase(),
    displayName: 'Other',
  });
  expectProblem(response, 409, 'username_taken');
  expect(response.body.record).toBeUndefined();
});

test('creating a driver again is refused with the existing driver', async ({
  fleet,
  driver,
}) => {
  const { username, displayName } = driver;
  const response = await fleet.api.post('/dispatch/drivers', {
    username,
    displayName,
  });
  expectProblem(response, 409, 'username_taken');
  expect(response.body.record).toEqual(
    await fleet.getRecord('drivers', driver.id),
  );
});

test('dispatch sees when a phone last synced and what it has not sent', async ({
  fleet,
  driver,
  clock,
}) => {
  const device = await requireSuccess(
    driver.api.post('/me/device', buildDevice({ unsentCount: 3 })),
  );
  clock.advance(10 * MINUTE_MS);
  await getBootstrap(driver);
  const { devices, lastSyncedAt } = await fleet.getRecord('drivers', driver.id);
  expect(devices).toEqual([{ ...device, unsentCount: 3, lastSyncedAt }]);
  expect(lastSyncedAt > device.lastSyncedAt).toBe(true);
});

test('a deletion request is listed until the driver is erased', async ({
  fleet,
  driver,
}) => {
  await fleet.createDriver();
  await requireSuccess(
    driver.api.post('/me/deletion-request', {
      changeId: randomUUID(),
      requestedAt: createTimestamp(),
    }),
  );
  expect(
    (await fleet.api.get('/dispatch/deletion-requests')).body.items,
  ).toMatchObject([{ id: driver.id }]);
  await eraseDriver(fleet, driver);
  expect(
    (await fleet.api.get('/dispatch/deletion-requests')).body.items,
  ).toEqual([]);
});

describe('erasing a driver', () => {
  test('leaves no personal data in any table or event', async ({
    server,
    fleet,
    vehicle,
  }) => {
    const driver = await fleet.createSignedInDriver({
      username: 'private-login',
      displayName: 'private-name',
    });
    await driver.api.post(
      '/me/device',
      buildDevice({ pushToken: 'private-token' }),
    );
    await checkOut(driver, await checkIn(driver, vehicle), {
      notes: 'private-notes',
    });
    await reportIncident(driver, vehicle, {
      description: 'private-description',
      lat: 48.7654321,
    });
    await fleet.sendTip(driver.id, { body: 'private-tip' });

    async function findPersonalData() {
      const tables = await server.database.query(
        "select schema_to_xml('public', true, false, '')",
      );
      return new Set(
        JSON.stringify([tables, await fleet.listEvents()]).match(
          /private-[a-z]+|48\.7654321/g,
        ),
      );
    }
    expect((await findPersonalData()).size).toBe(7);
    await eraseDriver(fleet, driver);
    expect(await findPersonalData()).toEqual(new Set());
  });

  test("keeps the van's photos, times and mileage", async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const shift = await checkIn(driver, vehicle, { startMileageKm: 50_100 });
    await uploadPhotos(driver.api, 'shift_check_in', shift);
    await eraseDriver(fleet, driver);
    expect(await fleet.getRecord('shifts', shift.id)).toMatchObject({
      ...shift,
      pendingPhotoIds: [],
      driverName: 'Erased driver',
    });
  });

  test('removes the login for good', async ({ fleet, driver }) => {
    await eraseDriver(fleet, driver);
    expectProblem(
      await driver.api.get('/me/bootstrap'),
      401,
      'unauthenticated',
    );
    expectProblem(
      await fleet.api.post(`/dispatch/drivers/${driver.id}/reset-password`),
      409,
      'driver_erased',
    );
  });
});
