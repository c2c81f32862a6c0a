import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type Action, type IconName } from '@/components/ui';

import type { VisibleFilter } from '../../hooks/useConversations';

type EmptyReason = VisibleFilter | 'search';

const ICONS: Record<EmptyReason, IconName> = {
  all: 'chatbubbles-outline',
  unread: 'checkmark-done-outline',
  groups: 'people-outline',
  search: 'search-outline',
};

interface ConversationsEmptyStateProps {
  reason: EmptyReason;
  onShowAll: () => void;
}

export function ConversationsEmptyState({
  reason,
  onShowAll,
}: ConversationsEmptyStateProps): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const newChat = { label: t('newChat.title'), onPress: () => navigation.navigate('NewChat') };
  const newGroup = { label: t('group.new'), onPress: () => navigation.navigate('NewGroup') };
  const showAll = { label: t('list.showAll'), onPress: onShowAll };
  const actionsByReason: Record<EmptyReason, Action[]> = {
    all: [newChat, newGroup],
    unread: [showAll],
    groups: [newGroup],
    search: [newChat, showAll],
  };
  const [action, secondaryAction] = actionsByReason[reason];

  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`list.empty.${reason}.title`)}
      message={t(`list.empty.${reason}.message`)}
      action={action}
      secondaryAction={secondaryAction}
    />
  );
}
