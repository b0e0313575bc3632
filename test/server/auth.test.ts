import { describe, expect } from 'vitest';
import {
  createApiClient,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  requireSuccess,
  signInDriver,
  type SignedInDriver,
  type TestDriver,
  type TestFleet,
  type TestServer,
} from '.';
import {
  expectProblem,
  repeatConcurrently,
  test,
} from './helpers/vitest-fixtures';

const NEW_PASSWORD = 'correct horse battery';

function logIn(server: TestServer, { username, password }: TestDriver) {
  return server.api.post('/auth/login', { username, password });
}

function refreshSession(server: TestServer, { refreshToken }: SignedInDriver) {
  return server.api.post('/auth/refresh', { refreshToken });
}

function changePassword(driver: SignedInDriver, newPassword = NEW_PASSWORD) {
  return driver.api.post('/auth/change-password', {
    currentPassword: driver.password,
    newPassword,
  });
}

describe('sign-in', () => {
  test('ignores the case and outer spaces of a username', async ({
    server,
    driver,
  }) => {
    const response = await logIn(server, {
      ...driver,
      username: ` ${driver.username.toUpperCase()} `,
    });
    expect(response.body.driver.id).toBe(driver.id);
  });

  test('answers a wrong password and an unknown username alike', async ({
    server,
    driver,
  }) => {
    const wrongPassword = await logIn(server, { ...driver, password: 'wrong' });
    const unknownUsername = await logIn(server, {
      ...driver,
      username: 'nobody',
    });
    expectProblem(wrongPassword, 401, 'invalid_credentials');
    expect(unknownUsername.body).toEqual(wrongPassword.body);
  });

  test('stores the password, refresh token and API key only as hashes', async ({
    server,
    fleet,
    driver,
  }) => {
    const [row] = await server.database.query(
      `select * from drivers join sessions on driver_id = drivers.id
       join api_keys on api_keys.fleet_id = drivers.fleet_id where driver_id = $1`,
      [driver.id],
    );
    expect(row.password_hash).toMatch(/^\$argon2id\$/);
    for (const secret of [driver.password, driver.refreshToken, fleet.apiKey]) {
      expect(JSON.stringify(row)).not.toContain(secret);
    }
  });
});

describe('a temporary password', () => {
  test('allows nothing but the password change', async ({ fleet }) => {
    const driver = await fleet.createSignedInDriver({
      mustChangePassword: undefined,
    });
    expectProblem(
      await driver.api.get('/me/bootstrap'),
      403,
      'password_change_required',
    );
    expect((await changePassword(driver)).body.mustChangePassword).toBe(false);
    expect((await driver.api.get('/me/bootstrap')).status).toBe(200);
  });

  test('cannot be kept as the new password', async ({ fleet }) => {
    const driver = await fleet.createSignedInDriver({
      mustChangePassword: true,
    });
    expectProblem(
      await changePassword(driver, driver.password),
      400,
      'password_unchanged',
    );
    expectProblem(
      await changePassword({ ...driver, password: 'other' }, driver.password),
      401,
      'invalid_credentials',
    );
  });

  test('expires after seven days', async ({ server, fleet, clock }) => {
    const driver = await fleet.createDriver({ mustChangePassword: true });
    clock.advance(7 * DAY_MS);
    expectProblem(await logIn(server, driver), 401, 'invalid_credentials');
  });

  test('from a reset replaces the old password and its sessions', async ({
    server,
    fleet,
    driver,
  }) => {
    const { body } = await fleet.api.post(
      `/dispatch/drivers/${driver.id}/reset-password`,
    );
    expectProblem(
      await driver.api.get('/me/bootstrap'),
      401,
      'unauthenticated',
    );
    expectProblem(await logIn(server, driver), 401, 'invalid_credentials');
    const login = await logIn(server, {
      ...driver,
      password: body.temporaryPassword,
    });
    expect(login.body.mustChangePassword).toBe(true);
  });
});

