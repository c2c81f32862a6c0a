import './pluralRules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { FALLBACK_LANGUAGE, isLanguage, LANGUAGES, type Language } from './languages';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { ht } from './locales/ht';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, fr, ht },
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  supportedLngs: LANGUAGES,
  ns: Object.keys(en),
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : FALLBACK_LANGUAGE;
}
