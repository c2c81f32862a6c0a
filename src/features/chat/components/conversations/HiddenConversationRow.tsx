import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow } from '@/components/ui';
import { useFormatters } from '@/i18n';

import { restoreConversation } from '../../lib/conversationActions';
import { formatConversationTitle } from '../../lib/conversationText';
import type { Conversation } from '../../types';
import { ConversationAvatar } from '../ConversationAvatar';

export function HiddenConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation('chat');
  const { formatDay } = useFormatters();
  const { mutate, isPending, variables } = useMutation({ mutationFn: restoreConversation });
  const title = formatConversationTitle(conversation);

  return (
    <ListRow
      leading={<ConversationAvatar conversation={conversation} />}
      title={title}
      subtitle={formatDay(conversation.lastMessageAt)}
      trailing={
        <Button
          variant="tonal"
          size="compact"
          label={t('hidden.restore')}
          aria-label={t('hidden.restoreNamed', { name: title })}
          loading={isPending && variables === conversation.id}
          onPress={() => mutate(conversation.id)}
        />
      }
    />
  );
}
