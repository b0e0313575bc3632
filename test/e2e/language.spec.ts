import {
  chooseOption,
  getCard,
  getHeading,
  getTab,
} from './flows/navigation.flow';
import { waitUntilStored } from './flows/sync.flow';
import { expect, test } from './support/fixtures';

for (const [locale, signInLabel] of [
  ['de-AT', 'Anmelden'],
  ['pl-PL', 'Zaloguj się'],
  ['ro-RO', 'Intră în cont'],
  ['tr-TR', 'Sign in'],
]) {
  test.describe(`a phone set to ${locale}`, () => {
    test.use({ locale });

    test(`offers "${signInLabel}"`, ({ phone }) =>
      expect(phone.getButton(signInLabel)).toBeVisible());
  });
}

test.describe('Polish, chosen at sign-in on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test.beforeEach(async ({ phone }) => {
    await phone.getField('Benutzername').fill('j.kowalski');
    await phone.tapButton('Sprache: Deutsch');
    await chooseOption(phone, 'Polski');
  });

  test('keeps what was typed', ({ phone }) =>
    expect(phone.getField('Login')).toHaveValue('j.kowalski'));

  test('survives a restart', async ({ phone }) => {
    await waitUntilStored(phone, 'install/language');

    await phone.restartApp();

    await expect(phone.getButton('Zaloguj się')).toBeVisible();
  });

  test("can be reset to the phone's language", async ({ phone }) => {
    await phone.tapButton('Język: Polski');

    await chooseOption(phone, 'Jak w telefonie');

    await expect(phone.getButton('Anmelden')).toBeVisible();
  });
});

test.describe('Romanian, chosen in Account', () => {
  test.beforeEach(async ({ phone, fleet }) => {
    await fleet.addReminder(fleet.vehicle.id, { dueDate: '2040-02-03' });
    await phone.signIn(fleet.driver);
    await getTab(phone, 'Account').click();
    await getCard(phone, 'Language').click();
    await chooseOption(phone, 'Română');
  });

  test('applies without leaving the screen', ({ phone }) =>
    expect(getHeading(phone, 'Setări')).toBeVisible());

  test('formats numbers and dates', async ({ phone }) => {
    await getTab(phone, 'Vehicule').click();

    await expect(getCard(phone, '50.000 km')).toContainText(
      'pe 3 februarie 2040',
    );
  });
});
