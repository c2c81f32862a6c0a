import { requestConfirmation, type MenuAction } from '@/components/ui';
import { openReportSheet } from '@/features/reports';
import { i18n } from '@/i18n';

import { getChatClient } from '../store/chatClientStore';
import { cancelEdit, startEdit, startReply } from '../store/composerDrafts';
import type { Message } from '../types';
import { copyText } from './copyText';
import { formatMessageText } from './messageText';
import type { TimelineItem } from './timeline';

interface ActionOptions {
  /** False in a chat to which nothing can be sent. */
  isAvailable: boolean;
  onForward: (message: Message) => void;
}

async function confirmDeletion(message: Message): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t('chat:message.deleteTitle'),
    message: i18n.t('chat:message.deleteMessage'),
    confirmLabel: i18n.t('actions.delete'),
    destructive: true,
  });
  if (!isConfirmed) return;
  cancelEdit(message);
  getChatClient()?.commands.deleteMessage(message);
}

/** Whether the server holds the content, so that it can be quoted, forwarded or edited. */
export function hasCommittedContent({ message, entry }: TimelineItem): boolean {
  const isUnsent = entry?.frame.type === 'message.send';
  return message.state === 'sent' && !isUnsent && entry?.status !== 'failed';
}

export function listMessageActions(item: TimelineItem, options: ActionOptions): MenuAction[] {
  const { message, entry, isOwn } = item;
  const isCommitted = hasCommittedContent(item);
  const isWritable = isCommitted && options.isAvailable;
  const isFailed = entry?.status === 'failed';

  const actions: (MenuAction | false)[] = [
    isFailed && {
      label: i18n.t('actions.retry'),
      icon: 'refresh',
      onPress: () => getChatClient()?.outbox.retryEntry(entry.id),
    },
    isFailed &&
      entry.frame.type !== 'message.send' && {
        label: i18n.t('chat:message.discardChange'),
        icon: 'close',
        onPress: () => getChatClient()?.outbox.removeEntry(entry),
      },
    isWritable && {
      label: i18n.t('chat:message.reply'),
      icon: 'arrow-undo-outline',
      onPress: () => startReply(message),
    },
    isCommitted && {
      label: i18n.t('chat:message.forward'),
      icon: 'arrow-redo-outline',
      onPress: () => options.onForward(message),
    },
    message.text !== '' && {
      label: i18n.t('actions.copy'),
      icon: 'copy-outline',
      onPress: () => void copyText(formatMessageText(message)),
    },
    isWritable &&
      isOwn &&
      !message.forwardedFromId && {
        label: i18n.t('actions.edit'),
        icon: 'create-outline',
        onPress: () => startEdit(message),
      },
    isOwn &&
      message.state !== 'deleted' && {
        label: i18n.t('actions.delete'),
        icon: 'trash-outline',
        destructive: true,
        onPress: () => void confirmDeletion(message),
      },
    isCommitted &&
      !isOwn && {
        label: i18n.t('actions.report'),
        icon: 'flag-outline',
        destructive: true,
        onPress: () => openReportSheet({ targetType: 'message', targetId: message.id }),
      },
  ];
  return actions.filter((action) => action !== false);
}
