import { getFleetDate } from '../../dev/fleet/fleet-client';
import {
  ANGLE_TITLES,
  openCheckInCamera,
  openCheckInReview,
  scanVehicle,
  takePhotos,
} from './flows/check-in.flow';
import { takeDamagePhotos } from './flows/incident.flow';
import { chooseOption, getHeading } from './flows/navigation.flow';
import { waitUntilSynced } from './flows/sync.flow';
import { startTapCounter } from './flows/tap-counter';
import { expect, test } from './support/fixtures';

async function createColleagueClient(fleet) {
  const colleague = await fleet.addDriver({
    vehicleIds: [fleet.vehicle.id],
    displayName: 'Marek Nowak',
  });
  return fleet.createDriverClient(colleague);
}

test(
  'a scan and six photos start the shift in 8 taps',
  { tag: '@acceptance' },
  async ({ phone, fleet }) => {
    await phone.signIn(fleet.driver);
    const getTapCount = await startTapCounter(phone);

    await openCheckInReview(phone, fleet.vehicle);
    const submitTimeMs = Date.now();
    await phone.tapButton('Start shift');

    await waitUntilSynced(phone);
    const [shift] = await fleet.dispatch.list('/shifts');
    expect(shift).toMatchObject({
      state: 'active',
      driverId: fleet.driver.id,
      vehicleId: fleet.vehicle.id,
      reviewReason: null,
    });
    expect(shift.photos.map(photo => photo.angle).sort()).toEqual([
      'back',
      'cargo',
      'dashboard',
      'front',
      'left',
      'right',
    ]);
    expect(Date.parse(shift.startedAt)).toBeGreaterThanOrEqual(submitTimeMs);
    const startTime = new Date(shift.startedAt).toLocaleTimeString('en-GB', {
      timeStyle: 'short',
      timeZone: 'Europe/Berlin',
    });
    await expect(phone.getText(`On shift since ${startTime}`)).toBeVisible();
    expect(await getTapCount()).toBe(8);
  },
);

test(
  'an unassigned vehicle is refused',
  { tag: '@acceptance' },
  async ({ phone, fleet }) => {
    const otherVehicle = await fleet.addVehicle({ plate: 'HH-NL 999' });
    await phone.signIn(fleet.driver);

    await scanVehicle(phone, otherVehicle);

    await expect(
      phone.getText('This vehicle is not assigned to you'),
    ).toBeVisible();
    await expect(phone.getText(/^Your vehicle list is from/)).toBeVisible();
    await expect(phone.getButton('Call dispatch')).toBeVisible();
    expect(await fleet.dispatch.list('/shifts')).toEqual([]);
  },
);

test('a vehicle that was assigned just before the scan is accepted', async ({
  phone,
  fleet,
}) => {
  await phone.signIn(fleet.driver);
  const newVehicle = await fleet.addVehicle({ plate: 'HH-NL 999' });
  await fleet.dispatch.put(`/drivers/${fleet.driver.id}/vehicles`, {
    vehicleIds: [newVehicle.id],
  });

  await scanVehicle(phone, newVehicle);

  await expect(getHeading(phone, 'Front')).toBeVisible();
});

test('a vehicle that is out of service is refused', async ({
  phone,
  fleet,
}) => {
  await phone.signIn(fleet.driver);
  await fleet.dispatch.patch(`/vehicles/${fleet.vehicle.id}`, {
    status: 'out_of_service',
  });

  await scanVehicle(phone, fleet.vehicle);

  await expect(phone.getText('Vehicle is out of service')).toBeVisible();
});

test("a vehicle in another driver's shift is refused", async ({
  phone,
  fleet,
}) => {
  await phone.signIn(fleet.driver);
  await (await createColleagueClient(fleet)).startShift(fleet.vehicle);

  await scanVehicle(phone, fleet.vehicle);

  await expect(
    phone.getText('Vehicle is in use by another driver'),
  ).toBeVisible();
});

test('a driver with an open shift on another phone is refused', async ({
  phone,
  fleet,
}) => {
  await phone.signIn(fleet.driver);
  await phone.showScene('good', 'left');
  await phone.tapButton('Start shift');
  await (await fleet.createDriverClient()).startShift(fleet.vehicle);

  await phone.showLabel(fleet.vehicle);

  await expect(phone.getText('You already have an open shift')).toBeVisible();
});

