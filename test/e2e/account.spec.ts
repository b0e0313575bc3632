import { HOUR_MS } from '../../dev/fleet/fleet-client';
import { getCard, getTab } from './flows/navigation.flow';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import type { TestFleet } from './support/test-fleet';

function fetchDriver({ dispatch, driver }: TestFleet) {
  return dispatch.get(`/drivers/${driver.id}`);
}

async function openTipOffline(phone: Phone, fleet: TestFleet) {
  const tip = await fleet.addTip(fleet.driver.id);
  await phone.signIn(fleet.driver);
  await phone.setAirplaneMode(true);
  await getTab(phone, 'Account').click();
  await getCard(phone, tip.title).click();
}

test(
  '"Got it" clears the badges and sets acknowledgedAt',
  { tag: '@acceptance' },
  async ({ phone, fleet }) => {
    const tip = await fleet.addTip(fleet.driver.id);
    await phone.signIn(fleet.driver);
    await expect(getTab(phone, 'Account')).toHaveAccessibleName(
      'Account, 1 unread',
    );
    await getCard(phone, '1 unread').click();
    await getCard(phone, tip.title).click();
    await expect(phone.getText(tip.body)).toBeVisible();

    await phone.tapButton('Got it');

    await getTab(phone, 'Home').click();
    await expect(getCard(phone, 'Tips')).not.toContainText('unread');
    await expect(getTab(phone, 'Account')).toHaveAccessibleName('Account');
    await expect
      .poll(() => fleet.dispatch.list('/tips'))
      .toMatchObject([{ acknowledgedAt: expect.any(String) }]);
  },
);

test('a tip that was only opened stays unread', async ({ phone, fleet }) => {
  await openTipOffline(phone, fleet);

  await phone.tapButton('Back');

  await expect(getCard(phone, 'Unread')).toBeVisible();
});

test(
  'a confirmed deletion request is shown and recorded',
  { tag: '@acceptance' },
  async ({ phone, fleet }) => {
    await phone.signIn(fleet.driver);
    await getTab(phone, 'Account').click();
    await phone.tapButton('Request data deletion');
    await expect(phone.getText('Ask to delete your data?')).toBeVisible();
    expect(await fetchDriver(fleet)).toMatchObject({
      deletionRequestedAt: null,
    });

    await phone.tapButton('Send request');

    await expect(phone.getText('Deletion requested')).toBeVisible();
    expect(await fetchDriver(fleet)).toMatchObject({
      deletionRequestedAt: expect.any(String),
    });
  },
);

test('account writes made offline arrive with their original time', async ({
  phone,
  fleet,
  page,
}) => {
  const timestamp = new Date(Date.now() - HOUR_MS).toISOString();
  await openTipOffline(phone, fleet);
  await page.clock.setFixedTime(timestamp);
  await phone.tapButton('Got it');
  await phone.tapButton('Request data deletion');
  await phone.tapButton('Send request');
  await expect(phone.getText('Deletion request saved')).toBeVisible();

  await page.clock.setFixedTime(Date.now());
  await phone.setAirplaneMode(false);

  await expect(phone.getText('Synced')).toBeVisible();
  expect(await fetchDriver(fleet)).toMatchObject({
    deletionRequestedAt: timestamp,
  });
  expect(await fleet.dispatch.list('/tips')).toMatchObject([
    { acknowledgedAt: timestamp },
  ]);
});

test('signing out warns about the signal and the unsent items', async ({
  phone,
  fleet,
}) => {
  await openTipOffline(phone, fleet);
  await phone.tapButton('Got it');

  await phone.tapButton('Sign out');

  await expect(
    phone.getText('You need a signal to sign in again.'),
  ).toBeVisible();
  await expect(phone.getText(/^1 item is not sent yet/)).toBeVisible();
});
