import { expect } from 'vitest';
import { createTimestamp, requireSuccess, type TestFleet } from '.';
import { checkIn, checkOut, reportIncident } from './helpers/driver-actions';
import {
  expectProblem,
  repeatConcurrently,
  test,
} from './helpers/vitest-fixtures';

async function listIds(
  fleet: TestFleet,
  pathAndQuery: string,
): Promise<string[]> {
  const { items } = await requireSuccess(
    fleet.api.get(`/dispatch/${pathAndQuery}`),
  );
  return items.map((item: { id: string }) => item.id);
}

test('paging returns each record once, despite equal times and new records', async ({
  fleet,
  driver,
}) => {
  const windowStart = createTimestamp(-1);
  const jobs = await repeatConcurrently(6, () =>
    fleet.createJob(driver.id, { windowStart }),
  );
  const listedIds = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await requireSuccess(
      fleet.api.get(`/dispatch/jobs?limit=2&cursor=${cursor}`),
    );
    listedIds.push(...page.items.map((job: { id: string }) => job.id));
    cursor = page.nextCursor;
    await fleet.createJob(driver.id);
  }
  expect(listedIds.sort()).toEqual(jobs.map(job => job.id).sort());
});

test('shifts are filtered', async ({ fleet, driver, otherDriver, vehicle }) => {
  const closed = await checkOut(
    driver,
    await checkIn(driver, vehicle, { startedAt: createTimestamp(-30) }),
  );
  const flagged = await checkIn(otherDriver, await fleet.createVehicle());
  const boundary = createTimestamp(-1);
  expect(await listIds(fleet, 'shifts')).toEqual([flagged.id, closed.id]);
  for (const filter of [
    `driverId=${driver.id}`,
    `vehicleId=${vehicle.id}`,
    'state=closed',
    'needsReview=false',
    `to=${boundary}`,
  ]) {
    expect(await listIds(fleet, `shifts?${filter}`)).toEqual([closed.id]);
  }
  expect(await listIds(fleet, `shifts?from=${boundary}`)).toEqual([flagged.id]);
});

test('a filter with an empty value is ignored', async ({
  fleet,
  driver,
  vehicle,
}) => {
  const { id } = await checkIn(driver, vehicle);
  expect(await listIds(fleet, 'shifts?driverId=&state=&from=&limit=')).toEqual([
    id,
  ]);
});

test('a time filter may have an unescaped plus in its offset', async ({
  fleet,
  driver,
  vehicle,
}) => {
  const { id } = await checkIn(driver, vehicle, {
    startedAt: '2026-07-01T05:30:00Z',
  });
  const period = 'from=2026-07-01T07:00:00+02:00&to=2026-07-01T08:00:00+02:00';
  expect(await listIds(fleet, `shifts?${period}`)).toEqual([id]);
});

test('incidents are filtered', async ({
  fleet,
  driver,
  otherDriver,
  vehicle,
}) => {
  const { id } = await reportIncident(driver, vehicle, { type: 'glass' });
  await reportIncident(otherDriver, await fleet.createVehicle());
  await fleet.api.post(`/dispatch/incidents/${id}/acknowledge`);
  for (const filter of [
    `driverId=${driver.id}`,
    `vehicleId=${vehicle.id}`,
    'type=glass',
    'state=acknowledged',
  ]) {
    expect(await listIds(fleet, `incidents?${filter}`)).toEqual([id]);
  }
});

test('an incident that arrives late is listed first', async ({
  fleet,
  driver,
  vehicle,
}) => {
  const recent = await reportIncident(driver, vehicle);
  const late = await reportIncident(driver, vehicle, {
    occurredAt: createTimestamp(-72),
  });
  expect(await listIds(fleet, 'incidents')).toEqual([late.id, recent.id]);
});

test('vehicles are filtered by their derived status', async ({
  fleet,
  driver,
  vehicle,
}) => {
  const available = await fleet.createVehicle();
  await checkIn(driver, vehicle);
  expect(await listIds(fleet, 'vehicles?status=in_use')).toEqual([vehicle.id]);
  expect(await listIds(fleet, 'vehicles?status=available')).toEqual([
    available.id,
  ]);
});

test.for([
  'limit=201',
  'limit=0',
  'cursor=abc',
  'from=yesterday',
  'driver=misspelt',
])('the query %s is refused by name', async (query, { fleet }) => {
  const response = await fleet.api.get(`/dispatch/shifts?${query}`);
  expectProblem(response, 400, 'malformed_request');
  expect(response.body.detail).toContain(query.split('=')[0]);
});
