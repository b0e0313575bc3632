import type { Stop } from '@vanround/contract';
import { describe, expect } from 'vitest';
import {
  buildJobChange,
  buildSignatureProof,
  buildStopChange,
  buildStops,
  createTimestamp,
  requireSuccess,
} from '.';
import { arriveAtFirstStop, getBootstrap } from './helpers/driver-actions';
import {
  expectProblem,
  repeatConcurrently,
  test,
} from './helpers/vitest-fixtures';

const toRouteStop = ({ id, address, lat, lng }: Stop) => ({
  id,
  address,
  lat,
  lng,
});

describe('a driver', () => {
  test('lists their own jobs by status', async ({
    fleet,
    driver,
    otherDriver,
  }) => {
    await fleet.createJob(otherDriver.id);
    await arriveAtFirstStop(fleet, driver);
    const { id } = await fleet.createJob(driver.id);
    expect(
      (await driver.api.get('/jobs?status=assigned')).body.items,
    ).toMatchObject([{ id }]);
    expect((await driver.api.get('/jobs?status=')).body.items).toHaveLength(2);
  });

  test('starts a job once, with the original time', async ({
    fleet,
    driver,
  }) => {
    const { id } = await fleet.createJob(driver.id);
    const change = buildJobChange('in_progress', createTimestamp(-2));
    await repeatConcurrently(4, () =>
      requireSuccess(driver.api.patch(`/jobs/${id}`, change)),
    );
    expect(await fleet.getRecord('jobs', id)).toMatchObject({
      status: 'in_progress',
      startedAt: change.statusAt,
    });
    expect(await fleet.listEventTypes(id)).toEqual([
      'job.created',
      'job.started',
    ]);
  });

  test('cannot complete a job with unfinished stops', async ({
    fleet,
    driver,
  }) => {
    const { job } = await arriveAtFirstStop(fleet, driver);
    const response = await driver.api.patch(
      `/jobs/${job.id}`,
      buildJobChange('completed'),
    );
    expectProblem(response, 422, 'stops_unfinished');
    expect(response.body.record.status).toBe('in_progress');
  });

  test('completes a job whose stops are finished', async ({
    fleet,
    driver,
  }) => {
    const { job, stopPath } = await arriveAtFirstStop(fleet, driver);
    await driver.api.patch(
      stopPath,
      buildStopChange('delivered', { proofs: [buildSignatureProof()] }),
    );
    for (const { id } of job.stops.slice(1)) {
      await driver.api.patch(`/stops/${id}`, buildStopChange('arrived'));
      await driver.api.patch(
        `/stops/${id}`,
        buildStopChange('failed', { failReason: 'refused' }),
      );
    }
    await requireSuccess(
      driver.api.patch(`/jobs/${job.id}`, buildJobChange('completed')),
    );
    expect((await fleet.getRecord('jobs', job.id)).status).toBe('completed');
    expectProblem(
      await fleet.api.post(`/dispatch/jobs/${job.id}/cancel`),
      409,
      'invalid_transition',
    );
  });
});

