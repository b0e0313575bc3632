import sharp from 'sharp';
import type { DevPage } from './support/dev-page';
import { expect, test } from './support/fixtures';

function clickControl({ controls }: DevPage, name: string) {
  return controls.getByRole('button', { name, exact: true }).click();
}

test.describe('signed in with one click', () => {
  test.beforeEach(async ({ devPage }) => {
    await devPage.phone.getField('Username').waitFor();
    await clickControl(devPage, 'Fill in Ana Popescu');
    await devPage.phone.tapButton('Sign in');
    await devPage.phone.getText('Synced').waitFor();
  });

  test('the automatic camera completes a check-in', async ({ devPage }) => {
    const { phone } = devPage;

    await phone.tapButton('Start shift');
    for (let photoNumber = 1; photoNumber <= 6; photoNumber++) {
      await phone.getText(`Photo ${photoNumber} of 6`).waitFor();
      await phone.tapButton('Take photo');
    }
    await phone.tapButton('Start shift');

    await expect(devPage.getDeskCard('HH-NL 204').getByRole('img')).toHaveCount(
      6,
    );
  });

  test('the torch lights a scene that needs it', async ({ devPage }) => {
    const { phone } = devPage;
    await clickControl(devPage, 'Needs torch');
    await phone.tapButton('Start shift');
    await phone.tapButton('Take photo');
    await expect(phone.getText('Too dark')).toBeVisible();

    await phone.tapButton('Retake');
    await phone.tapButton('Take photo');

    await expect(phone.getText('Photo 2 of 6')).toBeVisible();
  });

  test('a chosen file is the capture', async ({ devPage }) => {
    const { phone, controls } = devPage;
    const buffer = await sharp({
      create: { width: 64, height: 64, channels: 3, background: 'grey' },
    })
      .png()
      .toBuffer();
    await phone.tapButton('Start shift');
    await phone.getText('Photo 1 of 6').waitFor();

    await controls
      .getByLabel('File…')
      .setInputFiles({ name: 'small.png', mimeType: 'image/png', buffer });
    await expect(phone.getCameraPreview().locator('img')).toHaveJSProperty(
      'naturalWidth',
      64,
    );
    await phone.tapButton('Take photo');

    await expect(phone.getText('Photo too small')).toBeVisible();
  });

  test('"Open settings" leads to the switch that lifts the camera blocker', async ({
    devPage,
  }) => {
    const { phone, controls } = devPage;
    const cameraSwitch = controls.getByRole('switch', { name: 'Camera' });
    await phone.setPermission('camera', false);
    await phone.tapButton('Start shift');

    await phone.tapButton('Open settings');
    await expect(cameraSwitch).toBeFocused();
    await cameraSwitch.check();

    await expect(phone.getCameraPreview()).toBeVisible();
  });

  test('airplane mode survives a reload', async ({ devPage, page }) => {
    const airplaneSwitch = devPage.controls.getByLabel('Airplane mode');

    await airplaneSwitch.check();
    await page.reload();

    await expect(airplaneSwitch).toBeChecked();
    await expect(
      page.frameLocator('iframe').getByTestId('sync-indicator'),
    ).toContainText('Offline');
  });
});

test('airplane mode fails a request in flight', async ({ phone, page }) => {
  await page.route('/api/health', () => {});
  const requestSent = page.waitForRequest('/api/health');
  const errorCode = page.evaluate(() =>
    window.simulator.devices
      .httpAdapter({ method: 'get', url: '/api/health' } as never)
      .catch(error => error.code),
  );
  await requestSent;

  await phone.setAirplaneMode(true);

  expect(await errorCode).toBe('ERR_NETWORK');
});
