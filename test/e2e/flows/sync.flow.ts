import { expect } from '@playwright/test';
import type { Phone } from '../support/phone';
import { getTab } from './navigation.flow';

export function getSyncIndicator(phone: Phone) {
  return phone.screen
    .getByRole('button')
    .and(phone.screen.getByTestId('sync-indicator'));
}

export function getUnsentStrip(phone: Phone) {
  return phone.screen
    .getByRole('button')
    .and(phone.screen.getByTestId('unsent-strip'));
}

export async function waitUntilSynced(phone: Phone) {
  await expect(getSyncIndicator(phone)).toContainText('Synced');
}

export async function signOut(phone: Phone) {
  await getTab(phone, 'Account').click();
  await phone.tapButton('Sign out');
  await phone.screen
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(phone.getButton('Sign in')).toBeVisible();
}

export async function waitUntilStored(phone: Phone, text: string) {
  await expect
    .poll(async () => JSON.stringify(await phone.readStorage()))
    .toContain(text);
}
