import { useState } from 'react';
import { create } from 'zustand';

import type { CurrentUser } from '../types';

export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
  /** Device time. Expiry is measured from it, because a phone's clock may be far off. */
  receivedAtMs: number;
}

/** What the user has yet to be told about the session or the account. */
export type SessionNotice = 'expired' | 'deleted' | 'restored';

interface SessionState {
  user: CurrentUser | null;
  tokens: SessionTokens | null;
  notice: SessionNotice | null;
}

export const useSessionStore = create<SessionState>(() => ({
  user: null,
  tokens: null,
  notice: null,
}));

export function dismissSessionNotice(): void {
  useSessionStore.setState({ notice: null });
}

export function getCurrentUser(): CurrentUser | null {
  return useSessionStore.getState().user;
}

/** For components that are mounted only while a user is signed in. */
export function useCurrentUser(): CurrentUser {
  const sessionUser = useSessionStore((state) => state.user);
  // A closing sheet still renders after the session has ended.
  const [userAtMount] = useState(sessionUser);
  const user = sessionUser ?? userAtMount;
  if (!user) throw new Error('useCurrentUser requires a signed-in user');
  return user;
}
