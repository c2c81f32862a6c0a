import enCountries from './countries/en.json';
import frCountries from './countries/fr.json';
import htCountries from './countries/ht.json';
import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { getLanguage } from './instance';
import type { Language } from './languages';
import placeNames from './placeNames.json';

export interface Formatters extends DateFormatters {
  /** "1,280" or "4,5", with exactly `fractionDigitCount` decimals (default 0). */
  formatNumber: (value: number, fractionDigitCount?: number) => string;
  /** The name for an ISO 3166-1 alpha-2 code; an unknown code is returned unchanged. */
  formatCountry: (countryCode: string) => string;
  /** Translates a region, city or neighborhood; most have only their local `name`. */
  formatPlace: (name: string, countryCode: string | null) => string;
}

const COUNTRY_NAMES: Record<Language, Record<string, string>> = {
  en: enCountries,
  fr: frCountries,
  ht: htCountries,
};

const PLACE_NAMES: Record<string, Partial<Record<Language, string>>> = placeNames;

// Intl has no "ht" data; Kreyòl writes numbers as French does.
const NUMBER_LOCALES: Record<Language, string> = { en: 'en-US', fr: 'fr-FR', ht: 'fr-FR' };

function createFormatters(language: Language): Formatters {
  // Constructing an Intl.NumberFormat is slow on Hermes, and list rows format numbers.
  const numberFormats: Record<number, Intl.NumberFormat> = {};

  function formatNumber(value: number, fractionDigitCount = 0): string {
    numberFormats[fractionDigitCount] ??= new Intl.NumberFormat(NUMBER_LOCALES[language], {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
    return numberFormats[fractionDigitCount].format(value);
  }

  return {
    ...createDateFormatters(language),
    formatNumber,
    formatCountry: (countryCode) => COUNTRY_NAMES[language][countryCode] ?? countryCode,
    formatPlace: (name, countryCode) => PLACE_NAMES[`${countryCode}:${name}`]?.[language] ?? name,
  };
}

const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters('en'),
  fr: createFormatters('fr'),
  ht: createFormatters('ht'),
};

/** For code outside React. Components call `useFormatters`, which follows a language change. */
export function getFormatters(language: Language = getLanguage()): Formatters {
  return FORMATTERS[language];
}
