import { expect } from '@playwright/test';
import type { Phone } from '../support/phone';
import { chooseOption } from './navigation.flow';

/** Starts on Home during a shift, whose vehicle is preselected. */
export async function openDamageCamera(phone: Phone, type = 'Scratch or dent') {
  await phone.tapButton('Report damage');
  await chooseOption(phone, type);
}

export async function takeDamagePhotos(phone: Phone, photoCount: number) {
  for (let takenCount = 1; takenCount <= photoCount; takenCount++) {
    await phone.tapButton('Take photo');
    await expect(
      phone.getText(`Photo ${takenCount + 1} of up to 10`),
    ).toBeVisible();
  }
}

export async function openDamageReview(phone: Phone, photoCount = 1) {
  await openDamageCamera(phone);
  await takeDamagePhotos(phone, photoCount);
  await phone.tapButton('Next');
}

/** Leaves the app on the confirmation. */
export async function reportDamage(phone: Phone, photoCount = 1) {
  await openDamageReview(phone, photoCount);
  await phone.tapButton('Submit report');
  await expect(phone.getText(/^Report (saved|sent)$/)).toBeVisible();
}

/** Starts on Home during a shift, and opens a camera that throws while it renders. */
export async function crashDamageCamera(phone: Phone) {
  await phone.screen.evaluate(() => {
    window.simulator.devices.PhotoCamera = () => {
      throw new Error('Injected render failure');
    };
  });
  await openDamageCamera(phone);
}
