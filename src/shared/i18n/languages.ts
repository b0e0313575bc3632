// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from '../translations/en';

export const LANGUAGES = {
  en: { name: 'English', locale: 'en-GB', translation: en },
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
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation: LANGUAGES[language].translation } },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
