import createPluralRules from 'intl-pluralrules/factory';

import { isLanguage, type Language } from './languages';

type PluralCategory = 'one' | 'other';

// CLDR's French "many" (whole millions) is left out, so every language has the same two keys.
const PLURAL_SELECTORS: Record<Language, (count: number | string) => PluralCategory> = {
  en: (count) => (Number(count) === 1 ? 'one' : 'other'),
  fr: (count) => (Number(count) < 2 ? 'one' : 'other'),
  ht: (count) => (Number(count) === 1 ? 'one' : 'other'),
};

// Hermes has no Intl.PluralRules, and engines that have it resolve "ht" to the system locale.
Object.defineProperty(Intl, 'PluralRules', {
  configurable: true,
  writable: true,
  value: createPluralRules(
    // @ts-expect-error The factory takes the constructor but declares the instance type.
    Intl.NumberFormat,
    (locale) => PLURAL_SELECTORS[isLanguage(locale) ? locale : 'en'],
    () => ['one', 'other'],
    () => () => 'other',
  ),
});
