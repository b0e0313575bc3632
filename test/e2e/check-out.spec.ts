import { signInOnShift } from './flows/check-in.flow';
import { waitUntilSynced } from './flows/sync.flow';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone, fleet }) => {
  await signInOnShift(phone, fleet);
  await phone.tapButton('End shift');
});

test('check-out closes the shift with its notes and mileage', async ({
  phone,
  fleet,
}) => {
  await phone.getField('End mileage (optional)').fill('50 180');
  await phone.getField('Notes (optional)').fill('  Washer fluid is low ');

  await phone.tapButton('End shift');

  await expect(phone.getText('Off shift')).toBeVisible();
  await waitUntilSynced(phone);
  expect(await fleet.dispatch.list('/shifts')).toMatchObject([
    { state: 'closed', endMileageKm: 50_180, notes: 'Washer fluid is low' },
  ]);
});

test('an end mileage below the last reading is refused with that reading', async ({
  phone,
}) => {
  await phone.getField('End mileage (optional)').fill('49900');

  await phone.tapButton('End shift');

  await expect(
    phone.getText('That is below the last reading of 50,000 km'),
  ).toBeVisible();
});

test('an increase above 1,000 km is stored after a confirmation', async ({
  phone,
  fleet,
}) => {
  await phone.getField('End mileage (optional)').fill('51001');
  await phone.tapButton('End shift');

  await phone.tapButton('Yes, it is right');

  await expect
    .poll(() => fleet.dispatch.list('/shifts'))
    .toMatchObject([{ endMileageKm: 51_001 }]);
});

test('notes above 1,000 characters are refused and not cut off', async ({
  phone,
}) => {
  await phone.getField('Notes (optional)').fill('x'.repeat(1001));

  await expect(phone.getText(/^Too long: 1,001 of 1,000/)).toBeVisible();
  await expect(phone.getButton('End shift')).toBeDisabled();
});

test('notes are stored although dispatch closed the shift meanwhile', async ({
  phone,
  fleet,
}) => {
  await phone.getField('Notes (optional)').fill('Keys are in the box');
  const [shift] = await fleet.dispatch.list('/shifts');
  await fleet.dispatch.post(`/shifts/${shift.id}/close`, {});
  await phone.returnToForeground();

  await phone.tapButton('End shift');

  await expect
    .poll(() => fleet.dispatch.list('/shifts'))
    .toMatchObject([{ notes: 'Keys are in the box' }]);
});
