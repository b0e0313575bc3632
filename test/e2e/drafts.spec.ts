import {
  ANGLE_TITLES,
  scanVehicle,
  signInOnShift,
  takePhotos,
} from './flows/check-in.flow';
import { openDamageReview } from './flows/incident.flow';
import { getCard, getHeading } from './flows/navigation.flow';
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
