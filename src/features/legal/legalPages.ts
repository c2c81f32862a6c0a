import { getApiUrl } from '@/api';
import { openWebPage } from '@/components/ui';
import { getLanguage } from '@/i18n';

export const LEGAL_PAGES = ['terms', 'privacy', 'community-standards', 'account-deletion'] as const;

export type LegalPage = (typeof LEGAL_PAGES)[number];

/** Opens one of the server's public pages, in the active language. */
export function openLegalPage(page: LegalPage): void {
  void openWebPage(`${getApiUrl()}/legal/${page}?language=${getLanguage()}`);
}
