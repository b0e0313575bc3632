import { expect, type Page } from '@playwright/test';
import { Phone } from './phone';

export type DevPage = Awaited<ReturnType<typeof openDevPage>>;

/** Opens the whole page: the controls, the phone and the dispatcher's desk. */
export async function openDevPage(page: Page) {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/');
  const desk = page.getByRole('region', { name: "Dispatcher's desk" });
  await expect(desk.getByText('Live', { exact: true })).toBeVisible();
  const frameElement = await page.getByTitle('Phone').elementHandle();
  const phone = new Phone((await frameElement!.contentFrame())!);
  await phone.waitForLaunch();

  return {
    phone,
    desk,
    controls: page.getByRole('region', { name: 'Controls' }),
    openDeskTab: (name: 'Activity' | 'Review' | 'Jobs' | 'Tips' | 'Drivers') =>
      desk.getByRole('tab', { name }).click(),
    /** A string matches any part of the card's title. */
    getDeskCard: (title: string | RegExp) =>
      desk.getByRole('article', { name: title }),
  };
}
