import { useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { InstallSettingsStore } from '../../core/storage/install-settings.store';
import { useForegroundEffect } from '../hooks/use-app-state.hook';
import { createFormatters, type Formatters } from '../i18n/formatters';
import {
  createI18n,
  LANGUAGES,
  resolveLanguage,
  type LanguageCode,
} from '../i18n/languages';
import { useDevices } from './devices.context';
import { createRequiredContext } from './required-context.util';

interface LanguageSetting {
  languageName: string;
  /** Null follows the phone's language. */
  chosenLanguage: string | null;
  chooseLanguage(code: LanguageCode | null): void;
  formatters: Formatters;
}

const [LanguageSettingProvider, useLanguageSetting] =
  createRequiredContext<LanguageSetting>('LanguageSetting');

export { useLanguageSetting };

export function useFormatters(): Formatters {
  return useLanguageSetting().formatters;
}

export function LanguageProvider({
  settings,
  children,
}: {
  settings: InstallSettingsStore;
  children: ReactNode;
}) {
  const { getLanguageTags } = useDevices();
  const chosenLanguage = useSyncExternalStore(
    settings.subscribe,
    settings.getState,
  ).language;
  const [phoneLanguageTags, setPhoneLanguageTags] = useState(getLanguageTags);
  useForegroundEffect(() => setPhoneLanguageTags(getLanguageTags()));

  const language = resolveLanguage(
    chosenLanguage ? [chosenLanguage] : phoneLanguageTags,
  );
  const i18n = useMemo(() => createI18n(language), [language]);
  const setting = useMemo(
    () => ({
      languageName: LANGUAGES[language].name,
      chosenLanguage,
      chooseLanguage: settings.setLanguage,
      formatters: createFormatters(LANGUAGES[language].locale),
    }),
    [language, chosenLanguage, settings],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LanguageSettingProvider value={setting}>
        {children}
      </LanguageSettingProvider>
    </I18nextProvider>
  );
}
