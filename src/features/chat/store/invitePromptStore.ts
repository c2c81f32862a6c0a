import { create } from 'zustand';

import { registerUserStore } from '@/lib/userData';

import type { UserSummary } from '../types';

export interface InvitePrompt {
  user: Pick<UserSummary, 'id' | 'displayName'>;
  onStarted: (conversationId: string) => void;
}

export const useInvitePromptStore = create<{ prompt: InvitePrompt | null }>(() => ({
  prompt: null,
}));

registerUserStore(useInvitePromptStore);

export function showInvitePrompt(prompt: InvitePrompt): void {
  useInvitePromptStore.setState({ prompt });
}

export function hideInvitePrompt(): void {
  useInvitePromptStore.setState({ prompt: null });
}
