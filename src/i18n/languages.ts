export const LANGUAGES = ['ht', 'fr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

/** Endonyms, so that users recognize their language whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ht: 'Kreyòl',
  fr: 'Français',
  en: 'English',
};

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}
