import { createInstance } from 'i18next';
import { en } from './en.js';
import { es } from './es.js';

const i18n = createInstance();
i18n.init({
  initAsync: false,
  fallbackLng: 'en',
  resources: { en: { translation: en }, es: { translation: es } },
  // Translations are plain text. `renderHtml` escapes them together with the values they contain.
  interpolation: { escapeValue: false },
});

/** Returns the i18next `t` function of `locale`. */
export function getTranslator(locale) {
  return i18n.getFixedT(locale);
}
