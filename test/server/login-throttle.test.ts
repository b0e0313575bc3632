import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { type TestDriver, type TestServer } from '.';
import {
  expectProblem,
  repeatConcurrently,
  test,
} from './helpers/vitest-fixtures';

/** Signs in as a proxy on loopback would forward it. The addresses are only header text. */
function logInFrom(
  server: TestServer,
  forwardedFor: string,
  { username, password }: Pick<TestDriver, 'username' | 'password'>,
) {
  return server.api.request(
    'POST',
    '/auth/login',
    { username, password },
    { 'x-forwarded-for': forwardedFor },
  );
}

function failLogins(
  server: TestServer,
  count: number,
  getAddress: (index: number) => string,
  username: string,
) {
  return repeatConcurrently(count, index =>
    logInFrom(server, getAddress(index), { username, password: 'wrong' }),
  );
}

test('ten failures block the account at that address', async ({
  server,
  driver,
}) => {
  await failLogins(server, 10, () => '203.0.113.1', driver.username);
  const response = await logInFrom(server, '203.0.113.1', driver);
  expectProblem(response, 429, 'too_many_attempts');
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('concurrent attempts cannot exceed the limit', async ({
  server,
  driver,
}) => {
  const responses = await failLogins(
    server,
    25,
    () => '203.0.113.2',
    driver.username,
  );
  expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
});

test('failures at one address do not lock the account elsewhere', async ({
  server,
  driver,
}) => {
  await failLogins(server, 60, () => '203.0.113.3', driver.username);
  expect((await logInFrom(server, '203.0.113.4', driver)).status).toBe(200);
});

test("one driver's failures do not block the depot", async ({
  server,
  driver,
  otherDriver,
}) => {
  await failLogins(server, 12, () => '203.0.113.5', driver.username);
  expect((await logInFrom(server, '203.0.113.5', otherDriver)).status).toBe(
    200,
  );
});

test("only the proxy's own X-Forwarded-For entry counts", async ({
  server,
  driver,
}) => {
  await failLogins(
    server,
    10,
    index => `198.51.100.${index}, 203.0.113.6`,
    driver.username,
  );
  expect((await logInFrom(server, '203.0.113.6', driver)).status).toBe(429);
});

test('fifty failures block the account at every address', async ({
  server,
  driver,
}) => {
  await failLogins(server, 50, index => `198.51.100.${index}`, driver.username);
  expect((await logInFrom(server, '203.0.113.7', driver)).status).toBe(429);
});

test('two hundred failures block the address for every account', async ({
  server,
  driver,
}) => {
  await failLogins(server, 1, () => '203.0.113.8', randomUUID());
  await server.database.query(
    "update login_attempts set points = 199 where key like 'address:%'",
  );
  expect((await logInFrom(server, '203.0.113.8', driver)).status).toBe(200);
  await failLogins(server, 1, () => '203.0.113.8', randomUUID());
  expect((await logInFrom(server, '203.0.113.8', driver)).status).toBe(429);
});

test('successful sign-ins do not count', async ({ server, driver }) => {
  for (let count = 0; count < 11; count++) {
    expect((await logInFrom(server, '203.0.113.9', driver)).status).toBe(200);
  }
});

test('a password reset clears the block', async ({ server, fleet, driver }) => {
  await failLogins(server, 11, () => '203.0.113.10', driver.username);
  const { body } = await fleet.api.post(
    `/dispatch/drivers/${driver.id}/reset-password`,
  );
  const response = await logInFrom(server, '203.0.113.10', {
    ...driver,
    password: body.temporaryPassword,
  });
  expect(response.status).toBe(200);
});
