import pg from 'pg';
import { describe, expect, onTestFinished } from 'vitest';
import { buildIncident, openEventStream } from '.';
import {
  checkIn,
  getBootstrap,
  reportIncident,
} from './helpers/driver-actions';
import {
  expectProblem,
  repeatConcurrently,
  test,
  waitUntil,
} from './helpers/vitest-fixtures';

async function followEvents(...args: Parameters<typeof openEventStream>) {
  const stream = await openEventStream(...args);
  onTestFinished(() => {
    stream.close();
  });
  return stream;
}

const getIds = (events: { id: string }[]) => events.map(event => event.id);

test("an event's data is the record as it is now", async ({
  fleet,
  vehicle,
}) => {
  const { body } = await fleet.api.patch(`/dispatch/vehicles/${vehicle.id}`, {
    model: 'Renamed',
  });
  expect(await fleet.listEvents()).toMatchObject([
    { id: '1', type: 'vehicle.created', data: body },
    { id: '2', type: 'vehicle.updated', data: body },
  ]);
});

test('a transaction that began first and commits last gets the later id', async ({
  server,
  fleet,
  driver,
  vehicle,
}) => {
  const blocker = new pg.Client(server.database.url);
  await blocker.connect();
  await blocker.query('begin');
  await blocker.query('select from vehicles where id = $1 for update', [
    vehicle.id,
  ]);
  const blockedWrite = checkIn(driver, vehicle);
  await waitUntil(async () =>
    expect(
      await server.database.query(
        "select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'",
      ),
    ).toHaveLength(1),
  );

  await fleet.sendTip(driver.id);
  const cursor = (await fleet.listEvents()).at(-1)!.id;
  await blocker.end();
  await blockedWrite;
  expect(
    (await fleet.api.get(`/dispatch/events?after=${cursor}`)).body.items,
  ).toMatchObject([{ type: 'shift.started' }]);
});

test('a record is not stored if its event cannot be', async ({
  server,
  fleet,
  driver,
  vehicle,
}) => {
  await server.database.query(
    'update event_counters set last_event_id = 0 where fleet_id = $1',
    [fleet.fleetId],
  );
  expectProblem(
    await driver.api.post('/incidents', buildIncident(vehicle.id)),
    500,
    'internal_error',
  );
  expect((await getBootstrap(driver)).incidents).toEqual([]);
});

describe('a stream', () => {
  test("holds only the fleet's new events by default", async ({
    server,
    fleet,
    driver,
    vehicle,
  }) => {
    const stream = await followEvents(server.url, fleet.apiKey);
    await (await server.createFleet()).createVehicle();
    const { id } = await reportIncident(driver, vehicle);
    await waitUntil(() =>
      expect(stream.events).toMatchObject([
        { type: 'incident.reported', data: { id } },
      ]),
    );
  });

  test('resumes after Last-Event-ID, which overrides the query', async ({
    server,
    fleet,
  }) => {
    await repeatConcurrently(4, () => fleet.createVehicle());
    const stream = await followEvents(server.url, fleet.apiKey, {
      after: '0',
      lastEventId: '2',
    });
    await waitUntil(() => expect(getIds(stream.events)).toEqual(['3', '4']));
  });

  test('on another server gets every concurrent write once, in order', async ({
    server,
    fleet,
    driver,
    vehicle,
  }) => {
    const replica = await server.startReplica();
    onTestFinished(replica.close);
    const liveStream = await followEvents(replica.url, fleet.apiKey, {
      after: '0',
    });
    await repeatConcurrently(110, () => reportIncident(driver, vehicle));
    const lateStream = await followEvents(replica.url, fleet.apiKey, {
      after: '0',
    });

    const expectedIds = Array.from({ length: 113 }, (_id, index) =>
      String(index + 1),
    );
    await waitUntil(() =>
      expect(getIds(liveStream.events)).toEqual(expectedIds),
    );
    await waitUntil(() =>
      expect(getIds(lateStream.events)).toEqual(expectedIds),
    );
  });

  test('ends without further events when its key is revoked', async ({
    server,
    fleet,
    driver,
    vehicle,
  }) => {
    const stream = await followEvents(server.url, fleet.apiKey);
    await server.database.query(
      'update api_keys set revoked_at = now() where fleet_id = $1',
      [fleet.fleetId],
    );
    await reportIncident(driver, vehicle);
    await stream.closed;
    expect(stream.events).toEqual([]);
  });

  test('refuses a malformed Last-Event-ID', async ({ fleet }) => {
    expectProblem(
      await fleet.api.get('/dispatch/events/stream', {
        'last-event-id': 'abc',
      }),
      400,
      'malformed_request',
    );
  });
});
