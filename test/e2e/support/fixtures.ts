import { test as base, expect } from '@playwright/test';
import { openDevPage, type DevPage } from './dev-page';
import { Phone } from './phone';
import {
  createPageConfig,
  createTestFleet,
  type TestFleet,
} from './test-fleet';

export { expect };

interface Fixtures {
  fleet: TestFleet;
  /** The phone page alone, opened in `page` as a fresh install. */
  phone: Phone;
  /** The whole dev page, opened in `page`. Use it instead of `phone`. */
  devPage: DevPage;
}

export const test = base.extend<Fixtures>({
  baseURL: process.env.E2E_BASE_URL,

  fleet: async ({ baseURL }, provide) =>
    provide(await createTestFleet(baseURL!)),

  context: async ({ context, fleet }, provide) => {
    const pageErrors: string[] = [];
    context.on('weberror', webError => {
      const { stack, message } = webError.error();
      pageErrors.push(stack || message);
    });
    await context.addInitScript(config => {
      window.pageConfig = config;
    }, createPageConfig(fleet));
    await provide(context);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  phone: async ({ page }, provide) => {
    await page.goto('/phone.html');
    const phone = new Phone(page.mainFrame());
    await phone.waitForLaunch();
    await provide(phone);
  },

  devPage: async ({ page }, provide) => provide(await openDevPage(page)),
});
