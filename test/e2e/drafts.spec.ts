import {
  ANGLE_TITLES,
  scanVehicle,
  signInOnShift,
  takePhotos,
} from './flows/check-in.flow';
import { openDamageReview } from './flows/incident.flow';
import {
  chooseOption,
  getCard,
  getHeading,
  getTab,
} from './flows/navigation.flow';
import { startBlockedCapture } from './flows/photo.flow';
import { waitUntilStored, waitUntilSynced } from './flows/sync.flow';
import { expect, test } from './support/fixtures';

test.describe('a check-in with one photo', () => {
  test.beforeEach(async ({ phone, fleet }) => {
    await phone.signIn(fleet.driver);
    await scanVehicle(phone, fleet.vehicle);
    await takePhotos(phone, ['Front']);
  });

  test('resumes at the next angle after a kill', async ({ phone, fleet }) => {
    await phone.restartApp();

    await phone.tapButton('Continue check-in');
    await takePhotos(phone, ANGLE_TITLES.slice(1));
    await phone.tapButton('Start shift');

    await waitUntilSynced(phone);
    expect(await fleet.dispatch.list('/shifts')).toMatchObject([
      { pendingPhotoIds: [] },
    ]);
  });

  test('can be kept on leaving', async ({ phone }) => {
    await phone.tapButton('Close');
    await phone.tapButton('Keep for later');

    await expect(
      phone.getText('HH-NL 204 · 1 of 6 photos taken'),
    ).toBeVisible();
  });

  test('leaves no file when it is discarded', async ({ phone }) => {
    await phone.tapButton('Close');
    await phone.tapButton('Discard');

    await expect(phone.getButton('Start shift')).toBeVisible();
    expect(await phone.listFilePaths()).toEqual([]);
  });

  test('starts over after an hour', async ({ phone, page }) => {
    await page.clock.setSystemTime(Date.now() + 61 * 60_000);

    await phone.restartApp();

    await expect(
      phone.getText(/^Your check-in is over an hour old/),
    ).toBeVisible();
    await expect(phone.getButton('Start shift')).toBeVisible();
    expect(await phone.listFilePaths()).toEqual([]);
  });

  test("leaves only the next check-in's file when it expires during a capture", async ({
    phone,
    page,
  }) => {
    const finishCapture = await startBlockedCapture(phone);
    await page.clock.setSystemTime(Date.now() + 61 * 60_000);
    await phone.returnToForeground();

    await finishCapture();
    await takePhotos(phone, ['Front']);

    expect(await phone.listFilePaths()).toHaveLength(1);
  });

  test('does not carry a refusal past its expiry', async ({ phone, page }) => {
    await phone.showScene('blurry');
    await phone.tapButton('Take photo');
    await expect(phone.getText('Too blurry')).toBeVisible();
    await phone.showScene('good');

    await page.clock.setSystemTime(Date.now() + 61 * 60_000);
    await phone.returnToForeground();

    await expect(getHeading(phone, 'Front')).toBeVisible();
    await expect(phone.getButton('Take photo')).toBeVisible();
  });
});

test.describe('a damage report with one photo', () => {
  test.beforeEach(async ({ phone, fleet }) => {
    await signInOnShift(phone, fleet);
    await openDamageReview(phone);
  });

  test('resumes with its photo and description after a kill', async ({
    phone,
    fleet,
  }) => {
    await phone.getField('Description (optional)').fill('Hit a bollard');
    await waitUntilStored(phone, 'Hit a bollard');

    await phone.restartApp();
    await phone.tapButton(/^Continue your report/);
    await phone.tapButton('Submit report');

    await expect
      .poll(() => fleet.dispatch.list('/incidents'))
      .toMatchObject([{ description: 'Hit a bollard', pendingPhotoIds: [] }]);
  });

  test('leaves no file when it is discarded', async ({ phone }) => {
    await phone.tapButton('Back');
    await phone.tapButton('Discard');

    await expect(phone.getButton('End shift')).toBeVisible();
    expect(await phone.listFilePaths()).toEqual([]);
  });

  test('is kept when the question about it is cancelled', async ({ phone }) => {
    await phone.tapButton('Back');
    await phone.tapButton('Keep for later');

    await phone.tapButton('Report damage');
    await phone.tapButton('Cancel');

    await expect(getCard(phone, 'Not submitted')).toBeVisible();
  });

  test('is named as unsubmitted before a sign-out', async ({ phone }) => {
    await phone.tapButton('Back');
    await phone.tapButton('Keep for later');
    await getTab(phone, 'Account').click();

    await phone.tapButton('Sign out');

    await expect(
      phone.getText(/^Your damage report is not submitted/),
    ).toBeVisible();
  });

  test('keeps a change of vehicle when the driver goes back', async ({
    phone,
    fleet,
  }) => {
    const vehicle = await fleet.addVehicle({ plate: 'HH-NL 117' });
    await fleet.dispatch.put(`/drivers/${fleet.driver.id}/vehicles`, {
      vehicleIds: [vehicle.id],
    });
    await phone.returnToForeground();
    await phone.getField('Description (optional)').fill('Hit a bollard');
    await phone.tapButton('Photo 1: open photo');
    await phone.tapButton('Remove photo');
    await getCard(phone, 'Scratch or dent').click();
    await getCard(phone, 'Change van').click();
    await chooseOption(phone, vehicle.plate);

    await phone.tapButton('Back');

    await expect(getCard(phone, 'Scratch or dent')).toContainText(
      vehicle.plate,
    );
  });

  test('is replaced by a new report only after a question', async ({
    phone,
  }) => {
    await phone.tapButton('Back');
    await phone.tapButton('Keep for later');

    await phone.tapButton('Report damage');
    await phone.tapButton('Discard it and start again');

    await expect(getHeading(phone, 'What happened?')).toBeVisible();
    expect(await phone.listFilePaths()).toEqual([]);
  });
});

test('check-out notes survive a kill', async ({ phone, fleet }) => {
  await signInOnShift(phone, fleet);
  await phone.tapButton('End shift');
  await phone.getField('Notes (optional)').fill('Washer fluid is low');
  await waitUntilStored(phone, 'Washer fluid is low');

  await phone.restartApp();
  await phone.tapButton('End shift');

  await expect(phone.getField('Notes (optional)')).toHaveValue(
    'Washer fluid is low',
  );
});
