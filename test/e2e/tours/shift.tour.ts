import { ANGLE_TITLES, scanVehicle, takePhotos } from '../flows/check-in.flow';
import { getSyncIndicator, waitUntilSynced } from '../flows/sync.flow';
import type { Tour } from './tour.interface';

export const visitScanner: Tour = async ({ phone, fleet, inspectScreen }) => {
  await phone.signIn(fleet.driver);
  await phone.showScene('good', 'left');
  await phone.setPermission('camera', false);
  await phone.tapButton('Start shift');
  await inspectScreen('Camera access is off');
  await phone.setPermission('camera', true);
  await inspectScreen('It scans by itself');
  await phone.showLabel(await fleet.addVehicle({ plate: 'HH-NL 421' }));
  await inspectScreen('This vehicle is not assigned to you');
  await phone.breakCamera();
  await inspectScreen('The camera stopped');
};

export const visitShift: Tour = async ({
  page,
  phone,
  fleet,
  inspectScreen,
}) => {
  await (await fleet.createDriverClient()).reportIncident(fleet.vehicle);
  await phone.signIn(fleet.driver);
  await phone.setAirplaneMode(true);
  await scanVehicle(phone, fleet.vehicle);
  await inspectScreen('Fit the front in the outline');
  await takePhotos(phone, ANGLE_TITLES.slice(0, 1));
  await phone.showScene('dark');
  await phone.tapButton('Take photo');
  await inspectScreen('Too dark');
  await phone.showScene('good');
  await phone.tapButton('Retake');
  await phone.tapButton('Review photos');
  await inspectScreen('5 photos are still missing');
  await phone.tapButton('Front: open photo');
  await inspectScreen('Retake');
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await inspectScreen('Leave the check-in?');
  await phone.tapButton('Keep for later');
  await inspectScreen('Continue check-in');
  await phone.tapButton('Continue check-in');
  await takePhotos(phone, ANGLE_TITLES.slice(1));
  await inspectScreen('Tap a photo to see or retake it');
  await phone.getField('Start mileage (optional)').fill('50120');
  await phone.tapButton('Start shift');
  await inspectScreen('7 pending');

  await getSyncIndicator(phone).click();
  await inspectScreen('Waiting for signal');
  await fleet.dispatch.patch(`/vehicles/${fleet.vehicle.id}`, {
    status: 'out_of_service',
  });
  let releaseUploads;
  const uploadsReleased = new Promise(resolve => (releaseUploads = resolve));
  await page.route('**/api/photos', route =>
    uploadsReleased.then(() => route.continue()),
  );
  await phone.setAirplaneMode(false);
  await phone.getText('Shift start').waitFor({ state: 'hidden' });
  await inspectScreen('Sending');
  releaseUploads();
  await phone.tapButton('Back');
  await waitUntilSynced(phone);
  await inspectScreen('Vehicle is out of service');
  await phone.tapButton('End shift');
  await inspectScreen('Hand the van back');
};
