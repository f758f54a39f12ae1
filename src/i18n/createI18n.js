// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';
import { es } from './es';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources: { en, es },
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
