import { PROBLEM_CATALOGUE, type ProblemCode } from '@vanround/contract';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createFakeDisk } from '../../../test/sync/fakes/disk';
import { createAuthorizedClient } from './authorized-client';
import { createSessionStore } from './session.store';

const EXPIRED_TOKENS = { accessToken: 'expired', refreshToken: 'refresh' };
const VALID_TOKENS = { accessToken: 'valid', refreshToken: 'refresh' };
const SUCCESS = { kind: 'success', data: null };

function buildProblem(code: ProblemCode) {
  return { kind: 'problem', problem: { code, ...PROBLEM_CATALOGUE[code] } };
}

/** The client starts with an expired access token. */
async function createClient() {
  const sessions = createSessionStore(createFakeDisk(Date.now).devices.secrets);
  await sessions.startSession('ana', EXPIRED_TOKENS);
  const handleRefresh = vi.fn(async (): Promise<object> => ({
    kind: 'success',
    data: VALID_TOKENS,
  }));
  async function handleRequest({ path, headers }: any): Promise<any> {
    if (path === '/auth/refresh') {
      return handleRefresh();
    }
    return headers.Authorization === 'Bearer valid'
      ? SUCCESS
      : buildProblem('unauthenticated');
  }
  const client = createAuthorizedClient(
    { sendJson: handleRequest, sendFile: handleRequest },
    sessions,
    'ana',
  );
  const sendRequest = () =>
    client.sendJson({ method: 'GET', path: '/jobs', responseSchema: z.null() });
  return { client, sessions, handleRefresh, sendRequest };
}

test('concurrent requests share one refresh', async () => {
  const { sendRequest, handleRefresh } = await createClient();
  expect(await Promise.all([sendRequest(), sendRequest()])).toEqual([
    SUCCESS,
    SUCCESS,
  ]);
  expect(handleRefresh).toHaveBeenCalledOnce();
});

test('an upload is repeated after the refresh', async () => {
  const { client } = await createClient();
  expect(await client.sendFile({ path: '/photos' } as any)).toEqual(SUCCESS);
});

test.each([
  ['no response', { kind: 'no_response' }],
  ['a foreign 401', { kind: 'foreign_response', status: 401 }],
  ['a server error', buildProblem('internal_error')],
])('a refresh that gets %s keeps the session', async (_name, result) => {
  const { sendRequest, handleRefresh, sessions } = await createClient();
  handleRefresh.mockResolvedValue(result);
  expect(await sendRequest()).toEqual(result);
  expect(sessions.getSignedInDriverId()).toBe('ana');
});

test.each([
  ['unauthenticated', 'expired'],
  ['inactive', 'inactive'],
] as const)(
  'a refresh that is refused as %s ends the session as %s',
  async (code, status) => {
    const { sendRequest, handleRefresh, sessions } = await createClient();
    handleRefresh.mockResolvedValue(buildProblem(code));
    await sendRequest();
    expect(sessions.getState().status).toBe(status);
    expect(sessions.getTokens('ana')).toBeUndefined();
  },
);

test('the refusal of an old session does not end a new one', async () => {
  const { sendRequest, handleRefresh, sessions } = await createClient();
  handleRefresh.mockImplementation(async () => {
    await sessions.startSession('ana', {
      ...VALID_TOKENS,
      refreshToken: 'new',
    });
    return buildProblem('unauthenticated');
  });
  await sendRequest();
  expect(sessions.getSignedInDriverId()).toBe('ana');
});

test("never uses the signed-in driver's tokens for another driver", async () => {
  const { sendRequest, sessions } = await createClient();
  await sessions.removeTokens('ana', 'expired');
  await sessions.startSession('ben', VALID_TOKENS);
  expect(await sendRequest()).toMatchObject({
    problem: { code: 'unauthenticated' },
  });
});
