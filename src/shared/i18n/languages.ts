// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { de } from '../translations/de';
import { en } from '../translations/en';
import { pl } from '../translations/pl';
import { ro } from '../translations/ro';

export const LANGUAGES = {
  en: { name: 'English', locale: 'en-GB', translation: en },
  de: { name: 'Deutsch', locale: 'de-DE', translation: de },
  pl: { name: 'Polski', locale: 'pl-PL', translation: pl },
  ro: { name: 'Română', locale: 'ro-RO', translation: ro },
};

export type LanguageCode = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

/** Returns the first supported language among the BCP 47 `tags`, or English. */
export function resolveLanguage(tags: string[]): LanguageCode {
  const matches = tags.flatMap(tag =>
    LANGUAGE_CODES.filter(code => code === tag.split('-')[0]),
  );
  return matches[0] ?? 'en';
}

export function createI18n(language: LanguageCode): i18n {
  const { locale, translation } = LANGUAGES[language];
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  // The built-in formatter constructs an Intl.NumberFormat for each new value, which is slow on Hermes.
  const numberFormat = new Intl.NumberFormat(locale);
  instance.services.formatter?.add('number', value =>
    numberFormat.format(value),
  );
  return instance;
}
