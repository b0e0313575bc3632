import { Webhook } from 'standardwebhooks';
import { expect, onTestFinished, vi } from 'vitest';
import {
  createApiClient,
  requireSuccess,
  runEntryPoint,
  type TestServer,
} from '.';
import { expectProblem, test } from './helpers/vitest-fixtures';
import { startWebhookReceiver } from './helpers/webhook-receiver';

// Each command starts a Node process.
vi.setConfig({ testTimeout: 180_000 });

function runCommand(server: TestServer, commandLine: string) {
  return runEntryPoint('cli', commandLine.split(' '), {
    DATABASE_URL: server.database.url,
  });
}

async function runJsonCommand(server: TestServer, commandLine: string) {
  return JSON.parse((await runCommand(server, `${commandLine} --json`)).stdout);
}

test('create prints the fleet id and a working key', async ({ server }) => {
  const result = await runJsonCommand(
    server,
    'create --name Nord --time-zone Europe/Oslo',
  );
  expect(Object.keys(result)).toEqual(['fleetId', 'apiKey']);
  const { body } = await createApiClient(server.url, result.apiKey).get(
    '/dispatch/fleet',
  );
  expect(body).toMatchObject({
    id: result.fleetId,
    name: 'Nord',
    timeZone: 'Europe/Oslo',
  });
});

test('an unknown time zone is one line of error', async ({ server }) => {
  expect(
    await runCommand(server, 'create --name Nord --time-zone Berlin'),
  ).toEqual({
    exitCode: 1,
    stdout: '',
    stderr:
      'error: timeZone: Expected an IANA time zone name, such as Europe/Berlin\n',
  });
});

test('revoking a key leaves the other keys working', async ({
  server,
  fleet,
}) => {
  const { keyId, apiKey } = await runJsonCommand(
    server,
    `key create --fleet ${fleet.fleetId}`,
  );
  const api = createApiClient(server.url, apiKey);
  await requireSuccess(api.get('/dispatch/fleet'));
  await runJsonCommand(server, `key revoke ${keyId}`);
  expectProblem(await api.get('/dispatch/fleet'), 401, 'unauthenticated');
  expect((await fleet.api.get('/dispatch/fleet')).status).toBe(200);
});

test('webhook test sends a signed event', async ({ server, fleet }) => {
  const receiver = await startWebhookReceiver();
  onTestFinished(receiver.close);
  const { webhookId, secret } = await runJsonCommand(
    server,
    `webhook add --fleet ${fleet.fleetId} --url ${receiver.url}`,
  );
  expect(await runJsonCommand(server, `webhook test ${webhookId}`)).toEqual({
    webhookId,
    status: 204,
  });
  const { body, headers } = receiver.requests[0]!;
  expect(new Webhook(secret).verify(body, headers)).toMatchObject({
    type: 'webhook.test',
  });
});

test('a webhook without TLS is refused', async ({ server, fleet }) => {
  const result = await runCommand(
    server,
    `webhook add --fleet ${fleet.fleetId} --url http://dashboard.invalid/`,
  );
  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Expected an https URL'),
  });
});
