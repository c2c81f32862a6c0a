import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/api';
import { Button, EmptyState, showToast } from '@/components/ui';

import { useConversations } from '../../hooks/useConversations';
import { formatConversationTitle } from '../../lib/conversationText';
import { summarizeUser } from '../../lib/submitDraft';
import { toggleItem } from '../../lib/toggleItem';
import { getChatClient } from '../../store/chatClientStore';
import type { Conversation, Message } from '../../types';
import { ConversationAvatar } from '../ConversationAvatar';
import { PickerSheet } from '../PickerSheet';
import { SelectableRow } from '../SelectableRow';

interface ForwardSheetProps {
  message: Message;
  onClose: () => void;
}

export function ForwardSheet({ message, onClose }: ForwardSheetProps): ReactElement {
  const { t } = useTranslation('chat');
  const sender = summarizeUser(useCurrentUser());
  const [searchText, setSearchText] = useState('');
  const [targets, setTargets] = useState<Conversation[]>([]);
  const results = useConversations('all', searchText);
  const count = targets.length;

  function forwardMessage(): void {
    for (const { id: conversationId } of targets) {
      getChatClient()?.commands.forwardMessage(message, { conversationId, sender });
    }
    onClose();
    showToast({ message: t('forward.queued', { count }) });
  }

  return (
    <PickerSheet
      title={t('forward.title')}
      search={{ label: t('list.search'), value: searchText, onChangeText: setSearchText }}
      results={{ ...results, items: results.items.filter(({ isAvailable }) => isAvailable) }}
      renderRow={(conversation) => (
        <SelectableRow
          avatar={<ConversationAvatar conversation={conversation} />}
          title={formatConversationTitle(conversation)}
          checked={targets.some(({ id }) => id === conversation.id)}
          onToggle={() => setTargets(toggleItem(targets, conversation))}
        />
      )}
      empty={<EmptyState icon="search-outline" title={t('list.empty.search.title')} />}
      footer={
        <Button
          label={count > 0 ? t('forward.submit', { count }) : t('message.forward')}
          disabled={count === 0}
          onPress={forwardMessage}
        />
      }
      onClose={onClose}
    />
  );
}
