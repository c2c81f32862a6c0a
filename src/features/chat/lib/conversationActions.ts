import { getErrorMessage } from '@/api';
import { confirmAndRun, showToast } from '@/components/ui';
import { i18n } from '@/i18n';

import { removeListedConversation } from '../api/conversationCache';
import { removeParticipant, updateConversation } from '../api/conversations';
import type { UserSummary } from '../types';

// Each action shows its own outcome and resolves to whether it succeeded.

async function setHidden(conversationId: string, hidden: boolean): Promise<boolean> {
  try {
    await updateConversation(conversationId, { hidden });
  } catch (error) {
    showToast({ tone: 'error', message: getErrorMessage(error) });
    return false;
  }

  removeListedConversation(conversationId);
  const undoAction = {
    label: i18n.t('actions.undo'),
    onPress: () => void restoreConversation(conversationId),
  };
  showToast(
    hidden
      ? { message: i18n.t('chat:hidden.done'), action: undoAction }
      : { message: i18n.t('chat:hidden.restored'), tone: 'success' },
  );
  return true;
}

export function hideConversation(conversationId: string): Promise<boolean> {
  return setHidden(conversationId, true);
}

export function restoreConversation(conversationId: string): Promise<boolean> {
  return setHidden(conversationId, false);
}

export function confirmLeave(conversationId: string, userId: string): Promise<boolean> {
  const confirmation = {
    title: i18n.t('chat:group.leaveTitle'),
    message: i18n.t('chat:group.leaveMessage'),
    confirmLabel: i18n.t('chat:group.leave'),
    destructive: true,
  };
  return confirmAndRun(confirmation, () => removeParticipant(conversationId, userId));
}

export function confirmRemoval(conversationId: string, user: UserSummary): Promise<boolean> {
  const confirmation = {
    title: i18n.t('chat:group.removeTitle', { name: user.displayName }),
    message: i18n.t('chat:group.removeMessage'),
    confirmLabel: i18n.t('actions.remove'),
    destructive: true,
  };
  return confirmAndRun(confirmation, () => removeParticipant(conversationId, user.id));
}
