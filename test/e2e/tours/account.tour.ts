import { getCard, getTab } from '../flows/navigation.flow';
import { getSyncIndicator } from '../flows/sync.flow';
import type { Tour } from './tour.interface';

export const visitFirstLaunch: Tour = async ({
  page,
  phone,
  fleet,
  inspectScreen,
}) => {
  const driver = await fleet.addDriver({ mustChangePassword: true });
  await inspectScreen('Sign in');
  await getCard(phone, 'Language').click();
  await inspectScreen('Same as the phone');
  await phone.tapButton('Cancel');
  await phone.tapButton('Sign in');
  await inspectScreen('Enter your username');
  await phone.submitCredentials({ ...driver, password: 'incorrect' });
  await inspectScreen('Username or password incorrect');

  await phone.submitCredentials(driver);
  await phone.getField('New password').fill('yard at dawn');
  await phone.tapButton('Save password');
  await inspectScreen('The two passwords are not the same');
  await page.route('**/me/bootstrap', route => route.abort());
  await phone.getField('Repeat the password').fill('yard at dawn');
  await phone.tapButton('Save password');
  await inspectScreen('Your data could not be loaded');
  await page.route('**/me/bootstrap', () => {});
  await phone.tapButton('Try again');
  await inspectScreen('Loading your vans and jobs…');
  await page.unrouteAll();
  await phone.restartApp();

  await inspectScreen('Nothing planned yet');
  await phone.tapButton('Report damage');
  await inspectScreen('No van is assigned to you');
  await phone.tapButton('Back');
  await getTab(phone, 'Jobs').click();
  await inspectScreen('No jobs yet');
  await getTab(phone, 'Vehicles').click();
  await inspectScreen('Ask your dispatcher to assign one.');
  await getTab(phone, 'Account').click();
  await inspectScreen('No tips yet');
  await getSyncIndicator(phone).click();
  await inspectScreen('Everything is sent');
  await phone.setAirplaneMode(true);
  await phone.tapButton('Refresh');
  await inspectScreen(/^Could not update/);

  await phone.writeStorage({ [`driver/${driver.id}/snapshot`]: '{' });
  await phone.restartApp();
  await inspectScreen('Some saved data is damaged');
};

export const visitAccount: Tour = async ({ phone, fleet, inspectScreen }) => {
  const tip = await fleet.addTip(fleet.driver.id);
  await phone.signIn(fleet.driver);
  await getTab(phone, 'Account').click();
  await inspectScreen('Settings');
  await getCard(phone, tip.title).click();
  await inspectScreen('Got it');
  await phone.tapButton('Back');

  await phone.setPermission('notifications', false);
  await getCard(phone, 'Notifications').click();
  await inspectScreen('Open settings');
  await phone.tapButton('Back');

  await phone.setAirplaneMode(true);
  await phone.tapButton('Request data deletion');
  await inspectScreen('Send request');
  await phone.tapButton('Send request');
  await inspectScreen('Deletion request saved');
  await phone.tapButton('Sign out');
  await inspectScreen('Sign out of this phone?');

  await fleet.dispatch.post(`/drivers/${fleet.driver.id}/reset-password`);
  await phone.setAirplaneMode(false);
  await inspectScreen(/^Please sign in again/);
};
