import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, PopupMenu, StackHeader, type MenuAction } from '@/components/ui';

import { usePeerActions } from '../../hooks/usePeerActions';
import { hideConversation } from '../../lib/conversationActions';
import {
  formatConversationSubtitle,
  formatConversationTitle,
  formatTypingStatus,
} from '../../lib/conversationText';
import { useChatState } from '../../store/chatClientStore';
import type { OpenConversation } from '../../types';
import { ConversationAvatar } from '../ConversationAvatar';

export function ChatHeader({ conversation }: { conversation: OpenConversation }): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { id: conversationId, type, peer } = conversation;
  const typingUsers = useChatState((state) => state.typingUsers[conversationId]);
  const peerActions = usePeerActions(conversation);
  const hasDetails = type === 'group' || peer?.isDeleted === false;

  function openDetails(): void {
    if (peer) navigation.navigate('MemberProfile', { userId: peer.id });
    else navigation.navigate('GroupInfo', { conversationId });
  }

  const hideAction: MenuAction = {
    label: t('hidden.hide'),
    icon: 'eye-off-outline',
    onPress: async () => {
      if (await hideConversation(conversationId))
        navigation.navigate('Tabs', { screen: 'Messages' });
    },
  };

  return (
    <StackHeader
      title={formatConversationTitle(conversation)}
      subtitle={
        typingUsers
          ? formatTypingStatus(conversation, typingUsers)
          : formatConversationSubtitle(conversation)
      }
      leading={<ConversationAvatar conversation={conversation} size={40} />}
      onTitlePress={hasDetails ? openDetails : undefined}
      actions={
        type === 'group' ? (
          <IconButton
            variant="plain"
            icon="information-circle-outline"
            label={t('group.info')}
            onPress={openDetails}
          />
        ) : (
          <PopupMenu variant="plain" actions={[hideAction, ...peerActions]} />
        )
      }
    />
  );
}
