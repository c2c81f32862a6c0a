import { i18n } from '@/i18n/instance';
import type { Language } from '@/i18n/languages';

export type Translate = (key: string, values?: Record<string, unknown>) => string;

/** Returns a function that gives the app's text for a `namespace:key` in `language`. */
export function createTranslator(language: Language): Translate {
  const translate = i18n.getFixedT(language) as unknown as Translate;
  return (key, values) => {
    if (!i18n.exists(key, values)) throw new Error(`The translation key "${key}" does not exist.`);
    return translate(key, values);
  };
}
