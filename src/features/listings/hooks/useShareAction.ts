import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/ui';

import { shareListing } from '../externalLinks';
import type { Listing } from '../types';

export function useShareAction(listing: Listing): MenuAction {
  const { t } = useTranslation();
  return { label: t('actions.share'), icon: 'share-outline', onPress: () => shareListing(listing) };
}
