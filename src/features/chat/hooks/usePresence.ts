import { useChatState } from '../store/chatClientStore';
import type { Conversation, Presence } from '../types';

/** The peer's presence. Null without a connection, when the cached value may be out of date. */
export function usePresence({ presence }: Conversation): Presence | null {
  return useChatState(({ isConnected }) => (isConnected ? presence : null));
}
