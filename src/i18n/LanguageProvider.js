import { LOCALES } from '@keyturn/domain';
import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from './createI18n';

/** @param {{preference: 'system'|'en'|'es', children: React.ReactNode}} props */
export function LanguageProvider({ preference, children }) {
  const deviceLanguages = useLocales().map(({ languageCode }) => languageCode);
  const language =
    [preference, ...deviceLanguages].find((candidate) => LOCALES.includes(candidate)) ?? 'en';
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
