import { expect } from '@playwright/test';
import type { Phone } from '../support/phone';

/** Taps the shutter. The check does not finish until the returned function is called. */
export async function startBlockedCapture(phone: Phone) {
  const unblock = await phone.screen.evaluateHandle(() => {
    const { files } = window.simulator.devices;
    const { readCapture } = files;
    let resolveBlock: () => void;
    const block = new Promise<void>(resolve => (resolveBlock = resolve));
    files.readCapture = path => block.then(() => readCapture(path));
    return () => resolveBlock();
  });
  await phone.tapButton('Take photo');
  await expect(phone.getText('Checking the photo…')).toBeVisible();
  return () => unblock.evaluate(callback => callback());
}
