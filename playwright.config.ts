import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/support/chromium';

// Playwright empties its output directory, so concurrent runs need one each. Workers inherit this.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'node --import tsx test/e2e/support/web-server.ts',
    // Playwright exports the named group as E2E_BASE_URL.
    wait: { stdout: /Listening on (?<e2e_base_url>\S+)/ },
    timeout: 180_000,
    // On SIGTERM, Vite exits the process before the database is dropped.
    gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
  },
});
