import { Webhook } from 'standardwebhooks';
import { withDatabase } from '../../server/src';
import {
  addWebhook,
  listFailedDeliveries,
} from '../../server/src/webhook/webhook.service';
import { expect, onTestFinished } from 'vitest';
import { DAY_MS, uploadPhotos, type TestFleet, type TestServer } from '.';
import { reportIncident } from './helpers/driver-actions';
import { test, waitUntil } from './helpers/vitest-fixtures';
import { startWebhookReceiver } from './helpers/webhook-receiver';

async function subscribeReceiver(server: TestServer, { fleetId }: TestFleet) {
  const receiver = await startWebhookReceiver();
  onTestFinished(receiver.close);
  const { url } = server.database;
  const webhook = await withDatabase(url, ({ db }) =>
    addWebhook(db, fleetId, receiver.url),
  );
  return {
    ...webhook,
    receiver,
    listFailures: () =>
      withDatabase(url, ({ db }) => listFailedDeliveries(db, fleetId)),
  };
}

test("the fleet's own events arrive with a valid signature", async ({
  server,
  fleet,
  driver,
  vehicle,
}) => {
  const { receiver, secret } = await subscribeReceiver(server, fleet);
  await (await server.createFleet()).createVehicle();
  await uploadPhotos(
    driver.api,
    'incident',
    await reportIncident(driver, vehicle),
  );
  await waitUntil(() => expect(receiver.requests).toHaveLength(2));

  const events: any[] = receiver.requests.map(({ body, headers }) =>
    new Webhook(secret).verify(body, headers),
  );
  expect(events.map(event => event.type).sort()).toEqual([
    'incident.photos_complete',
    'incident.reported',
  ]);
});

test('a failed delivery is listed until a retry with the same id succeeds', async ({
  server,
  fleet,
}) => {
  const { receiver, listFailures } = await subscribeReceiver(server, fleet);
  receiver.status = 500;
  await fleet.createVehicle();
  await waitUntil(async () =>
    expect(await listFailures()).toMatchObject([
      {
        eventId: 1,
        willRetry: true,
        lastError: expect.stringContaining('500'),
      },
    ]),
  );
  receiver.status = 204;
  await waitUntil(async () => expect(await listFailures()).toEqual([]));
  expect(receiver.requests.at(-1)!.headers['webhook-id']).toBe(
    receiver.requests[0]!.headers['webhook-id'],
  );
});

test('retries span more than a day', async ({ server, fleet }) => {
  const { receiver, webhookId, listFailures } = await subscribeReceiver(
    server,
    fleet,
  );
  receiver.isDown = true;
  await fleet.createVehicle();

  // Skips each backoff and adds up the time that it would have taken.
  let skippedSeconds = 0;
  await waitUntil(async () => {
    const rows = await server.database.query(
      `select extract(epoch from run_at - now()) as seconds, pg_notify('jobs:insert', '{"count":1}'),
         graphile_worker.reschedule_jobs(array[id], run_at => now())
       from graphile_worker._private_jobs
       where payload->>'webhookId' = $1 and run_at > now() and attempts < max_attempts`,
      [webhookId],
    );
    skippedSeconds += Number(rows[0]?.seconds ?? 0);
    expect(skippedSeconds * 1000).toBeGreaterThan(DAY_MS);
  });
  expect(await listFailures()).toMatchObject([{ willRetry: true }]);
});

test('a redirect is a failure and is not followed', async ({
  server,
  fleet,
}) => {
  const { receiver, listFailures } = await subscribeReceiver(server, fleet);
  receiver.status = 307;
  await fleet.createVehicle();
  await waitUntil(async () => expect(await listFailures()).toHaveLength(1));
  expect(receiver.requests.map(request => request.path)).not.toContain(
    '/redirected',
  );
});
