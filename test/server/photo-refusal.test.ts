import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { MAX_PHOTO_BYTES } from '@vanround/contract';
import { describe, expect, onTestFinished, vi } from 'vitest';
import {
  buildIncidentPhoto,
  createJpeg,
  requireSuccess,
  type TestFleet,
  type TestServer,
} from '.';
import { reportIncident } from './helpers/driver-actions';
import {
  encodeForm,
  startPartialRequest,
  startPartialUpload,
} from './helpers/partial-request';
import { expectProblem, test, waitUntil } from './helpers/vitest-fixtures';

function countStoredFiles(server: TestServer, fleet: TestFleet) {
  return [...server.media.files.keys()].filter(key =>
    key.startsWith(fleet.fleetId),
  ).length;
}

describe('a refused upload', () => {
  test.for([
    {
      cause: 'a wrong hash',
      status: 400,
      code: 'upload_damaged',
      overrides: { sha256: '0'.repeat(64) },
    },
    {
      cause: 'an id that the owner did not name',
      status: 400,
      code: 'photo_not_expected',
      overrides: { id: randomUUID() },
    },
    {
      cause: 'an unknown owner',
      status: 404,
      code: 'not_found',
      overrides: { ownerId: randomUUID() },
    },
    {
      cause: 'an invalid field',
      status: 400,
      code: 'malformed_request',
      overrides: { takenAt: 'today' },
    },
    {
      cause: 'another file type',
      status: 400,
      code: 'photo_unreadable',
      content: Buffer.from('<html>'),
    },
    {
      cause: 'an empty file',
      status: 400,
      code: 'photo_unreadable',
      content: Buffer.alloc(0),
    },
    {
      cause: 'a truncated JPEG',
      status: 400,
      code: 'photo_unreadable',
      content: createJpeg().subarray(0, -9),
    },
    {
      cause: 'one byte too many',
      status: 413,
      code: 'payload_too_large',
      content: Buffer.concat([createJpeg()], MAX_PHOTO_BYTES + 1),
    },
  ])(
    'with $cause stores nothing',
    async (
      { status, code, content, overrides },
      { server, fleet, driver, vehicle },
    ) => {
      const form = buildIncidentPhoto(
        await reportIncident(driver, vehicle),
        content,
        overrides,
      );
      expectProblem(await driver.api.post('/photos', form), status, code);
      expect(countStoredFiles(server, fleet)).toBe(0);
    },
  );

  test('without a file part is malformed', async ({ driver, vehicle }) => {
    const form = buildIncidentPhoto(await reportIncident(driver, vehicle));
    form.delete('file');
    expectProblem(
      await driver.api.post('/photos', form),
      400,
      'malformed_request',
    );
  });

  test('that is JSON instead of a form is malformed', async ({ driver }) => {
    expectProblem(
      await driver.api.post('/photos', {}),
      400,
      'malformed_request',
    );
  });

  test.for([100, 2_000, 200_000])(
    'whose form ends after %i bytes is retryable',
    async (length, { server, driver, vehicle }) => {
      const { contentType, body } = await encodeForm(
        buildIncidentPhoto(
          await reportIncident(driver, vehicle),
          createJpeg(300_000),
        ),
      );
      const upload = startPartialRequest(
        `${server.url}/photos`,
        driver.accessToken,
        { 'content-type': contentType },
      );
      upload.request.end(body.subarray(0, length));
      expect(await upload.response).toMatchObject({
        status: 400,
        body: { code: 'upload_damaged' },
      });
    },
  );

  test('gets 503 while the storage is down, and succeeds later', async ({
    server,
    driver,
    vehicle,
  }) => {
    const form = buildIncidentPhoto(await reportIncident(driver, vehicle));
    server.media.isAvailable = false;
    const response = await driver.api.post('/photos', form);
    server.media.isAvailable = true;
    expectProblem(response, 503, 'service_unavailable');
    const { storageKey } = await requireSuccess(
      driver.api.post('/photos', form),
    );
    expect(server.media.files.has(storageKey)).toBe(true);
  });

  test('is readable by a client that writes its whole body first', async ({
    server,
  }) => {
    const body = Buffer.alloc(MAX_PHOTO_BYTES);
    const socket = connect(
      Number(new URL(server.url).port),
      '127.0.0.1',
    ).pause();
    socket.write(
      `POST /photos HTTP/1.1\r\nHost: test\r\nConnection: close\r\nContent-Length: ${body.length}\r\n\r\n`,
    );
    socket.write(body);
    await once(socket, 'drain');
    expect(await text(socket)).toMatch(
      /^HTTP\/1.1 401.*"code":"unauthenticated"/s,
    );
  });
});

test('a dropped connection aborts the write, and the retry succeeds', async ({
  server,
  fleet,
  driver,
  vehicle,
}) => {
  const write = vi.spyOn(server.media, 'write');
  onTestFinished(() => write.mockRestore());
  const form = buildIncidentPhoto(
    await reportIncident(driver, vehicle),
    createJpeg(300_000),
  );
  const upload = await startPartialUpload(server.url, driver.accessToken, form);
  await waitUntil(() => expect(write).toHaveBeenCalled());
  upload.request.destroy();

  await expect(write.mock.results[0]!.value).rejects.toThrow();
  expect(countStoredFiles(server, fleet)).toBe(0);
  expect((await driver.api.post('/photos', form)).status).toBe(201);
});
