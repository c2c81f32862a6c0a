import { useSyncExternalStore } from 'react';

import { getFormatters, type Formatters } from './formatters';
import { getLanguage, i18n } from './instance';
import type { Language } from './languages';

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
