// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: (typeof TRANSLATIONS)['en'] };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([language, translation]) => [language, { translation }]),
    ),
    interpolation: { escapeValue: false },
  });
  return instance;
}
