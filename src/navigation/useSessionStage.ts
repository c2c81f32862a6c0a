import { useSessionStore, type CurrentUser } from '@/api';

export type SessionStage = 'signedOut' | 'suspended' | 'onboarding' | 'member';

function getSessionStage(user: CurrentUser | null): SessionStage {
  if (!user) return 'signedOut';
  if (user.status === 'suspended') return 'suspended';
  // The display name is empty until onboarding is complete.
  return user.displayName === '' ? 'onboarding' : 'member';
}

export function useSessionStage(): SessionStage {
  return useSessionStore((state) => getSessionStage(state.user));
}
