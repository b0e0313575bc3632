import {
  addPhoto,
  addSignature,
  arriveAtFirstStop,
  fetchJob,
  fetchStop,
  openNewJob,
} from './flows/job.flow';
import { getCard, getTab } from './flows/navigation.flow';
import { expect, test } from './support/fixtures';

const ACTION_LABELS =
  /^(Start job|Complete job|Arrived|Delivered|Failed|Add .+)$/;

test('a cancelled job is read-only', async ({ phone, fleet }) => {
  const job = await openNewJob(phone, fleet);
  await fleet.dispatch.post(`/jobs/${job.id}/cancel`);
  await phone.tapButton('Refresh');

  await expect(phone.getText('Dispatch cancelled this job')).toBeVisible();
  await expect(phone.getButton(ACTION_LABELS)).toHaveCount(0);

  await getCard(phone, job.stops[0].address).click();
  await expect(phone.getText('Stop 1 of 3')).toBeVisible();
  await expect(phone.getButton(ACTION_LABELS)).toHaveCount(0);
});

test('an offline delivery for a cancelled job gives dispatch its proof', async ({
  phone,
  fleet,
}) => {
  const { job, stop } = await arriveAtFirstStop(phone, fleet);
  await phone.setAirplaneMode(true);
  await addSignature(phone);
  await fleet.dispatch.post(`/jobs/${job.id}/cancel`);
  await phone.tapButton('Delivered');
  await expect(getCard(phone, stop.address)).toContainText('Delivered');

  await phone.setAirplaneMode(false);

  await expect
    .poll(() => fetchStop(fleet, stop))
    .toMatchObject({ status: 'arrived', proofs: [{ kind: 'signature' }] });
  expect((await fetchJob(fleet, job)).status).toBe('cancelled');
  await phone.tapButton('Back');
  await getTab(phone, 'Home').click();
  await expect(phone.getText('Dispatch cancelled this job')).toBeVisible();
});

test('a signature in progress when the job is cancelled reaches dispatch', async ({
  phone,
  fleet,
}) => {
  const { job, stop } = await arriveAtFirstStop(phone, fleet);
  await phone.tapButton('Add signature');
  await phone.drawSignature();
  await fleet.dispatch.post(`/jobs/${job.id}/cancel`);
  await expect(
    phone.screen.getByText('Dispatch cancelled this job', { exact: true }),
  ).toBeAttached();

  await phone.tapButton('Save signature');

  await expect(
    phone.getText(/Anything you recorded still goes to dispatch/),
  ).toBeVisible();
  await expect
    .poll(() => fetchStop(fleet, stop))
    .toMatchObject({
      proofs: [{ kind: 'signature' }],
      changes: [
        { refusal: null },
        { status: 'arrived', refusal: 'job_cancelled' },
      ],
    });
});

test('the unsubmitted photo of a reassigned job moves from the phone to dispatch', async ({
  phone,
  fleet,
}) => {
  const { job, stop } = await arriveAtFirstStop(phone, fleet);
  await addPhoto(phone);
  const otherDriver = await fleet.addDriver();

  await fleet.dispatch.patch(`/jobs/${job.id}`, { driverId: otherDriver.id });

  await expect(
    phone.getText('This stop is no longer on your list'),
  ).toBeVisible();
  await expect
    .poll(() => fetchStop(fleet, stop))
    .toMatchObject({
      proofs: [
        { driverId: fleet.driver.id, photo: { uploadState: 'uploaded' } },
      ],
    });
  await expect.poll(() => phone.listFilePaths()).toEqual([]);
});
