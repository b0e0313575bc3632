import { MAX_JSON_BYTES } from '@vanround/contract';
import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';
import { buildIncident, requireSuccess, startTestServer } from '.';
import { reportIncident } from './helpers/driver-actions';
import { startPartialRequest } from './helpers/partial-request';
import { expectProblem, test } from './helpers/vitest-fixtures';

const JSON_HEADERS = { 'content-type': 'application/json' };

test.for([
  { body: '{"id":', contentType: 'application/json', detail: 'JSON' },
  { body: '[]', contentType: 'application/json', detail: 'expected object' },
  { body: 'id=1', contentType: 'text/plain', detail: 'Content-Type' },
])(
  'the body $body is a 400 that names the cause',
  async ({ body, contentType, detail }, { server, driver }) => {
    const { request, response } = startPartialRequest(
      `${server.url}/incidents`,
      driver.accessToken,
      {
        'content-type': contentType,
        'content-length': body.length,
      },
    );
    request.end(body);
    expect(await response).toMatchObject({
      status: 400,
      body: { detail: expect.stringContaining(detail) },
    });
  },
);

test.for(['/incidents', '/photos'])(
  '%s refuses an oversized body before it is sent',
  async (path, { server, driver }) => {
    const { request, response } = startPartialRequest(
      server.url + path,
      driver.accessToken,
      { ...JSON_HEADERS, 'content-length': 1e9 },
    );
    expect(await response).toMatchObject({
      status: 413,
      body: { code: 'payload_too_large' },
    });
    request.destroy();
  },
);

test('oversized chunked JSON is refused before it ends', async ({
  server,
  driver,
}) => {
  const { request, response } = startPartialRequest(
    `${server.url}/incidents`,
    driver.accessToken,
    JSON_HEADERS,
  );
  request.write(' '.repeat(MAX_JSON_BYTES + 1));
  expect(await response).toMatchObject({
    status: 413,
    body: { code: 'payload_too_large' },
  });
  request.destroy();
});

test('an unknown route is a problem response', async ({ server }) => {
  expectProblem(await server.api.get('/unknown'), 404, 'not_found');
});

test.for(['123', '%E0%A4%A'])(
  'the path id %s is malformed',
  async (id, { fleet }) => {
    expectProblem(
      await fleet.api.get(`/dispatch/shifts/${id}`),
      400,
      'malformed_request',
    );
  },
);

test('the OpenAPI document is version 3.1 and its references resolve', async ({
  server,
}) => {
  const document = await requireSuccess(server.api.get('/openapi.json'));
  const referencedNames = JSON.stringify(document).match(
    /(?<=#\/components\/schemas\/)\w+/g,
  )!;
  expect(document.openapi).toBe('3.1.0');
  expect(Object.keys(document.components.schemas)).toEqual(
    expect.arrayContaining(referencedNames),
  );
});

test('logs hold no secrets or personal data, even when a query fails', async () => {
  const lines: string[] = [];
  const server = await startTestServer({
    logger: pino({ level: 'debug' }, { write: line => lines.push(line) }),
  });
  onTestFinished(server.close);
  const fleet = await server.createFleet();
  const vehicle = await fleet.createVehicle();
  const driver = await fleet.createSignedInDriver();
  const incident = await fleet.getRecord(
    'incidents',
    (await reportIncident(driver, vehicle)).id,
  );
  await fetch(incident.reportUrl);
  await server.database.query(
    'alter table incidents add check (false) not valid',
  );
  const failure = await driver.api.post(
    '/incidents',
    buildIncident(vehicle.id),
  );

  expectProblem(failure, 500, 'internal_error');
  const output = lines.join('') + JSON.stringify(failure.body);
  expect(output).toContain('violates check constraint');
  const { username, password, displayName, accessToken, refreshToken } = driver;
  for (const value of [
    username,
    password,
    displayName,
    accessToken,
    refreshToken,
    fleet.apiKey,
    incident.description,
    incident.lat,
    'signature=',
  ]) {
    expect(output).not.toContain(String(value));
  }
});
