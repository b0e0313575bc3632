import { afterAll, describe, expect, it, vi } from 'vitest';

// Only these parts of Intl exist on Hermes, so the plural polyfill is the one under test.
const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
vi.stubGlobal('Intl', {
  Collator,
  DateTimeFormat,
  NumberFormat,
  getCanonicalLocales,
});
const { createFormatters } = await import('./formatters');
const { createI18n, LANGUAGES, resolveLanguage } = await import('./languages');

afterAll(() => vi.unstubAllGlobals());

describe('resolveLanguage', () => {
  it.each([
    [['de-AT'], 'de'],
    [['uk-UA', 'pl-PL', 'en-GB'], 'pl'],
    [['ro'], 'ro'],
    [['tr-TR'], 'en'],
    [[], 'en'],
  ])('resolves %j to %s', (tags, expected) => {
    expect(resolveLanguage(tags)).toBe(expected);
  });
});

describe("with Hermes's subset of Intl", () => {
  it.each([
    ['en', 1, '1 job today'],
    ['de', 0, '0 Aufträge heute'],
    ['pl', 1, '1 zlecenie na dziś'],
    ['pl', 12, '12 zleceń na dziś'],
    ['pl', 22, '22 zlecenia na dziś'],
    ['ro', 1, '1 cursă azi'],
    ['ro', 19, '19 curse azi'],
    ['ro', 20, '20 de curse azi'],
  ] as const)('selects the %s plural of %i', (language, count, expected) => {
    expect(createI18n(language).t('job.todayCount', { count })).toBe(expected);
  });

  it.each([
    ['en', '50,120 km'],
    ['de', '50.120\u00a0km'],
    ['pl', '50\u00a0120\u00a0km'],
    ['ro', '50.120\u00a0km'],
  ] as const)('groups digits in %s', (language, expected) => {
    expect(createI18n(language).t('mileage.distance', { km: 50_120 })).toBe(
      expected,
    );
  });

  it.each([
    ['en', /^Thursday,? 7 January$/],
    ['de', /^Donnerstag, 7\. Januar$/],
    ['pl', /^Czwartek, 7 stycznia$/],
    ['ro', /^Joi, 7 ianuarie$/],
  ] as const)('formats a date in %s', (language, expected) => {
    const { formatWeekdayAndDate } = createFormatters(
      LANGUAGES[language].locale,
    );

    expect(formatWeekdayAndDate('2027-01-07', 'UTC')).toMatch(expected);
  });
});
