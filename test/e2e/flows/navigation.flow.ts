import type { Locator } from '@playwright/test';
import type { Phone } from '../support/phone';

export function getTab(
  phone: Phone,
  name: 'Home' | 'Jobs' | 'Vehicles' | 'Account',
) {
  return phone.screen.getByRole('tab', { name });
}

/** Cards are buttons named by their whole text, of which `text` is a part. */
export function getCard(phone: Phone, text: string) {
  return phone.screen.getByRole('button', { name: text });
}

export function tapSheetButton(phone: Phone, name: string) {
  return phone.screen
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

/** Taps one position twice, with time between the taps for the screen to change. */
export async function doubleTap(target: Locator) {
  await target.click();
  const { mouse } = target.page();
  await target.page().waitForTimeout(150);
  await mouse.down();
  await mouse.up();
}

export async function signOut(phone: Phone) {
  await getTab(phone, 'Account').click();
  await phone.tapButton('Sign out');
  await tapSheetButton(phone, 'Sign out');
}
