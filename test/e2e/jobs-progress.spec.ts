import { HOUR_MS } from '../../dev/fleet/fleet-client';
import { SAMPLE_STOPS } from '../../dev/fleet/sample-stops';
import {
  addBarcode,
  addSignature,
  arriveAtFirstStop,
  arriveAtStop,
  failStop,
  fetchJob,
  fetchStop,
  openNewJob,
} from './flows/job.flow';
import { doubleTap, getCard } from './flows/navigation.flow';
import { expect, test } from './support/fixtures';

test(
  'a job completes once every stop is delivered or failed',
  { tag: '@acceptance' },
  async ({ phone, fleet }) => {
    const { job } = await arriveAtFirstStop(phone, fleet);
    await addSignature(phone);
    await phone.tapButton('Delivered');
    await arriveAtStop(phone, job.stops[1]);
    await failStop(phone, 'Nobody home');
    await expect(phone.getButton('Complete job')).toBeDisabled();
    await arriveAtStop(phone, job.stops[2]);
    await failStop(phone, 'No access');

    await phone.tapButton('Complete job');

    await expect(phone.getText('Completed')).toBeVisible();
    await expect
      .poll(() => fetchJob(fleet, job))
      .toMatchObject({
        status: 'completed',
        stops: [
          { status: 'delivered' },
          { status: 'failed', failReason: 'nobody_home' },
          { status: 'failed', failReason: 'no_access' },
        ],
      });
  },
);

test('a stop cannot fail without a reason', async ({ phone, fleet }) => {
  await arriveAtFirstStop(phone, fleet);

  await phone.tapButton('Failed');

  await expect(phone.getButton('Mark as failed')).toBeDisabled();
});

test('changes made offline arrive with their original time after a restart', async ({
  phone,
  fleet,
  page,
}) => {
  const job = await openNewJob(phone, fleet, {
    stops: SAMPLE_STOPS.slice(0, 1),
  });
  const timestamp = new Date(Date.now() - 3 * HOUR_MS).toISOString();
  await phone.setAirplaneMode(true);
  await page.clock.setFixedTime(timestamp);
  await phone.tapButton('Start job');
  await arriveAtStop(phone, job.stops[0]);
  await addSignature(phone);
  await phone.tapButton('Delivered');
  await phone.tapButton('Complete job');
  await expect(phone.getText('Completed')).toBeVisible();

  await page.clock.setFixedTime(Date.now());
  await phone.restartApp();
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => fetchJob(fleet, job))
    .toMatchObject({
      startedAt: timestamp,
      completedAt: timestamp,
      stops: [{ statusAt: timestamp, proofs: [{ capturedAt: timestamp }] }],
    });
});

test('a double tap counts once and misses the button that appears under it', async ({
  phone,
  fleet,
}) => {
  const job = await openNewJob(phone, fleet, {
    stops: SAMPLE_STOPS.slice(0, 1),
  });
  const [stop] = job.stops;
  await phone.setAirplaneMode(true);

  await phone.getButton('Start job').dblclick();
  await getCard(phone, stop.address).click();
  await phone.getButton('Arrived').dblclick();
  await addSignature(phone);
  await doubleTap(phone.getButton('Delivered'));

  await expect(phone.getButton('Complete job')).toBeEnabled();
  await phone.tapButton('Back');
  await expect(phone.getText('3 pending')).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect(phone.getText('Synced')).toBeVisible();
  expect((await fetchStop(fleet, stop)).changes).toMatchObject([
    { status: 'arrived' },
    { status: 'delivered' },
  ]);
});

test('a delivery that cannot be stored keeps its proof for another try', async ({
  phone,
  fleet,
}) => {
  const { stop } = await arriveAtFirstStop(phone, fleet);
  await addBarcode(phone, 'PARCEL-1');
  await phone.setStorageFull(true);
  await phone.tapButton('Delivered');
  await expect(phone.getText(/^Not saved/)).toBeVisible();

  await phone.setStorageFull(false);
  await phone.tapButton('Delivered');

  await expect
    .poll(() => fetchStop(fleet, stop))
    .toMatchObject({
      status: 'delivered',
      proofs: [{ barcodeValue: 'PARCEL-1' }],
    });
});

test('a stop change that the server refuses is shown on the stop', async ({
  phone,
  fleet,
  page,
}) => {
  const job = await openNewJob(phone, fleet);
  await page.route('**/api/stops/*', route => route.continue({ postData: {} }));
  await phone.tapButton('Start job');

  await arriveAtStop(phone, job.stops[0]);
  await phone.tapButton(/^1 could not be sent/);

  await expect(phone.getText(/^Not sent: /)).toBeVisible();
});
