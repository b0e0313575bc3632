import { signInOnShift } from './flows/check-in.flow';
import { crashDamageCamera, reportDamage } from './flows/incident.flow';
import { getCard, getTab } from './flows/navigation.flow';
import { getSyncIndicator, waitUntilSynced } from './flows/sync.flow';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone, fleet }) => {
  await signInOnShift(phone, fleet);
  await phone.setAirplaneMode(true);
  await reportDamage(phone);
  await expect(phone.getText('Location added')).toBeVisible();
  await phone.tapButton('Done');
});

test.describe('the uploads screen', () => {
  test.beforeEach(({ phone }) => getSyncIndicator(phone).click());

  test('lists each unsent item with its last error and next try', async ({
    phone,
  }) => {
    await expect(phone.getText('Damage report')).toBeVisible();
    await expect(phone.getText('Damage photo')).toBeVisible();
    await expect(phone.getText('Last try: No connection')).toBeVisible();
    await expect(phone.getText(/^Next try at \d\d:\d\d$/)).toBeVisible();
    await expect(phone.getText(/^Last sync: /)).toBeVisible();
  });

  test('says what each item is waiting for', async ({ phone }) => {
    await expect(phone.getText('Waiting for signal')).toBeVisible();
    await expect(phone.getText('Goes after: Damage report')).toBeVisible();
  });

  test('keeps Back clear of a toast', async ({ phone }) => {
    const toast = phone.getText(/^Could not update/);
    await phone.tapButton('Send now');
    // Waits for the end of its animation.
    await toast.hover();

    const backBox = (await phone.getButton('Back').boundingBox())!;
    const toastBox = (await toast.boundingBox())!;

    expect(toastBox.y).toBeGreaterThan(backBox.y + backBox.height);
  });

  test('names a Wi-Fi login page, and sends on "Send now" once it is gone', async ({
    phone,
    page,
  }) => {
    await page.route('**/api/**', route =>
      route.fulfill({ contentType: 'text/html', body: '<h1>Log in</h1>' }),
    );
    await phone.setAirplaneMode(false);
    await expect(phone.getText(/This Wi-Fi may need a login/)).toBeVisible();
    // With the clock stopped, no backoff elapses, so only the button can cause the retry.
    await page.clock.setFixedTime(Date.now());
    await page.unrouteAll();

    await phone.tapButton('Send now');

    await expect(phone.getText('Everything is sent')).toBeVisible();
  });
});

test.describe('a photo that lost its file', () => {
  test.beforeEach(async ({ phone }) => {
    const [photoPath] = await phone.listFilePaths();
    await phone.deleteFile(photoPath);
    await getSyncIndicator(phone).click();
    await phone.setAirplaneMode(false);
    await expect(
      phone.getText('Not sent: The photo is no longer on this phone'),
    ).toBeVisible();
  });

  test('is discarded only after a confirmation', async ({ phone, fleet }) => {
    await phone.tapButton('Discard');
    await phone.tapButton('Discard for good');

    await expect(phone.getText('Everything is sent')).toBeVisible();
    expect(await fleet.dispatch.list('/incidents')).toMatchObject([
      { pendingPhotoIds: [expect.any(String)] },
    ]);
  });

  test('is not said to be waiting for a signal once it is discarded', async ({
    phone,
  }) => {
    await phone.tapButton('Discard');
    await phone.tapButton('Discard for good');
    await phone.setAirplaneMode(true);
    await phone.tapButton('Back');

    await getCard(phone, 'Your reports').click();
    await getCard(phone, 'HH-NL 204').click();

    await expect(phone.getText('0 of 1 uploaded')).toBeVisible();
    await expect(phone.getText(/The rest goes by itself/)).toBeHidden();
  });

  test('gets its own warning before a sign-out', async ({ phone }) => {
    await phone.tapButton('Back');
    await getTab(phone, 'Account').click();

    await phone.tapButton('Sign out');

    await expect(phone.getText(/will not go by themselves/)).toBeVisible();
  });
});

test('a corrupt snapshot shows a way forward that keeps the outbox', async ({
  phone,
  fleet,
}) => {
  await phone.writeStorage({
    [`driver/${fleet.driver.id}/snapshot`]: '{"data":',
  });
  await phone.restartApp();
  await expect(phone.getText('Some saved data is damaged')).toBeVisible();
  await phone.setAirplaneMode(false);

  await phone.tapButton('Continue with the rest');

  await waitUntilSynced(phone);
  expect(await fleet.dispatch.list('/incidents')).toMatchObject([
    { pendingPhotoIds: [] },
  ]);
});

test('a crash in a screen shows a way back and keeps the outbox', async ({
  phone,
  fleet,
}) => {
  await crashDamageCamera(phone);

  await phone.tapButton('Back to Home');

  await phone.setAirplaneMode(false);
  await waitUntilSynced(phone);
  expect(await fleet.dispatch.list('/incidents')).toMatchObject([
    { pendingPhotoIds: [] },
  ]);
});