test('an offline check-in on a vehicle in use is kept for review', async ({
  phone,
  fleet,
}) => {
  await (await createColleagueClient(fleet)).startShift(fleet.vehicle);
  await phone.signIn(fleet.driver);
  await phone.setAirplaneMode(true);
  await openCheckInReview(phone, fleet.vehicle);
  await phone.tapButton('Start shift');
  await expect(phone.getText(/^On shift since/)).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(phone.getText('Dispatch will review this shift')).toBeVisible();
  await waitUntilSynced(phone);
  const [latestShift] = await fleet.dispatch.list('/shifts');
  expect(latestShift).toMatchObject({
    driverId: fleet.driver.id,
    reviewReason: 'vehicle_in_use',
    pendingPhotoIds: [],
  });
});

test('a start mileage with a thousands separator reaches the vehicle', async ({
  phone,
  fleet,
}) => {
  await phone.signIn(fleet.driver);
  await openCheckInReview(phone, fleet.vehicle);

  await phone.getField('Start mileage (optional)').fill('50.120');
  await phone.tapButton('Start shift');

  await waitUntilSynced(phone);
  expect(
    await fleet.dispatch.get(`/vehicles/${fleet.vehicle.id}`),
  ).toMatchObject({ mileageKm: 50_120 });
});

test('a full storage at submit starts no shift and keeps the photos for a retry', async ({
  phone,
  fleet,
}) => {
  await phone.signIn(fleet.driver);
  await openCheckInReview(phone, fleet.vehicle);
  await phone.setStorageFull(true);

  await phone.tapButton('Start shift');

  await expect(phone.getText(/^Not saved/)).toBeVisible();
  expect(await fleet.dispatch.list('/shifts')).toEqual([]);
  await phone.setStorageFull(false);
  await phone.tapButton('Start shift');
  await waitUntilSynced(phone);
  expect(await fleet.dispatch.list('/shifts')).toMatchObject([
    { pendingPhotoIds: [] },
  ]);
});

test('an expired TÜV warns and does not block', async ({ phone, fleet }) => {
  await fleet.dispatch.patch(`/vehicles/${fleet.vehicle.id}`, {
    tuvValidUntil: getFleetDate(-1),
  });
  await phone.signIn(fleet.driver);

  await openCheckInReview(phone, fleet.vehicle);

  await expect(phone.getText(/TÜV has expired/)).toBeVisible();
  await expect(phone.getButton('Start shift')).toBeEnabled();
});

test("the review lists a colleague's report without their name", async ({
  phone,
  fleet,
}) => {
  await (
    await createColleagueClient(fleet)
  ).reportIncident(fleet.vehicle, { type: 'glass' });
  await phone.signIn(fleet.driver);
  await openCheckInCamera(phone, fleet.vehicle);

  await phone.tapButton('Review photos');

  await expect(phone.getText('Known damage: 1 report')).toBeVisible();
  await expect(phone.getText('Glass')).toBeVisible();
  expect(JSON.stringify(await phone.readStorage())).not.toContain('Marek');
});

test('reporting new damage from the review keeps the check-in', async ({
  phone,
  fleet,
}) => {
  await phone.signIn(fleet.driver);
  await scanVehicle(phone, fleet.vehicle);
  await takePhotos(phone, ANGLE_TITLES.slice(0, 1));
  await phone.tapButton('Review photos');

  await phone.tapButton('Report new damage');
  await chooseOption(phone, 'Scratch or dent');
  await takeDamagePhotos(phone, 1);
  await phone.tapButton('Next');
  await phone.tapButton('Submit report');
  await phone.tapButton('Done');

  await expect(phone.getButton('Front: open photo')).toBeVisible();
  await expect(phone.getText('Known damage: 1 report')).toBeVisible();
});

test('closing the scanner while it checks the vehicle starts no check-in', async ({
  phone,
  fleet,
  page,
}) => {
  await page.clock.install();
  await phone.signIn(fleet.driver);
  await page.route('**/me/bootstrap', () => {});
  await scanVehicle(phone, fleet.vehicle);
  await expect(phone.getText('Checking the van…')).toBeVisible();

  await phone.tapButton('Close');
  await page.clock.runFor(2_000);

  await expect(phone.getButton('Start shift')).toBeVisible();
});
