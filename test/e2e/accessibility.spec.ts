import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { expect, test } from './support/fixtures';
import { visitAccount, visitFirstLaunch } from './tours/account.tour';
import { visitDamageReport } from './tours/incident.tour';
import { visitJob } from './tours/job.tour';
import { visitScanner, visitShift } from './tours/shift.tour';
import { visitVehicles } from './tours/vehicle.tour';

const TOURS = {
  'check-in and check-out': visitShift,
  'sign-in and empty states': visitFirstLaunch,
  'damage report and uploads': visitDamageReport,
  jobs: visitJob,
  vehicles: visitVehicles,
  account: visitAccount,
  scanner: visitScanner,
};

const MIN_CONTROL_SIZE = 48;

async function listSeriousViolations(page: Page, options: axe.RunOptions) {
  const { violations } = await page.evaluate(
    runOptions =>
      window.axe.run({ ...runOptions, resultTypes: ['violations'] }),
    options,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallControls(page: Page) {
  return page.evaluate(minSize => {
    const controls = document.querySelectorAll<HTMLElement>(
      'a, button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab]',
    );
    return [...controls]
      .filter(
        control =>
          control.checkVisibility() && !control.closest('[aria-hidden=true]'),
      )
      .filter(
        control =>
          Math.min(control.offsetWidth, control.offsetHeight) < minSize,
      )
      .map(control => control.ariaLabel ?? control.textContent);
  }, MIN_CONTROL_SIZE);
}

function waitUntilToastIsOpaque(page: Page) {
  return page.waitForFunction(() => {
    const toast = document.querySelector(
      '[data-testid=toastAnimatedContainer]',
    )!;
    return !toast.textContent || Number(getComputedStyle(toast).opacity) > 0.95;
  });
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  // The media query's listeners run in the next frame, and React commits before the one after it.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ context }) => {
  await context.addInitScript(axe.source);
});

for (const [name, runTour] of Object.entries(TOURS)) {
  test(`${name}: no serious axe violation and no small control`, ({
    page,
    phone,
    fleet,
  }) =>
    runTour({
      page,
      phone,
      fleet,
      async inspectScreen(visibleText) {
        await expect(phone.getText(visibleText)).toBeVisible();
        await waitUntilToastIsOpaque(page);
        expect
          .soft(await listSmallControls(page), `size at "${visibleText}"`)
          .toEqual([]);
        expect
          .soft(
            await listSeriousViolations(page, {}),
            `light at "${visibleText}"`,
          )
          .toEqual([]);

        // The dark theme differs only in its colours.
        await setColorScheme(page, 'dark');
        expect
          .soft(
            await listSeriousViolations(page, { runOnly: ['color-contrast'] }),
            `dark at "${visibleText}"`,
          )
          .toEqual([]);
        await setColorScheme(page, 'light');
      },
    }));
}
