import { signInOnShift } from '../flows/check-in.flow';
import { crashDamageCamera } from '../flows/incident.flow';
import { chooseOption, getCard } from '../flows/navigation.flow';
import type { Tour } from './tour.interface';

export const visitDamageReport: Tour = async ({
  phone,
  fleet,
  inspectScreen,
}) => {
  await signInOnShift(phone, fleet);
  await phone.setAirplaneMode(true);
  await phone.tapButton('Report damage');
  await inspectScreen('What happened?');
  await getCard(phone, 'Change van').click();
  await inspectScreen('Which van?');
  await chooseOption(phone, fleet.vehicle.plate);
  await phone.showScene('dark');
  await chooseOption(phone, 'Collision');
  await phone.tapButton('Take photo');
  await phone.tapButton('Retake');
  await phone.tapButton('Take photo');
  await inspectScreen('Keep this photo');
  await phone.tapButton('Keep this photo');
  await phone.showScene('good');
  await inspectScreen('Show all of it, with its damage');
  await phone.tapButton('Next');
  await inspectScreen('Submit report');

  await phone.tapButton('Back');
  await phone.tapButton('Keep for later');
  await phone.tapButton('Report damage');
  await inspectScreen('You have an unfinished report');
  await phone.tapButton('Continue your report');
  await phone.tapButton('Submit report');
  await inspectScreen('Report saved');

  const [photoPath] = await phone.listFilePaths();
  await phone.deleteFile(photoPath);
  await phone.setAirplaneMode(false);
  await inspectScreen('Part of this report is stuck');
  await getCard(phone, 'Part of this report is stuck').click();
  await inspectScreen('Discard');
  await phone.tapButton('Discard');
  await inspectScreen('Discard this for good?');
  await phone.tapButton('Cancel');
  await phone.tapButton('Back');
  await phone.tapButton('Done');
  await inspectScreen('1 could not be sent. Tap to see why.');
  await getCard(phone, 'Your reports').click();
  await inspectScreen('Sent');
  await phone.tapButton('Back');

  await crashDamageCamera(phone);
  await inspectScreen('Something went wrong');
};