describe('a password change', () => {
  test('replaces the password', async ({ server, driver }) => {
    await requireSuccess(changePassword(driver));
    expect((await logIn(server, driver)).status).toBe(401);
    expect(
      (await logIn(server, { ...driver, password: NEW_PASSWORD })).status,
    ).toBe(200);
  });

  test('requires the current password', async ({ driver }) => {
    expectProblem(
      await changePassword({ ...driver, password: 'wrong' }),
      401,
      'invalid_credentials',
    );
  });

  test('can be repeated after a lost response', async ({ server, driver }) => {
    await requireSuccess(changePassword(driver));
    const repeat = await requireSuccess(changePassword(driver));
    expect((await refreshSession(server, repeat)).status).toBe(200);
  });

  test('that is sent three times at once gives each a working login', async ({
    server,
    driver,
  }) => {
    const logins = await repeatConcurrently(3, () =>
      requireSuccess(changePassword(driver)),
    );
    const responses = await Promise.all(
      logins.map(login => refreshSession(server, login)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  test("revokes the driver's other sessions", async ({ server, driver }) => {
    const otherSession = await signInDriver(server.url, driver);
    await requireSuccess(changePassword(driver));
    expectProblem(
      await refreshSession(server, otherSession),
      401,
      'unauthenticated',
    );
  });
});

describe('a session', () => {
  test('has access tokens that expire after 15 minutes', async ({
    driver,
    clock,
  }) => {
    clock.advance(15 * MINUTE_MS);
    expectProblem(
      await driver.api.get('/me/bootstrap'),
      401,
      'unauthenticated',
    );
  });

  test('refuses an access token that was edited', async ({
    server,
    driver,
  }) => {
    const editedToken = driver.accessToken.replace('.', '.9');
    expectProblem(
      await createApiClient(server.url, editedToken).get('/me/bootstrap'),
      401,
      'unauthenticated',
    );
  });

  test('refreshes six hours after a lost refresh response', async ({
    server,
    driver,
    clock,
  }) => {
    await requireSuccess(refreshSession(server, driver));
    clock.advance(6 * HOUR_MS);
    const { accessToken } = await requireSuccess(
      refreshSession(server, driver),
    );
    expect(
      (await createApiClient(server.url, accessToken).get('/me/bootstrap'))
        .status,
    ).toBe(200);
  });

  test('expires only after 30 days without use', async ({
    server,
    driver,
    clock,
  }) => {
    const statuses = [];
    for (const idleDays of [29, 29, 30]) {
      clock.advance(idleDays * DAY_MS);
      statuses.push((await refreshSession(server, driver)).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  test('loses both tokens on sign-out', async ({ server, driver }) => {
    await requireSuccess(
      server.api.post('/auth/logout', { refreshToken: driver.refreshToken }),
    );
    expectProblem(await refreshSession(server, driver), 401, 'unauthenticated');
    expectProblem(
      await driver.api.get('/me/bootstrap'),
      401,
      'unauthenticated',
    );
  });
});

describe('a disabled account', () => {
  const setStatus = (fleet: TestFleet, { id }: TestDriver, status: string) =>
    requireSuccess(fleet.api.patch(`/dispatch/drivers/${id}`, { status }));

  test('gets 403 on every call at once', async ({ server, fleet, driver }) => {
    await setStatus(fleet, driver, 'disabled');
    expectProblem(await driver.api.get('/me/bootstrap'), 403, 'inactive');
    expectProblem(await refreshSession(server, driver), 403, 'inactive');
    expectProblem(await logIn(server, driver), 403, 'inactive');
  });

  test('is not revealed to a wrong password', async ({
    server,
    fleet,
    driver,
  }) => {
    await setStatus(fleet, driver, 'disabled');
    expectProblem(
      await logIn(server, { ...driver, password: 'wrong' }),
      401,
      'invalid_credentials',
    );
  });

  test('resumes its session when enabled again', async ({ fleet, driver }) => {
    await setStatus(fleet, driver, 'disabled');
    await setStatus(fleet, driver, 'active');
    expect((await driver.api.get('/me/bootstrap')).status).toBe(200);
  });
});
