import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { getErrorMessage, hasErrorCode } from '@/api';
import { showToast } from '@/components/ui';

import { findListedConversation } from '../api/conversationCache';
import { startDirectChat } from '../api/conversations';
import { getComposerDraft, updateComposerDraft } from '../store/composerDrafts';
import { showInvitePrompt, type InvitePrompt } from '../store/invitePromptStore';

interface DirectChatStarter {
  startChat: (user: InvitePrompt['user']) => void;
  isStarting: boolean;
  /** The user whose chat is being created. */
  pendingUserId: string | undefined;
}

interface DirectChatOptions {
  replaceScreen?: boolean;
  /** Fills the composer, unless it holds text already. */
  initialText?: string;
}

/** Opens the direct chat with a user, and asks for the invite code when the user requires one. */
export function useStartDirectChat({
  replaceScreen,
  initialText,
}: DirectChatOptions = {}): DirectChatStarter {
  const navigation = useNavigation();
  const { mutate, isPending, variables } = useMutation({ mutationFn: startDirectChat });

  function openChat(conversationId: string): void {
    if (initialText && getComposerDraft(conversationId).text === '') {
      updateComposerDraft(conversationId, { text: initialText });
    }
    navigation.dispatch(
      replaceScreen
        ? StackActions.replace('Chat', { conversationId })
        : CommonActions.navigate('Chat', { conversationId }),
    );
  }

  function startChat(user: InvitePrompt['user']): void {
    if (isPending) return;
    // A listed chat opens without a request, and so also offline.
    const listedChat = findListedConversation(
      ({ peerId, hidden }) => peerId === user.id && !hidden,
    );
    if (listedChat) return openChat(listedChat.id);

    mutate(
      { userId: user.id },
      {
        onSuccess: ({ id }) => openChat(id),
        onError: (error) =>
          hasErrorCode(error, 'invite_code_required')
            ? showInvitePrompt({ user, onStarted: openChat })
            : showToast({ tone: 'error', message: getErrorMessage(error) }),
      },
    );
  }

  return {
    startChat,
    isStarting: isPending,
    pendingUserId: isPending ? variables.userId : undefined,
  };
}
