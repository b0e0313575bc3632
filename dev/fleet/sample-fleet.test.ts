import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { startApiServer } from '../api-server';
import type { PageConfig } from '../browser/page-config';
import { dropDatabase, ensureDatabase } from '../database';
import { createApiClient } from './api-client';
import { prepareSampleFleet } from './sample-fleet';
import {
  SAMPLE_DRIVERS,
  SAMPLE_VEHICLES,
  type SampleDriver,
} from './sample-fleet.data';

let firstStart: PageConfig;
let secondStart: PageConfig;

beforeAll(async () => {
  const databaseName = `vanround_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'vanround-media-'));
  const api = await startApiServer({ databaseUrl, mediaDirectory, port: 0 });
  firstStart = await prepareSampleFleet(databaseUrl, api.url);
  secondStart = await prepareSampleFleet(databaseUrl, api.url);
  return async () => {
    await api.close();
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true });
  };
});

function signIn(driver: SampleDriver) {
  const login = secondStart.logins.find(
    ({ username }) => username === driver.username,
  );
  return createApiClient(secondStart.serverUrl).post('/auth/login', login);
}

test('a second start reuses the fleet and its labels', () => {
  expect(firstStart.labels).toHaveLength(SAMPLE_VEHICLES.length);
  expect(secondStart).toMatchObject({
    fleetId: firstStart.fleetId,
    labels: firstStart.labels,
  });
});

test('the regular driver signs in with the printed password', async () => {
  expect(await signIn(SAMPLE_DRIVERS.regular)).toMatchObject({
    mustChangePassword: false,
  });
});

test('the new hire must change the printed password', async () => {
  expect(await signIn(SAMPLE_DRIVERS.newHire)).toMatchObject({
    mustChangePassword: true,
  });
});

test('the disabled driver is refused', async () => {
  await expect(signIn(SAMPLE_DRIVERS.disabled)).rejects.toThrow('403');
});
