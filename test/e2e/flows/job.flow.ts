import { expect } from '@playwright/test';
import type { Job, Stop } from '@vanround/contract';
import type {
  CreateJobRequest,
  DispatchJob,
  DispatchStop,
} from '@vanround/contract/dispatch';
import type { Phone } from '../support/phone';
import type { TestFleet } from '../support/test-fleet';
import { chooseOption, getCard, getTab } from './navigation.flow';

export function fetchJob(fleet: TestFleet, job: Job) {
  return fleet.dispatch.get<DispatchJob>(`/jobs/${job.id}`);
}

export function fetchStop(fleet: TestFleet, stop: Stop) {
  return fleet.dispatch.get<DispatchStop>(`/stops/${stop.id}`);
}

export async function openJob(phone: Phone, job: Job) {
  await getTab(phone, 'Jobs').click();
  await getCard(phone, job.reference).click();
}

/** Assigns a job, signs in and leaves the app on Job detail. */
export async function openNewJob(
  phone: Phone,
  fleet: TestFleet,
  fields: Partial<CreateJobRequest> = {},
) {
  const job = await fleet.addJob(fleet.driver.id, fields);
  await phone.signIn(fleet.driver);
  await openJob(phone, job);
  return job;
}

export async function arriveAtStop(phone: Phone, stop: Stop) {
  await getCard(phone, stop.address).click();
  await phone.tapButton('Arrived');
  await expect(phone.getText('Proof of delivery')).toBeVisible();
}

/** Leaves the app on the first stop of a new job, once the server has the arrival. */
export async function arriveAtFirstStop(phone: Phone, fleet: TestFleet) {
  const job = await openNewJob(phone, fleet);
  const [stop] = job.stops;
  await phone.tapButton('Start job');
  await arriveAtStop(phone, stop);
  await expect
    .poll(() => fetchStop(fleet, stop))
    .toMatchObject({ status: 'arrived' });
  return { job, stop };
}

export async function addSignature(phone: Phone, strokeCount = 1) {
  await phone.tapButton('Add signature');
  for (let index = 0; index < strokeCount; index++) {
    await phone.drawSignature();
  }
  await phone.tapButton('Save signature');
  await expect(phone.getButton('Remove signature')).toBeVisible();
}

export async function addPhoto(phone: Phone) {
  await phone.tapButton('Add photo');
  await phone.tapButton('Take photo');
  await expect(phone.getButton('Remove photo')).toBeVisible();
}

export async function addBarcode(phone: Phone, value: string) {
  await phone.showBarcode(value);
  await phone.tapButton('Add barcode');
  await expect(phone.getText(value)).toBeVisible();
}

export async function failStop(phone: Phone, reason: string) {
  await phone.tapButton('Failed');
  await chooseOption(phone, reason);
  await phone.tapButton('Mark as failed');
}
