import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatUserName } from '@/features/users';

import { summarizeMessage } from '../../client/history';
import { formatMessagePreview } from '../../lib/messageText';
import { useChatState } from '../../store/chatClientStore';
import { cancelEdit, updateComposerDraft, type ComposerDraft } from '../../store/composerDrafts';
import { DraftAttachment } from './DraftAttachment';

interface DraftTargetProps {
  conversationId: string;
  draft: ComposerDraft;
}

/** The message that the draft edits or answers. */
export function DraftTarget({ conversationId, draft }: DraftTargetProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { editedMessage, replyTo } = draft;
  // The quoted message may have been edited or deleted since the reply was started.
  const original = useChatState(({ histories }) =>
    replyTo ? histories[conversationId]?.messages.find(({ id }) => id === replyTo.id) : undefined,
  );

  if (editedMessage) {
    return (
      <DraftAttachment
        icon="create-outline"
        title={t('composer.editing')}
        subtitle={formatMessagePreview(summarizeMessage(editedMessage))}
        removeLabel={t('composer.cancelEdit')}
        onRemove={() => cancelEdit(editedMessage)}
      />
    );
  }
  if (!replyTo) return null;
  return (
    <DraftAttachment
      icon="arrow-undo"
      title={t('composer.replyingTo', { name: formatUserName(replyTo.sender) })}
      subtitle={formatMessagePreview(original ? summarizeMessage(original) : replyTo)}
      removeLabel={t('composer.cancelReply')}
      onRemove={() => updateComposerDraft(conversationId, { replyTo: null })}
    />
  );
}
