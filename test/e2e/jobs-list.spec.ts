import { getFleetDate } from '../../dev/fleet/fleet-client';
import { openNewJob } from './flows/job.flow';
import { chooseOption, getCard, getTab } from './flows/navigation.flow';
import { expect, test } from './support/fixtures';

function createWindow(dayOffset: number) {
  const date = getFleetDate(dayOffset);
  return { windowStart: `${date}T07:00:00Z`, windowEnd: `${date}T11:00:00Z` };
}

test("Home counts only today's jobs that are not cancelled", async ({
  phone,
  fleet,
}) => {
  await fleet.addJob(fleet.driver.id);
  await fleet.addJob(fleet.driver.id, createWindow(2));
  const cancelledJob = await fleet.addJob(fleet.driver.id);
  await fleet.dispatch.post(`/jobs/${cancelledJob.id}/cancel`);
  await phone.signIn(fleet.driver);

  await expect(phone.getText('1 job today')).toBeVisible();
});

test('the status filter hides the other jobs', async ({ phone, fleet }) => {
  await fleet.addJob(fleet.driver.id, {
    reference: 'NL-1',
    ...createWindow(2),
  });
  const cancelledJob = await fleet.addJob(fleet.driver.id, {
    reference: 'NL-2',
  });
  await fleet.dispatch.post(`/jobs/${cancelledJob.id}/cancel`);
  await phone.signIn(fleet.driver);
  await getTab(phone, 'Jobs').click();

  const expectedTexts = {
    Assigned: ['NL-1'],
    Cancelled: ['NL-2'],
    Completed: ['No jobs with this status'],
    All: ['NL-2', 'NL-1'],
  };
  for (const [name, texts] of Object.entries(expectedTexts)) {
    await chooseOption(phone, name);
    await expect(phone.getText(/^(NL-|No jobs)/)).toHaveText(texts);
  }
});

test('Refresh fetches a job for which no push arrives', async ({
  phone,
  fleet,
  page,
}) => {
  await page.route('**/me/device', route => route.abort());
  await phone.signIn(fleet.driver);
  await getTab(phone, 'Jobs').click();
  const job = await fleet.addJob(fleet.driver.id);
  await expect(phone.getText('No jobs yet')).toBeVisible();

  await phone.tapButton('Refresh');

  await expect(getCard(phone, job.reference)).toBeVisible();
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'Europe/Bucharest' });

  test("a job's window is in the fleet's time", async ({ phone, fleet }) => {
    await openNewJob(phone, fleet, {
      windowStart: '2099-01-08T07:00:00Z',
      windowEnd: '2099-01-08T11:00:00Z',
    });

    await expect(phone.getText('08:00–12:00')).toBeVisible();
  });
});

test('a map marker opens its stop', async ({ phone, fleet }) => {
  await openNewJob(phone, fleet);

  await phone.screen.getByTestId('map-marker-2').click();

  await expect(phone.getText('Stop 2 of 3')).toBeVisible();
});

test('the stop list works in a build without a map', async ({
  phone,
  fleet,
  page,
}) => {
  await page.evaluate(() => {
    window.simulator.devices.RouteMap = null;
  });
  const job = await openNewJob(phone, fleet);

  await getCard(phone, job.stops[2].address).click();

  await expect(phone.getText('Stop 3 of 3')).toBeVisible();
  await expect(phone.screen.getByTestId('map-marker-1')).toHaveCount(0);
});

test('a job of 200 stops mounts only the rows near the viewport', async ({
  phone,
  fleet,
}) => {
  const stops = Array.from({ length: 200 }, (_, index) => ({
    address: `Osterstraße ${index + 1}`,
    lat: 53.5 + index / 1_000,
    lng: 10,
  }));
  await openNewJob(phone, fleet, { stops });
  await expect(phone.screen.getByTestId('map-marker-200')).toBeAttached();
  await expect(phone.getText('Osterstraße 12')).toBeAttached();

  expect(await getCard(phone, 'Osterstraße').count()).toBeLessThan(40);
});