describe('dispatch', () => {
  test('cancels a job, which makes it read-only', async ({ fleet, driver }) => {
    const { id } = await fleet.createJob(driver.id);
    await repeatConcurrently(2, () =>
      requireSuccess(fleet.api.post(`/dispatch/jobs/${id}/cancel`)),
    );
    expectProblem(
      await driver.api.patch(`/jobs/${id}`, buildJobChange('in_progress')),
      409,
      'job_cancelled',
    );
    expectProblem(
      await fleet.api.patch(`/dispatch/jobs/${id}`, { notes: 'Late' }),
      409,
      'job_cancelled',
    );
    expect(await fleet.listEventTypes(id)).toEqual([
      'job.created',
      'job.cancelled',
    ]);
  });

  test('moves a job to another driver', async ({
    fleet,
    driver,
    otherDriver,
  }) => {
    const { id } = await fleet.createJob(driver.id);
    await requireSuccess(
      fleet.api.patch(`/dispatch/jobs/${id}`, { driverId: otherDriver.id }),
    );
    expect((await getBootstrap(driver)).jobs).toEqual([]);
    expect((await getBootstrap(otherDriver)).jobs).toMatchObject([{ id }]);
    expectProblem(
      await driver.api.patch(`/jobs/${id}`, buildJobChange('in_progress')),
      409,
      'job_reassigned',
    );
  });

  test('reorders, adds and removes stops, which keep their status', async ({
    fleet,
    driver,
  }) => {
    const { job } = await arriveAtFirstStop(fleet, driver);
    const [first, , third] = job.stops.map(toRouteStop);
    const newStop = { address: 'Neue Straße 1', lat: 52, lng: 13 };
    const { body } = await fleet.api.patch(`/dispatch/jobs/${job.id}`, {
      stops: [third, newStop, first],
    });
    expect(body.stops).toMatchObject([
      { ...third, sequence: 1 },
      { ...newStop, sequence: 2, status: 'pending' },
      { ...first, sequence: 3, status: 'arrived' },
    ]);
  });

  test('extends a route without ids, and the existing stops stay', async ({
    fleet,
    driver,
  }) => {
    const { job } = await arriveAtFirstStop(fleet, driver);
    const { body } = await fleet.api.patch(`/dispatch/jobs/${job.id}`, {
      stops: buildStops(4),
    });
    expect(body.stops.map(toRouteStop)).toEqual([
      ...job.stops.map(toRouteStop),
      expect.anything(),
    ]);
  });

  test('repeats a route with two stops at one address, which changes nothing', async ({
    fleet,
    driver,
  }) => {
    const { id } = await fleet.createJob(driver.id);
    const stops = [...buildStops(2), ...buildStops(2)];
    const [first, second] = await repeatConcurrently(2, () =>
      requireSuccess(fleet.api.patch(`/dispatch/jobs/${id}`, { stops })),
    );
    expect(first.stops).toMatchObject(stops);
    expect(second).toEqual(first);
  });

  test('cannot remove a finished stop', async ({ fleet, driver }) => {
    const { job, stopPath } = await arriveAtFirstStop(fleet, driver);
    await driver.api.patch(
      stopPath,
      buildStopChange('failed', { failReason: 'damaged' }),
    );
    expectProblem(
      await fleet.api.patch(`/dispatch/jobs/${job.id}`, {
        stops: job.stops.slice(1).map(toRouteStop),
      }),
      409,
      'invalid_transition',
    );
  });

  test("cannot put another job's stop on a route", async ({
    fleet,
    driver,
  }) => {
    const [job, otherJob] = await repeatConcurrently(2, () =>
      fleet.createJob(driver.id),
    );
    const response = await fleet.api.patch(`/dispatch/jobs/${job!.id}`, {
      stops: otherJob!.stops.map(toRouteStop),
    });
    expectProblem(response, 400, 'malformed_request');
  });

  test('emits no event for an update that changes nothing', async ({
    fleet,
    driver,
  }) => {
    const { id, reference, windowEnd, stops } = await fleet.createJob(
      driver.id,
    );
    await requireSuccess(
      fleet.api.patch(`/dispatch/jobs/${id}`, {
        reference,
        windowEnd,
        stops: stops.map(toRouteStop),
      }),
    );
    expect(await fleet.listEventTypes(id)).toEqual(['job.created']);
  });

  test('is told that a time lacks its offset', async ({ fleet, driver }) => {
    await expect(
      fleet.createJob(driver.id, { windowEnd: '2099-03-06T16:00:00' }),
    ).rejects.toThrow('windowEnd: Expected a time with seconds and an offset');
  });

  test('cannot end a window before it starts', async ({ fleet, driver }) => {
    await expect(
      fleet.createJob(driver.id, { windowEnd: createTimestamp(-1) }),
    ).rejects.toThrow(/400.*windowEnd/);
  });

  test('can give a job 500 stops and no more', async ({ fleet, driver }) => {
    expect(
      (await fleet.createJob(driver.id, { stops: buildStops(500) })).stops,
    ).toHaveLength(500);
    await expect(
      fleet.createJob(driver.id, { stops: buildStops(501) }),
    ).rejects.toThrow(/400.*stops/);
  });
});
