import { useQuery } from '@tanstack/react-query';

import { reloadCurrentUser, useCurrentUser } from '@/api';
import { useLanguage } from '@/i18n';

import { useAccountFieldSync } from '../hooks/useAccountFieldSync';

/** Reloads the account at start, on reconnect and on foreground, and saves the mail language. */
export function AccountSync(): null {
  const user = useCurrentUser();
  const language = useLanguage();

  useQuery({ queryKey: ['account', user.id], queryFn: reloadCurrentUser });
  useAccountFieldSync(
    'language',
    user.status === 'active' && user.language !== language ? language : null,
  );
  return null;
}
