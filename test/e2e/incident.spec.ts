import { createHash } from 'node:crypto';
import { signInOnShift, takePhotos } from './flows/check-in.flow';
import {
  openDamageCamera,
  openDamageReview,
  reportDamage,
  takeDamagePhotos,
} from './flows/incident.flow';
import { chooseOption, getHeading, getOption } from './flows/navigation.flow';
import { getUnsentStrip, waitUntilSynced } from './flows/sync.flow';
import { startTapCounter } from './flows/tap-counter';
import { expect, test } from './support/fixtures';

const POSITION = { lat: 53.5511, lng: 9.9937, accuracyM: 8 };

async function downloadHash(url: string) {
  const response = await fetch(url);
  return createHash('sha256')
    .update(Buffer.from(await response.arrayBuffer()))
    .digest('hex');
}

test('off shift, the driver picks the vehicle', async ({ phone, fleet }) => {
  await phone.signIn(fleet.driver);
  await phone.tapButton('Report damage');

  await chooseOption(phone, fleet.vehicle.plate);
  await chooseOption(phone, 'Tyre');
  await takeDamagePhotos(phone, 1);
  await phone.tapButton('Next');
  await phone.tapButton('Submit report');

  await expect
    .poll(() => fleet.dispatch.list('/incidents'))
    .toMatchObject([
      { vehicleId: fleet.vehicle.id, type: 'tyre', shiftId: null },
    ]);
});

