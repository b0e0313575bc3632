import { addBarcode, openJob } from '../flows/job.flow';
import { chooseOption, getCard, getTab } from '../flows/navigation.flow';
import type { Tour } from './tour.interface';

const BARCODE = '00340434161094042557';

export const visitJob: Tour = async ({ phone, fleet, inspectScreen }) => {
  const job = await fleet.addJob(fleet.driver.id, {
    notes: 'Use the loading bay behind the building.',
  });
  await phone.setPermission('notifications', false);
  await phone.signIn(fleet.driver);
  await getTab(phone, 'Jobs').click();
  await inspectScreen(job.reference);
  await chooseOption(phone, 'Cancelled');
  await inspectScreen('No jobs with this status');
  await chooseOption(phone, 'All');
  await openJob(phone, job);
  await inspectScreen('Customer reference');
  await getCard(phone, job.stops[0].address).click();
  await inspectScreen('Start the job before you record this stop.');
  await phone.tapButton('Start job');
  await inspectScreen('Arrived');
  await phone.tapButton('Arrived');
  await phone.tapButton('Delivered');
  await inspectScreen('Add a photo, a signature or a barcode first');
  await phone.tapButton('Failed');
  await chooseOption(phone, 'Nobody home');
  await inspectScreen('Why did it fail?');
  await phone.tapButton('Cancel');

  await phone.tapButton('Add signature');
  await phone.tapButton('Save signature');
  await inspectScreen('Please sign in the box first');
  await phone.drawSignature();
  await phone.tapButton('Save signature');
  await addBarcode(phone, BARCODE);
  await phone.tapButton('Add barcode');
  await inspectScreen('This code is already added');
  await phone.tapButton('Close');
  await phone.tapButton('Add photo');
  await inspectScreen('Show the parcel and where you left it');
  await phone.tapButton('Take photo');
  await inspectScreen(BARCODE);
  await phone.tapButton('Delivered');
  await inspectScreen('2 stops are still open');

  await getCard(phone, job.stops[0].address).click();
  await fleet.dispatch.post(`/jobs/${job.id}/cancel`);
  await phone.returnToForeground();
  await inspectScreen(/^Dispatch cancelled this job\./);
  await phone.showNotification({ type: 'job', jobId: crypto.randomUUID() });
  await phone.getNotification().click();
  await inspectScreen('This job is no longer on your list');
};
