export { getFormatters } from './formatters';
export { useFormatters, useLanguage } from './hooks';
export { getLanguage, i18n } from './instance';
export { restoreLanguage, setLanguage } from './languagePreference';
export { LANGUAGE_NAMES, LANGUAGES, type Language } from './languages';
