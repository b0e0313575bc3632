import { expect, onTestFinished, vi } from 'vitest';
import {
  buildDevice,
  createTestDatabase,
  openEventStream,
  type TestServer,
} from '.';
import { reportIncident } from './helpers/driver-actions';
import {
  expectProblem,
  repeatConcurrently,
  test,
  waitUntil,
} from './helpers/vitest-fixtures';

/** Makes the server's database refuse connections. Returns the function that ends the outage. */
async function startDatabaseOutage(server: TestServer) {
  const name = new URL(server.database.url).pathname.slice(1);
  const adminDatabase = await createTestDatabase();
  onTestFinished(adminDatabase.drop);
  await adminDatabase.query(`alter database ${name} allow_connections false`);
  await adminDatabase.query(
    'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1',
    [name],
  );
  return () =>
    adminDatabase.query(`alter database ${name} allow_connections true`);
}

test('without the database, the server is alive but not ready', async ({
  server,
}) => {
  const endOutage = await startDatabaseOutage(server);
  const health = await server.api.request('HEAD', '/health');
  const readiness = await server.api.get('/ready');
  await endOutage();
  expect(health.status).toBe(204);
  expectProblem(readiness, 503, 'service_unavailable');
  expect((await server.api.get('/ready')).status).toBe(204);
});

test('a database outage signs nobody out', async ({ server, driver }) => {
  const endOutage = await startDatabaseOutage(server);
  const responses = await repeatConcurrently(15, () =>
    driver.api.get('/me/bootstrap'),
  );
  responses.push(
    await server.api.post('/auth/refresh', {
      refreshToken: driver.refreshToken,
    }),
  );
  await endOutage();
  expect(new Set(responses.map(response => response.status))).toEqual(
    new Set([503]),
  );
});

test('streams and background work resume after a database outage', async ({
  server,
  fleet,
  driver,
}) => {
  await driver.api.post('/me/device', buildDevice());
  const endOutage = await startDatabaseOutage(server);
  await endOutage();
  await waitUntil(async () =>
    expect(
      await server.database.query(
        "select from pg_stat_activity where datname = current_database() and query = 'listen vanround_events'",
      ),
    ).toHaveLength(1),
  );
  const stream = await openEventStream(server.url, fleet.apiKey);
  await fleet.sendTip(driver.id);
  await waitUntil(() =>
    expect([stream.events.length, server.push.deliveries.length]).toEqual([
      1, 1,
    ]),
  );
  stream.close();
});

test('a delivery that ends during a database outage does not stay locked', async ({
  server,
  fleet,
  driver,
}) => {
  await driver.api.post('/me/device', buildDevice());
  const outageStarted = new Promise<() => unknown>(resolve => {
    vi.spyOn(server.push, 'send').mockImplementationOnce(async () =>
      resolve(await startDatabaseOutage(server)),
    );
  });
  await fleet.sendTip(driver.id);
  const endOutage = await outageStarted;
  expect((await server.api.get('/ready')).status).toBe(503);
  await endOutage();
  await waitUntil(async () =>
    expect(
      await server.database.query('select from graphile_worker.jobs'),
    ).toEqual([]),
  );
});

test('an incident reaches dispatch while the media storage is down', async ({
  server,
  fleet,
  driver,
  vehicle,
}) => {
  server.media.isAvailable = false;
  onTestFinished(() => {
    server.media.isAvailable = true;
  });
  expectProblem(
    await server.api.get('/ready/media'),
    503,
    'service_unavailable',
  );
  const { id } = await reportIncident(driver, vehicle);
  expect(await fleet.listEventTypes(id)).toEqual(['incident.reported']);
});
