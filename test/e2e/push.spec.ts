import type { DispatchDriver } from '@vanround/contract/dispatch';
import { randomUUID } from 'node:crypto';
import { arriveAtFirstStop } from './flows/job.flow';
import { getCard, getTab } from './flows/navigation.flow';
import { startBlockedCapture } from './flows/photo.flow';
import { signOut, waitUntilStored } from './flows/sync.flow';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import type { TestFleet } from './support/test-fleet';

const BOOTSTRAP_URL = '**/me/bootstrap';

function waitForDeviceReport(
  fleet: TestFleet,
  driverId: string,
  expected: object,
) {
  return expect
    .poll(
      async () =>
        (await fleet.dispatch.get<DispatchDriver>(`/drivers/${driverId}`))
          .devices,
    )
    .toMatchObject([expected]);
}

async function signInWithPush(
  phone: Phone,
  fleet: TestFleet,
  driver = fleet.driver,
) {
  await phone.signIn(driver);
  await waitForDeviceReport(fleet, driver.id, { hasPushToken: true });
}

/** Returns a function that resolves with the types of the messages received since this call. */
async function recordPushTypes(phone: Phone) {
  const handle = await phone.screen.evaluateHandle(() => {
    const types: string[] = [];
    window.simulator.devices.push!.onMessage(({ type }) => types.push(type));
    return types;
  });
  return () => handle.jsonValue();
}

async function openNotificationSettings(phone: Phone) {
  await getTab(phone, 'Account').click();
  await getCard(phone, 'Notifications').click();
}

test(
  'an assigned job sends a push that opens Job detail',
  { tag: '@acceptance' },
  async ({ phone, fleet }) => {
    await signInWithPush(phone, fleet);

    const job = await fleet.addJob(fleet.driver.id, { notes: 'Ring twice' });
    await phone.getNotification().click();

    await expect(phone.getText(job.reference)).toBeVisible();
    await expect(phone.getText('Ring twice')).toBeVisible();
    await expect(phone.getButton('Start job')).toBeVisible();
  },
);

test('a push opens a job that the phone could not fetch yet', async ({
  phone,
  fleet,
  page,
}) => {
  await signInWithPush(phone, fleet);
  await page.route(BOOTSTRAP_URL, route => route.abort());
  const job = await fleet.addJob(fleet.driver.id);
  await phone.getNotification().click();
  await expect(phone.getText('No connection')).toBeVisible();

  await page.unroute(BOOTSTRAP_URL);
  await phone.tapButton('Try again');

  await expect(phone.getText(job.reference)).toBeVisible();
});

test('a push for a job that is gone says so', async ({ phone, fleet }) => {
  await phone.signIn(fleet.driver);

  await phone.showNotification({ type: 'job', jobId: randomUUID() });
  await phone.getNotification().click();

  await expect(
    phone.getText('This job is no longer on your list'),
  ).toBeVisible();
});

test('a push updates Home without a tap', async ({ phone, fleet }) => {
  await signInWithPush(phone, fleet);

  await fleet.addJob(fleet.driver.id);

  await expect(phone.getText('1 job today')).toBeVisible();
});

test('a tip push opens the tip', async ({ phone, fleet }) => {
  await signInWithPush(phone, fleet);

  const tip = await fleet.addTip(fleet.driver.id);
  await phone.getNotification().click();

  await expect(phone.getText(tip.body)).toBeVisible();
});

test('a shift push opens Home', async ({ phone, fleet }) => {
  await phone.signIn(fleet.driver);
  await openNotificationSettings(phone);

  await phone.showNotification({ type: 'shift', shiftId: randomUUID() });
  await phone.getNotification().click();

  await expect(phone.getText('Off shift')).toBeVisible();
});

test('the permission is requested only after the first sign-in', async ({
  phone,
  fleet,
}) => {
  await expect(phone.getButton('Sign in')).toBeVisible();
  expect(await phone.getDeviceCalls()).toEqual([]);

  await signInWithPush(phone, fleet);
  expect(await phone.getDeviceCalls()).toEqual([
    'requestPermission:notifications',
  ]);

  await waitUntilStored(phone, String.raw`wasPermissionRequested\":\"true`);
  await phone.restartApp();
  await getTab(phone, 'Account').click();
  expect(await phone.getDeviceCalls()).toEqual([]);
});

test('the server sends no push of a type that is switched off', async ({
  phone,
  fleet,
}) => {
  await signInWithPush(phone, fleet);
  await openNotificationSettings(phone);
  await phone.screen.getByRole('switch', { name: 'Jobs' }).click();
  await waitForDeviceReport(fleet, fleet.driver.id, {
    notifications: { job: false },
  });
  const getPushTypes = await recordPushTypes(phone);

  await fleet.addJob(fleet.driver.id);
  await fleet.addTip(fleet.driver.id);

  await expect.poll(getPushTypes).toEqual(['tip']);
});

test("the next driver on a phone gets none of the previous driver's pushes", async ({
  phone,
  fleet,
}) => {
  const nextDriver = await fleet.addDriver();
  await signInWithPush(phone, fleet);
  await phone.setAirplaneMode(true);
  await signOut(phone);
  await phone.setAirplaneMode(false);
  await signInWithPush(phone, fleet, nextDriver);
  const getPushTypes = await recordPushTypes(phone);

  await fleet.addJob(fleet.driver.id);
  await fleet.addTip(nextDriver.id);

  await expect(phone.getText('1 unread')).toBeVisible();
  expect(await getPushTypes()).toEqual(['tip']);
});

test('the settings show whether the system permission is off', async ({
  phone,
  fleet,
}) => {
  await phone.setPermission('notifications', false);
  await phone.signIn(fleet.driver);
  await openNotificationSettings(phone);
  const warning = phone.getText(/^Notifications are off for Vanround/);
  await expect(warning).toBeVisible();

  await phone.tapButton('Open settings');
  await phone.setPermission('notifications', true);

  await expect(warning).toBeHidden();
});

test('the settings say when the build has no push channel', async ({
  phone,
  fleet,
  page,
}) => {
  await page.evaluate(() => {
    window.simulator.devices.push = null;
  });
  await phone.signIn(fleet.driver);

  await openNotificationSettings(phone);

  await expect(phone.getText(/^This app gets no notifications/)).toBeVisible();
});

test('a tip that is opened during a capture stays open, and the camera closes under it', async ({
  phone,
  fleet,
}) => {
  await arriveAtFirstStop(phone, fleet);
  await phone.tapButton('Add photo');
  const finishCapture = await startBlockedCapture(phone);
  await fleet.addTip(fleet.driver.id);
  await phone.getNotification().click();
  await expect(phone.getButton('Got it')).toBeVisible();

  await finishCapture();
  await waitUntilStored(phone, 'sha256');
  await phone.tapButton('Got it');

  await expect(phone.getButton('Remove photo')).toBeVisible();
});
