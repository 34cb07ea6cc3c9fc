import { getLocales } from 'expo-localization';
import { createInstance, type TFunction } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { de } from './locales/de';
import { en } from './locales/en';
import type { Namespace } from './locales/translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export type Language = 'de' | 'en';

export const NAMESPACES = Object.keys(en) as Namespace[];

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'de' ? 'de' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { de, en },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  ns: NAMESPACES,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders values as text. Code that builds HTML escapes the translated string.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'de' ? 'de' : 'en';
}

/** A translator for code outside React, or for a `language` other than the app's. */
export function getTranslator<N extends Namespace>(
  namespace: N,
  language: Language = getLanguage(),
): TFunction<N> {
  return i18n.getFixedT(language, namespace);
}
