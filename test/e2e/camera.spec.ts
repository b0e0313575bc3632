import { writeFile } from 'node:fs/promises';
import { openCheckInCamera, takePhotos } from './flows/check-in.flow';
import { getHeading } from './flows/navigation.flow';
import { expect, test } from './support/fixtures';

test.beforeEach(({ phone, fleet }) => phone.signIn(fleet.driver));

test.describe('without the camera permission', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.setPermission('camera', false);
    await phone.tapButton('Start shift');
  });

  test('the blocker opens the settings', async ({ phone }) => {
    await phone.tapButton('Open settings');

    expect(await phone.getDeviceCalls()).toContain('openSettings');
  });

  test('granting it in the settings continues the check-in', async ({
    phone,
  }) => {
    await expect(phone.getText('Camera access is off')).toBeVisible();

    await phone.setPermission('camera', true);

    await expect(getHeading(phone, 'Front')).toBeVisible();
  });
});

test.describe('during a check-in', () => {
  test.beforeEach(({ phone, fleet }) =>
    openCheckInCamera(phone, fleet.vehicle),
  );

  test(
    'a dark photo is refused and Start stays disabled',
    { tag: '@acceptance' },
    async ({ phone }) => {
      await phone.showScene('dark');

      await phone.tapButton('Take photo');

      await expect(phone.getText('Too dark')).toBeVisible();
      await phone.tapButton('Retake');
      await phone.tapButton('Review photos');
      await expect(phone.getButton('Start shift')).toBeDisabled();
      expect(await phone.listFilePaths()).toEqual([]);
    },
  );

  test('a blurry photo is shown with the reason and advice', async ({
    phone,
  }) => {
    await phone.showScene('blurry');

    await phone.tapButton('Take photo');

    await expect(phone.screen.getByRole('alert')).toContainText(
      /Too blurry.*hold still/,
    );
    await expect(phone.screen.getByAltText('The refused photo')).toBeAttached();
  });

  test('a small photo is refused', async ({ phone }) => {
    await phone.showScene('small');

    await phone.tapButton('Take photo');

    await expect(phone.getText('Photo too small')).toBeVisible();
  });

  test('a file that is not an image asks for a retake', async ({
    phone,
  }, testInfo) => {
    const filePath = testInfo.outputPath('text.jpg');
    await writeFile(filePath, 'not an image');
    await phone.showFile(filePath);

    await phone.tapButton('Take photo');

    await expect(phone.getText('The photo did not come out')).toBeVisible();
  });

  test('the torch comes on after a dark photo and stays on for the next angle', async ({
    phone,
  }) => {
    await phone.showScene('unlit');
    await phone.tapButton('Take photo');
    await phone.tapButton('Retake');

    await takePhotos(phone, ['Front']);

    await expect(getHeading(phone, 'Back')).toBeVisible();
    await expect(phone.getCameraPreview()).toHaveAttribute(
      'data-torch',
      'true',
    );
  });

  test('the third refusal offers help and no way around the gate', async ({
    phone,
  }) => {
    await phone.showScene('dark');

    for (const name of [
      'Take photo',
      'Retake',
      'Take photo',
      'Retake',
      'Take photo',
    ]) {
      await phone.tapButton(name);
    }

    await expect(phone.getText(/Move to a lamp/)).toBeVisible();
    await expect(phone.getButton('Call dispatch')).toBeVisible();
    await expect(phone.getButton('Keep this photo')).toBeHidden();
  });

  test('a retake from the review replaces the file', async ({ phone }) => {
    await takePhotos(phone, ['Front']);
    const [originalPath] = await phone.listFilePaths();
    await phone.tapButton('Review photos');
    await phone.tapButton('Front: open photo');

    await phone.tapButton('Retake');
    await takePhotos(phone, ['Front']);

    const paths = await phone.listFilePaths();
    expect(paths).toHaveLength(1);
    expect(paths).not.toContain(originalPath);
  });

  test('a full storage refuses the photo with a plain message', async ({
    phone,
  }) => {
    await phone.setStorageFull(true);

    await phone.tapButton('Take photo');

    await expect(phone.getText('Photo not saved')).toBeVisible();
    await expect(getHeading(phone, 'Front')).toBeVisible();
  });

  test('a camera failure offers a retry', async ({ phone }) => {
    await phone.breakCamera();

    await expect(phone.getText('The camera stopped')).toBeVisible();
    await expect(phone.getButton('Try again')).toBeVisible();
  });
});
