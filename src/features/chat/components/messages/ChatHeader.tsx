import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, PopupMenu, StackHeader } from '@/components/ui';
import { spacing, useIsLargeText } from '@/theme';

import { useHideAction } from '../../hooks/useHideAction';
import { usePeerActions } from '../../hooks/usePeerActions';
import { usePresence } from '../../hooks/usePresence';
import { useReturnToMessages } from '../../hooks/useReturnToMessages';
import {
  formatConversationTitle,
  formatGroupSubtitle,
  formatPresence,
  formatTypingStatus,
} from '../../lib/conversationText';
import { useChatState } from '../../store/chatClientStore';
import type { OpenConversation } from '../../types';
import { ConversationAvatar } from '../ConversationAvatar';

export function ChatHeader({ conversation }: { conversation: OpenConversation }): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { id: conversationId, type, peer } = conversation;
  const typingUsers = useChatState((state) => state.typingUsers[conversationId]);
  const presence = usePresence(conversation);
  const { hideAction, isHiding } = useHideAction(conversationId, useReturnToMessages());
  const peerActions = usePeerActions(conversation);
  const hasDetails = type === 'group' || peer?.isDeleted === false;

  function openDetails(): void {
    if (peer) navigation.navigate('MemberProfile', { userId: peer.id });
    else navigation.navigate('GroupInfo', { conversationId });
  }

  function formatSubtitle(): string {
    if (!conversation.isAvailable) return '';
    if (typingUsers) return formatTypingStatus(conversation, typingUsers);
    if (type === 'group') return formatGroupSubtitle(conversation);
    return presence ? formatPresence(presence) : '';
  }

  return (
    <StackHeader
      title={formatConversationTitle(conversation)}
      subtitle={formatSubtitle()}
      leading={
        !isLargeText && (
          <View style={peer?.isOwner && styles.ownerAvatar}>
            <ConversationAvatar conversation={conversation} size={peer?.isOwner ? 36 : 40} />
          </View>
        )
      }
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
          <PopupMenu variant="plain" loading={isHiding} actions={[hideAction, ...peerActions]} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the owner icon clear of the header's divider.
  ownerAvatar: { marginBottom: spacing.sm },
});
