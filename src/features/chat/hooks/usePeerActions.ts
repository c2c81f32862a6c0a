import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/ui';
import { confirmBlock } from '@/features/blocks';
import { openReportSheet } from '@/features/reports';

import type { Conversation } from '../types';

/** Report and Block for a direct chat. Both remain when the chat is unavailable. */
export function usePeerActions({ peerId, peer }: Conversation): MenuAction[] {
  const { t } = useTranslation(['chat', 'common']);
  if (!peerId) return [];

  return [
    {
      label: t('common:actions.report'),
      icon: 'flag-outline',
      destructive: true,
      onPress: () => openReportSheet({ targetType: 'user', targetId: peerId }),
    },
    {
      label: t('direct.block'),
      icon: 'ban-outline',
      destructive: true,
      onPress: () => void confirmBlock(peerId, peer?.displayName),
    },
  ];
}
