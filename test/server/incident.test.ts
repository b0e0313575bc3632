import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildIncident, createTimestamp, requireSuccess } from '.';
import { getBootstrap, reportIncident } from './helpers/driver-actions';
import { repeatConcurrently, test } from './helpers/vitest-fixtures';

test('dispatch sees an incident with its position and author', async ({
  fleet,
  driver,
  vehicle,
}) => {
  const request = buildIncident(vehicle.id, {
    occurredAt: createTimestamp(-8),
  });
  await reportIncident(driver, vehicle, request);
  expect(await fleet.getRecord('incidents', request.id)).toMatchObject({
    ...request,
    driverId: driver.id,
    vehiclePlate: vehicle.plate,
    state: 'submitted',
    clockSuspect: false,
  });
});

test('an incident needs neither an assignment nor its shift', async ({
  fleet,
  driver,
}) => {
  const shiftId = randomUUID();
  expect(
    await reportIncident(driver, await fleet.createVehicle(), { shiftId }),
  ).toMatchObject({ shiftId });
});

test('an incident without a position is stored as unavailable', async ({
  driver,
  vehicle,
}) => {
  const incident = await reportIncident(driver, vehicle, {
    locationStatus: 'unavailable',
    lat: undefined,
    lng: undefined,
    accuracyM: undefined,
  });
  expect(incident).toMatchObject({
    locationStatus: 'unavailable',
    lat: null,
    lng: null,
    accuracyM: null,
  });
});

test('concurrent repeats emit one event', async ({
  fleet,
  driver,
  vehicle,
}) => {
  const request = buildIncident(vehicle.id);
  await repeatConcurrently(6, () => reportIncident(driver, vehicle, request));
  expect(await fleet.listEventTypes(request.id)).toEqual(['incident.reported']);
});

test('a repeat with other content changes nothing', async ({
  driver,
  vehicle,
}) => {
  const incident = await reportIncident(driver, vehicle);
  expect(
    await reportIncident(driver, vehicle, { id: incident.id, type: 'glass' }),
  ).toEqual(incident);
});

test('a description is stored as typed, except for NUL', async ({
  driver,
  vehicle,
}) => {
  const description = "Zderzak 🚐 '); -- <b>\n$1 \\ %";
  expect(
    await reportIncident(driver, vehicle, { description: `${description}\0` }),
  ).toMatchObject({ description });
});

test('the driver sees that dispatch acknowledged it', async ({
  fleet,
  driver,
  vehicle,
}) => {
  const { id } = await reportIncident(driver, vehicle);
  await repeatConcurrently(2, () =>
    requireSuccess(fleet.api.post(`/dispatch/incidents/${id}/acknowledge`)),
  );
  expect((await getBootstrap(driver)).incidents).toMatchObject([
    { id, state: 'acknowledged' },
  ]);
  expect(await fleet.listEventTypes(id)).toEqual([
    'incident.reported',
    'incident.acknowledged',
  ]);
});
