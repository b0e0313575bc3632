import { expect, test } from 'vitest';
import { createFakeDisk } from '../../../test/sync/fakes/disk';
import { createSessionStore } from './session.store';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

function createStore(disk = createFakeDisk(Date.now)) {
  return { disk, sessions: createSessionStore(disk.devices.secrets) };
}

test('sign-out keeps the tokens', async () => {
  const { sessions } = createStore();
  await sessions.startSession('ana', TOKENS);
  await sessions.endSession();
  expect(sessions.getSignedInDriverId()).toBeNull();
  expect(sessions.getTokens('ana')).toEqual(TOKENS);
});

test("removing another driver's tokens signs nobody out", async () => {
  const { sessions } = createStore();
  await sessions.startSession('ana', TOKENS);
  await sessions.startSession('ben', TOKENS);
  await sessions.removeTokens('ana', 'inactive');
  expect(sessions.getSignedInDriverId()).toBe('ben');
});

test('saveSessions repeats a write that the locked keychain rejected', async () => {
  const { disk, sessions } = createStore();
  disk.injectFailure('writeSecret', { count: 1 });
  await sessions.startSession('ana', TOKENS);
  await sessions.saveSessions();

  const restartedSessions = createStore(disk).sessions;
  await restartedSessions.loadSessions();
  expect(restartedSessions.getTokens('ana')).toEqual(TOKENS);
});
