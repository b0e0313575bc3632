import { signInOnShift } from './flows/check-in.flow';
import { reportDamage } from './flows/incident.flow';
import { getHeading } from './flows/navigation.flow';
import {
  getSyncIndicator,
  signOut,
  waitUntilStored,
  waitUntilSynced,
} from './flows/sync.flow';
import { expect, test } from './support/fixtures';

const INACTIVE_MESSAGE =
  'Your access is inactive — contact your fleet operator';

async function submitNewPassword(phone, password, repeatedPassword = password) {
  await phone.getField('New password').fill(password);
  await phone.getField('Repeat the password').fill(repeatedPassword);
  await phone.tapButton('Save password');
}

test(
  'a fresh install signs in to Home with no shift, jobs or tips',
  { tag: '@acceptance' },
  async ({ phone, fleet }) => {
    await phone.submitCredentials(fleet.driver);

    await expect(phone.getText('Off shift')).toBeVisible();
    await expect(phone.getText('0 jobs today')).toBeVisible();
    await phone.tapButton(/^Tips/);
    await expect(phone.getText(/^No tips/)).toBeVisible();
    await expect
      .poll(
        async () =>
          (await fleet.dispatch.get(`/drivers/${fleet.driver.id}`)).devices,
      )
      .toHaveLength(1);
  },
);

test('the username ignores case and outer spaces', async ({ phone, fleet }) => {
  await phone.submitCredentials({
    ...fleet.driver,
    username: ` ${fleet.driver.username.toUpperCase()} `,
  });

  await expect(phone.getText('Off shift')).toBeVisible();
});

test('a wrong password is refused', async ({ phone, fleet }) => {
  await phone.submitCredentials({ ...fleet.driver, password: 'incorrect' });

  await expect(phone.getText('Username or password incorrect')).toBeVisible();
});

test('empty fields show their own errors', async ({ phone }) => {
  await phone.tapButton('Sign in');

  await expect(phone.screen.getByRole('alert')).toHaveText([
    'Enter your username',
    'Enter your password',
  ]);
});

test('a disabled account is told whom to contact', async ({ phone, fleet }) => {
  await fleet.dispatch.patch(`/drivers/${fleet.driver.id}`, {
    status: 'disabled',
  });

  await phone.submitCredentials(fleet.driver);

  await expect(phone.getText(INACTIVE_MESSAGE)).toBeVisible();
});

test('sign-in without a connection asks for a retry', async ({
  phone,
  fleet,
}) => {
  await phone.setAirplaneMode(true);

  await phone.submitCredentials(fleet.driver);

  await expect(phone.getText(/^Cannot reach the server/)).toBeVisible();
});

test('a stored session opens Home offline', async ({ phone, fleet }) => {
  await phone.signIn(fleet.driver);
  await waitUntilStored(phone, fleet.vehicle.plate);
  await phone.setAirplaneMode(true);

  await phone.restartApp();

  await expect(phone.getText('Off shift')).toBeVisible();
  await expect(getSyncIndicator(phone)).toContainText('Offline');
});

test('an account that is disabled during a session returns to sign-in', async ({
  phone,
  fleet,
}) => {
  await phone.signIn(fleet.driver);
  await fleet.dispatch.patch(`/drivers/${fleet.driver.id}`, {
    status: 'disabled',
  });

  await phone.returnToForeground();

  await expect(phone.getText(INACTIVE_MESSAGE)).toBeVisible();
});

test.describe('a temporary password', () => {
  let driver;

  test.beforeEach(async ({ phone, fleet }) => {
    driver = await fleet.addDriver({ mustChangePassword: true });
    await phone.submitCredentials(driver);
    await expect(getHeading(phone, 'Choose a new password')).toBeVisible();
  });

  test('is replaced before Home opens', async ({ phone, fleet }) => {
    await submitNewPassword(phone, 'yard at dawn');

    await expect(phone.getText('Off shift')).toBeVisible();
    const client = await fleet.createDriverClient({
      username: driver.username,
      password: 'yard at dawn',
    });
    expect((await client.api.get('/me/bootstrap')).driver.id).toBe(driver.id);
  });

  test('cannot be replaced by a short one', async ({ phone }) => {
    await submitNewPassword(phone, 'short');

    await expect(phone.getText('Use at least 8 characters')).toBeVisible();
  });

  test('is not replaced if the repetition differs', async ({ phone }) => {
    await submitNewPassword(phone, 'yard at dawn', 'yard at down');

    await expect(
      phone.getText('The two passwords are not the same'),
    ).toBeVisible();
  });

  test('cannot be kept', async ({ phone }) => {
    await submitNewPassword(phone, driver.password);

    await expect(
      phone.getText(/differs from the temporary one$/),
    ).toBeVisible();
  });
});

test.describe('with an unsent report', () => {
  test.beforeEach(async ({ phone, fleet }) => {
    await signInOnShift(phone, fleet);
    await phone.setAirplaneMode(true);
    await reportDamage(phone);
    await phone.tapButton('Done');
  });

  test('an expired session asks for sign-in and then sends it', async ({
    phone,
    fleet,
  }) => {
    const { temporaryPassword } = await fleet.dispatch.post(
      `/drivers/${fleet.driver.id}/reset-password`,
    );
    await phone.setAirplaneMode(false);
    await expect(phone.getText(/^Please sign in again/)).toBeVisible();

    await phone.submitCredentials({
      username: fleet.driver.username,
      password: temporaryPassword,
    });
    await submitNewPassword(phone, 'yard at dawn');

    await waitUntilSynced(phone);
    expect(await fleet.dispatch.list('/incidents')).toMatchObject([
      { driverId: fleet.driver.id, pendingPhotoIds: [] },
    ]);
  });

  test('the next driver does not see it, and it arrives under its author', async ({
    phone,
    fleet,
  }) => {
    const nextDriver = await fleet.addDriver();
    await signOut(phone);
    await phone.setAirplaneMode(false);

    await phone.signIn(nextDriver);

    await expect
      .poll(() => fleet.dispatch.list('/incidents'))
      .toMatchObject([{ driverId: fleet.driver.id, pendingPhotoIds: [] }]);
    await expect(phone.getText('Off shift')).toBeVisible();
    await expect(phone.getButton(/^Your reports/)).toBeHidden();
  });
});

test('Home does not say "Synced" before the server has answered', async ({
  phone,
  fleet,
  page,
}) => {
  await phone.signIn(fleet.driver);
  await waitUntilStored(phone, fleet.vehicle.id);
  await page.route('**/api/**', () => {});

  await phone.restartApp();

  await expect(phone.getText('Connecting…')).toBeVisible();
});
