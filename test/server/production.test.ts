import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Webhook } from 'standardwebhooks';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  buildIncident,
  buildPhotoForm,
  connectTestFleet,
  createApiClient,
  createDeployment,
  createJpeg,
  hashContent,
  openEventStream,
  requireSuccess,
  runEntryPoint,
  signInDriver,
  uploadPhotos,
  type Deployment,
} from '.';
import { reportIncident } from './helpers/driver-actions';
import { startPartialUpload } from './helpers/partial-request';
import { createTestBucket, HAS_TEST_S3 } from './helpers/test-bucket';
import { repeatConcurrently, waitUntil } from './helpers/vitest-fixtures';
import { startWebhookReceiver } from './helpers/webhook-receiver';

// Each test starts several Node processes.
vi.setConfig({ testTimeout: 180_000 });

async function deploy(overrides?: Record<string, string>) {
  const deployment = await createDeployment(overrides);
  onTestFinished(deployment.close);
  return deployment;
}

async function createS3Environment() {
  const { settings, remove } = await createTestBucket();
  onTestFinished(remove);
  return {
    MEDIA_URL: `s3://${settings.bucket}`,
    S3_ENDPOINT: settings.endpoint,
    S3_REGION: settings.region,
    S3_ACCESS_KEY: settings.accessKey,
    S3_SECRET_KEY: settings.secretKey,
  };
}

/** Starts two servers and the CLI at once on an empty database, so all three migrate. */
async function startCluster(deployment: Deployment) {
  const [first, second, credentials] = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
    deployment.createFleet(),
  ]);
  const fleet = connectTestFleet(second.url, credentials);
  const vehicle = await fleet.createVehicle();
  const driver = await signInDriver(
    first.url,
    await fleet.createDriver({ vehicleIds: [vehicle.id] }),
  );
  return { first, second, fleet, vehicle, driver };
}

describe('two production processes', () => {
  test('carry an incident to a stream, a recovering webhook and its report', async () => {
    const deployment = await deploy(
      HAS_TEST_S3 ? await createS3Environment() : {},
    );
    const { second, fleet, vehicle, driver } = await startCluster(deployment);
    const receiver = await startWebhookReceiver();
    onTestFinished(receiver.close);
    receiver.isDown = true;
    const { secret } = await deployment.runFleetCommand(
      'webhook',
      'add',
      '--fleet',
      fleet.fleetId,
      '--url',
      receiver.url,
    );
    const stream = await openEventStream(second.url, fleet.apiKey);

    const incident = await reportIncident(driver, vehicle);
    const photos = await uploadPhotos(driver.api, 'incident', incident);
    await waitUntil(() =>
      expect(stream.events).toMatchObject([
        { type: 'incident.reported' },
        { type: 'incident.photos_complete' },
      ]),
    );
    await waitUntil(async () =>
      expect(
        await deployment.database.query('select from failed_deliveries'),
      ).toHaveLength(2),
    );
    receiver.isDown = false;
    await waitUntil(() => expect(receiver.requests).toHaveLength(2));

    const { body, headers } = receiver.requests[0]!;
    const event: any = new Webhook(secret).verify(body, headers);
    const fetchPublic = (url: string) =>
      fetch(url.replace(deployment.environment.PUBLIC_URL, second.url));
    const html = await (await fetchPublic(event.data.reportUrl)).text();
    const imageHashes = await Promise.all(
      html
        .match(/(?<=<img src=")[^"]+/g)!
        .map(async url =>
          hashContent(
            Buffer.from(await (await fetchPublic(url)).arrayBuffer()),
          ),
        ),
    );
    expect(imageHashes).toEqual(photos.map(photo => photo.sha256));
  });

  test('lose nothing that was acknowledged when one is killed under load', async () => {
    const deployment = await deploy();
    const { first, second, fleet, vehicle, driver } =
      await startCluster(deployment);
    const secondApi = createApiClient(second.url, driver.accessToken);
    const content = createJpeg(100_000);
    let acknowledgedCount = 0;
    let failoverCount = 0;

    // As on a phone, only a request without a response is sent again.
    async function postWithFailover(requestPath: string, body: unknown) {
      await requireSuccess(
        driver.api.post(requestPath, body).catch(() => {
          failoverCount++;
          return secondApi.post(requestPath, body);
        }),
      );
      if (++acknowledgedCount === 50) {
        await first.stop('SIGKILL');
      }
    }
    const incidentIds = await repeatConcurrently(16, async () => {
      const incident = buildIncident(vehicle.id, {
        photoIds: Array.from({ length: 6 }, () => randomUUID()),
      });
      await postWithFailover('/incidents', incident);
      for (const id of incident.photoIds) {
        await postWithFailover(
          '/photos',
          buildPhotoForm(
            { id, ownerType: 'incident', ownerId: incident.id },
            content,
          ),
        );
      }
      return incident.id;
    });

    expect(failoverCount).toBeGreaterThan(0);
    for (const id of incidentIds) {
      const { photos } = await fleet.getRecord('incidents', id);
      const files = await Promise.all<Buffer>(
        photos.map((photo: any) =>
          readFile(path.join(deployment.mediaDirectory, photo.storageKey)),
        ),
      );
      expect(files.map(hashContent)).toEqual(
        Array(6).fill(hashContent(content)),
      );
      expect(await fleet.listEventTypes(id)).toEqual([
        'incident.reported',
        'incident.photos_complete',
      ]);
    }
  });
});

test('SIGTERM ends the streams, finishes an upload in progress and exits with 0', async () => {
  const deployment = await deploy();
  const [server, credentials] = await Promise.all([
    deployment.startServer(),
    deployment.createFleet(),
  ]);
  const fleet = connectTestFleet(server.url, credentials);
  const driver = await fleet.createSignedInDriver();
  const { id: ownerId, photoIds } = await reportIncident(
    driver,
    await fleet.createVehicle(),
  );
  const stream = await openEventStream(server.url, fleet.apiKey);
  const form = buildPhotoForm(
    { id: photoIds[0]!, ownerType: 'incident', ownerId },
    createJpeg(100_000),
  );
  const upload = await startPartialUpload(server.url, driver.accessToken, form);
  await waitUntil(async () =>
    expect(await readdir(deployment.mediaDirectory)).toEqual([fleet.fleetId]),
  );

  const exitCode = server.stop('SIGTERM');
  await stream.closed;
  upload.finish();
  expect((await upload.response).status).toBe(201);
  expect(await exitCode).toBe(0);
});

test('a missing database stops the server with one line', async () => {
  const { database, environment } = await deploy();
  await database.drop();
  expect(await runEntryPoint('main', [], environment)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(
      /^error: DATABASE_URL: Cannot connect to PostgreSQL: .+\n$/,
    ),
  });
});
