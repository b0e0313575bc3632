import type { MileageReading, Vehicle } from '@vanround/contract';
import { getFleetDate } from '../../dev/fleet/fleet-client';
import { getCard, getTab } from './flows/navigation.flow';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import type { TestFleet } from './support/test-fleet';

const RED = 'rgb(185, 28, 28)';
const AMBER = 'rgb(146, 64, 14)';
const GREEN = 'rgb(22, 101, 52)';

async function openMileageForm(phone: Phone, fleet: TestFleet) {
  await phone.signIn(fleet.driver);
  await getTab(phone, 'Vehicles').click();
  await getCard(phone, fleet.vehicle.plate).click();
  await phone.tapButton('Update mileage');
}

async function enterMileage(phone: Phone, text: string) {
  await phone.getField('Odometer reading').fill(text);
  await phone.tapButton('Save mileage');
}

async function fetchMileage({ dispatch, vehicle }: TestFleet) {
  return (await dispatch.get<Vehicle>(`/vehicles/${vehicle.id}`)).mileageKm;
}

function listReadings({ dispatch, vehicle }: TestFleet) {
  return dispatch.list<MileageReading>(`/vehicles/${vehicle.id}/mileage`);
}

test(
  '49,900 km is rejected and 50,120 km updates the mileage',
  { tag: '@acceptance' },
  async ({ phone, fleet }) => {
    await openMileageForm(phone, fleet);

    await enterMileage(phone, '49,900');
    await expect(
      phone.getText('That is below the last reading of 50,000 km'),
    ).toBeVisible();

    await enterMileage(phone, '50,120');
    await expect(phone.getText('50,120 km')).toHaveCount(2);
    await expect.poll(() => fetchMileage(fleet)).toBe(50_120);
    expect(await listReadings(fleet)).toMatchObject([
      { km: 50_120, source: 'manual' },
    ]);
  },
);

test('an increase over 2,000 km is rejected', async ({ phone, fleet }) => {
  await openMileageForm(phone, fleet);

  await enterMileage(phone, '52001');

  await expect(phone.getText(/^That is over 2,000 km above/)).toBeVisible();
});

test('an increase over 1,000 km is stored only after confirmation', async ({
  phone,
  fleet,
}) => {
  await openMileageForm(phone, fleet);
  await enterMileage(phone, '51.001');
  await expect(phone.getText('Is 51,001 km right?')).toBeVisible();
  expect(await fetchMileage(fleet)).toBe(50_000);

  await phone.tapButton('Yes, it is right');

  await expect.poll(() => fetchMileage(fleet)).toBe(51_001);
});

test('a lower mileage is accepted after dispatch voids a typo', async ({
  phone,
  fleet,
}) => {
  await openMileageForm(phone, fleet);
  await enterMileage(phone, '50,920');
  await expect.poll(() => fetchMileage(fleet)).toBe(50_920);
  const [typo] = await listReadings(fleet);
  await fleet.dispatch.post(`/mileage/${typo.id}/void`);
  await phone.tapButton('Refresh');
  await expect(phone.getText('50,920 km')).toHaveCount(0);

  await phone.tapButton('Update mileage');
  await enterMileage(phone, '50,250');

  await expect(phone.getText('50,250 km')).toHaveCount(2);
  await expect.poll(() => fetchMileage(fleet)).toBe(50_250);
});

test('a mileage entered offline arrives with its original time', async ({
  phone,
  fleet,
  page,
}) => {
  const recordedAt = new Date().toISOString();
  await openMileageForm(phone, fleet);
  await phone.setAirplaneMode(true);
  await page.clock.setFixedTime(recordedAt);
  await enterMileage(phone, '50 120');
  await expect(phone.getText('Waiting to send')).toBeVisible();

  await page.clock.setFixedTime(Date.now());
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => listReadings(fleet))
    .toMatchObject([{ km: 50_120, recordedAt }]);
});

test('the TÜV colour changes after the last day and after day 30', async ({
  phone,
  fleet,
  page,
}) => {
  const cases = [
    { tuvValidUntil: '2027-01-07', label: 'TÜV expired', color: RED },
    { tuvValidUntil: '2027-01-08', label: 'TÜV ends today', color: AMBER },
    { tuvValidUntil: '2027-02-07', label: 'TÜV in 30 days', color: AMBER },
    { tuvValidUntil: '2027-02-08', label: 'TÜV 02/2027', color: GREEN },
  ];
  const vehicles = await Promise.all(
    cases.map(({ tuvValidUntil }) => fleet.addVehicle({ tuvValidUntil })),
  );
  const driver = await fleet.addDriver({
    vehicleIds: vehicles.map(({ id }) => id),
  });
  // Still 7 January in UTC.
  await page.clock.setFixedTime('2027-01-08T00:30:00+01:00');
  await phone.signIn(driver);
  await getTab(phone, 'Vehicles').click();

  for (const { label, color } of cases) {
    await expect(phone.getText(label)).toHaveCSS('color', color);
  }
});

test('the list shows the next reminder and the detail shows all', async ({
  phone,
  fleet,
}) => {
  await fleet.addReminder(fleet.vehicle.id, {
    kind: 'Brake check',
    dueDate: getFleetDate(90),
  });
  await fleet.addReminder(fleet.vehicle.id, { dueKm: 50_880 });
  await phone.signIn(fleet.driver);
  await getTab(phone, 'Vehicles').click();

  await getCard(phone, 'Oil change in 880 km').click();

  await expect(
    phone.getText(/^(Oil change|Upcoming|Brake check|Later)$/),
  ).toHaveText(['Oil change', 'Upcoming', 'Brake check', 'Later']);
});