test.describe('on shift', () => {
  let shift;

  test.beforeEach(async ({ phone, fleet }) => {
    shift = await signInOnShift(phone, fleet);
    await phone.setPosition(POSITION);
  });

  test(
    'an incident that was queued offline is sent with its photos when the signal returns',
    { tag: '@acceptance' },
    async ({ phone, fleet }) => {
      await phone.setAirplaneMode(true);
      await reportDamage(phone, 2);
      await expect(phone.getText('Location added')).toBeVisible();
      await expect(phone.getText('Report saved')).toBeVisible();
      await phone.restartApp();
      await expect(getUnsentStrip(phone)).toContainText('3 pending');
      await expect(
        phone.getText('Scratch or dent · Waiting to send'),
      ).toBeVisible();
      expect(await fleet.dispatch.list('/incidents')).toEqual([]);

      await phone.setAirplaneMode(false);

      await waitUntilSynced(phone);
      await expect(phone.getText('Scratch or dent · Sent')).toBeVisible();
      const incidents = await fleet.dispatch.list('/incidents');
      expect(incidents).toMatchObject([
        {
          state: 'submitted',
          shiftId: shift.id,
          locationStatus: 'captured',
          ...POSITION,
        },
      ]);
      expect(incidents[0].photos).toHaveLength(2);
      for (const photo of incidents[0].photos) {
        expect(await downloadHash(photo.url)).toBe(photo.sha256);
      }
    },
  );

  test(
    'without the location permission, the incident is sent as unavailable',
    { tag: '@acceptance' },
    async ({ phone, fleet }) => {
      await phone.setPermission('location', false);

      await reportDamage(phone);

      await expect(phone.getText('Report sent')).toBeVisible();
      await expect(phone.getText('Location unavailable')).toBeVisible();
      expect(await fleet.dispatch.list('/incidents')).toMatchObject([
        { locationStatus: 'unavailable', lat: null, lng: null },
      ]);
    },
  );

  test('a kill while waiting for the fix sends the incident as unavailable', async ({
    phone,
    fleet,
  }) => {
    await phone.setPosition(null);
    await reportDamage(phone);

    await phone.restartApp();

    await expect
      .poll(() => fleet.dispatch.list('/incidents'))
      .toMatchObject([{ locationStatus: 'unavailable' }]);
    expect(await phone.getDeviceCalls()).not.toContain('getCurrentPosition');
  });

  test('location is read once, and only at submit', async ({ phone }) => {
    const countFixes = async () =>
      (await phone.getDeviceCalls()).filter(
        call => call === 'getCurrentPosition',
      ).length;
    await openDamageReview(phone);
    expect(await countFixes()).toBe(0);

    await phone.tapButton('Submit report');

    await expect(phone.getText('Report sent')).toBeVisible();
    expect(await countFixes()).toBe(1);
  });

  test('a report takes 6 taps from Home and back', async ({ phone }) => {
    const getTapCount = await startTapCounter(phone);

    await reportDamage(phone);
    await phone.tapButton('Done');

    await expect(getHeading(phone, 'Home')).toBeVisible();
    expect(await getTapCount()).toBe(6);
  });

  test("the shift's vehicle is preselected", async ({ phone, fleet }) => {
    await phone.tapButton('Report damage');

    await phone.tapButton(/Change van/);

    await expect(getOption(phone, fleet.vehicle.plate)).toBeChecked();
  });

  test('a double tap on submit creates one incident', async ({
    phone,
    fleet,
  }) => {
    await openDamageReview(phone);

    await phone.getButton('Submit report').dblclick();

    await expect.poll(() => phone.listFilePaths()).toEqual([]);
    expect(await fleet.dispatch.list('/incidents')).toHaveLength(1);
  });

  test('the confirmation follows the report until dispatch has seen it', async ({
    phone,
    fleet,
  }) => {
    await reportDamage(phone);
    await expect(phone.getText('1 of 1 uploaded')).toBeVisible();
    const [incident] = await fleet.dispatch.list('/incidents');

    await fleet.dispatch.post(`/incidents/${incident.id}/acknowledge`);

    await expect(phone.screen.getByTestId('incident-step')).toHaveText([
      /Saved on this phone$/,
      /Location addedWithin 8 m$/,
      /Dispatch notified\d\d:\d\d$/,
      /Photos1 of 1 uploaded$/,
      /Seen by dispatch\d\d:\d\d$/,
    ]);
  });

  test('a recent report can be opened again', async ({ phone, fleet }) => {
    await (
      await fleet.createDriverClient()
    ).reportIncident(fleet.vehicle, {
      type: 'glass',
      description: 'Stone chip',
    });
    await phone.returnToForeground();

    await phone.tapButton(/^Your reports/);
    await phone.tapButton(/^Glass/);

    await expect(phone.getText('Stone chip')).toBeVisible();
  });

  test('a collision prompts for the other vehicle, its plate and the scene', async ({
    phone,
  }) => {
    await openDamageCamera(phone, 'Collision');

    await takePhotos(phone, [
      'The damage',
      'The other vehicle',
      'Its number plate',
    ]);

    await expect(getHeading(phone, 'The scene')).toBeVisible();
  });

  test('a collision offers a call to 112 before the first photo', async ({
    phone,
  }) => {
    await openDamageCamera(phone, 'Collision');

    await expect(phone.getButton('Anyone hurt? Call 112')).toBeVisible();
  });

  test('a dark photo can be kept after two refusals, and dispatch sees its verdict', async ({
    phone,
    fleet,
  }) => {
    await phone.showScene('dark');
    await openDamageCamera(phone);
    await phone.tapButton('Take photo');
    await expect(phone.getText('Too dark')).toBeVisible();
    await expect(phone.getButton('Keep this photo')).toBeHidden();

    for (const name of [
      'Retake',
      'Take photo',
      'Keep this photo',
      'Next',
      'Submit report',
    ]) {
      await phone.tapButton(name);
    }

    await expect
      .poll(() => fleet.dispatch.list('/incidents'))
      .toMatchObject([{ photos: [{ qualityVerdict: 'dark' }] }]);
  });

  test('removing the only photo deletes its file and disables submit', async ({
    phone,
  }) => {
    await openDamageReview(phone);
    await phone.tapButton('Photo 1: open photo');

    await phone.tapButton('Remove photo');

    await expect(phone.getButton('Submit report')).toBeDisabled();
    await expect.poll(() => phone.listFilePaths()).toEqual([]);
  });

  test('the tenth photo is the last', async ({ phone }) => {
    await openDamageCamera(phone);
    await takeDamagePhotos(phone, 9);

    await phone.tapButton('Take photo');

    await expect(phone.getButton('Photo 10: open photo')).toBeVisible();
    await expect(phone.getButton('Add photo')).toBeHidden();
  });
});
