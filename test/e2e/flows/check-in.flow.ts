import { expect } from '@playwright/test';
import type { Phone } from '../support/phone';
import { getHeading } from './navigation.flow';

export const ANGLE_TITLES = [
  'Front',
  'Back',
  'Left side',
  'Right side',
  'Dashboard',
  'Cargo area',
];

export async function scanVehicle(phone: Phone, vehicle) {
  await phone.showLabel(vehicle);
  await phone.tapButton('Start shift');
}

/** Leaves the app on the camera for the front photo. */
export async function openCheckInCamera(phone: Phone, vehicle) {
  await scanVehicle(phone, vehicle);
  await expect(getHeading(phone, 'Front')).toBeVisible();
}

/** Takes one photo for each camera title, and waits until the app has moved on from the last. */
export async function takePhotos(phone: Phone, titles: string[]) {
  for (const title of titles) {
    await expect(getHeading(phone, title)).toBeVisible();
    await phone.tapButton('Take photo');
    await expect(getHeading(phone, title)).toBeHidden();
  }
}

export async function openCheckInReview(phone: Phone, vehicle) {
  await scanVehicle(phone, vehicle);
  await takePhotos(phone, ANGLE_TITLES);
}

/** Starts the shift through the API, which is quicker than six photos, and signs in. */
export async function signInOnShift(phone: Phone, fleet) {
  const driverClient = await fleet.createDriverClient();
  const shift = await driverClient.startShift(fleet.vehicle);
  await phone.signIn(fleet.driver);
  return shift;
}
