import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import { formatNumber } from './locale-formats';
import { en } from './resources/en';

const resources = { en: { translation: en } };

declare module 'i18next' {
  // Module augmentation requires an interface.
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: findBestLanguageTag(Object.keys(resources))?.languageTag ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Text components render no markup, so escaping would display entities.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('number', value => formatNumber(value));
