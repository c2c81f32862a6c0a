import type { ReactElement } from 'react';

import { useChatNotifications } from '../hooks/useChatNotifications';
import { useChatSession } from '../hooks/useChatSession';
import { useChatSounds } from '../hooks/useChatSounds';
import { useInvitePromptStore } from '../store/invitePromptStore';
import { InviteCodeSheet } from './InviteCodeSheet';

/** Chat's background work and its app-wide sheet. Mount it once, while a member is signed in. */
export function ChatRuntime(): ReactElement | null {
  useChatSession();
  useChatSounds();
  useChatNotifications();
  const invitePrompt = useInvitePromptStore((state) => state.prompt);
  return invitePrompt && <InviteCodeSheet {...invitePrompt} />;
}
