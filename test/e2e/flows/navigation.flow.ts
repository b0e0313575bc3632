import type { Locator } from '@playwright/test';
import type { Phone } from '../support/phone';

export function getTab(phone: Phone, name: string) {
  return phone.screen.getByRole('tab', { name });
}

/** Cards are buttons named by their whole text, of which `text` is a part. */
export function getCard(phone: Phone, text: string) {
  return phone.screen.getByRole('button', { name: text });
}

export function getHeading(phone: Phone, name: string) {
  return phone.screen.getByRole('heading', { name, exact: true });
}

export function getOption(phone: Phone, name: string) {
  return phone.screen.getByRole('radio', { name });
}

export function chooseOption(phone: Phone, name: string) {
  return getOption(phone, name).click();
}

/** Taps `button`, and taps the same position again as soon as another screen has replaced it. */
export async function doubleTap(button: Locator) {
  await button.click({ trial: true });
  await button.evaluate(async element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const tapCenter = () =>
      (
        document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement
      ).click();
    await new Promise<void>(resolve => {
      const observer = new MutationObserver(
        () => element.isConnected || resolve(),
      );
      observer.observe(document.body, { childList: true, subtree: true });
      tapCenter();
    });
    tapCenter();
  });
}
