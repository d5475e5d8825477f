import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { en } from './en';
import { es } from './es';
import type { Language } from './languages';
import { vi } from './vi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: en }, es: { translation: es }, vi: { translation: vi } },
    // React Native draws strings as text. The printed page escapes its own values.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
