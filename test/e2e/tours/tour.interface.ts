import type { Page } from '@playwright/test';
import type { Phone } from '../support/phone';
import type { TestFleet } from '../support/test-fleet';

/** Takes a fresh install through a series of screens and states. */
export type Tour = (context: {
  page: Page;
  phone: Phone;
  fleet: TestFleet;
  /** Waits until `visibleText` is on the screen, then examines the screen. */
  inspectScreen(visibleText: string | RegExp): Promise<void>;
}) => Promise<void>;
