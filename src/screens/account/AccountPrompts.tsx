import { useState, type ReactElement } from 'react';

import { useCurrentUser, useSessionStore } from '@/api';
import { AccountRestoredSheet, UpdateAccountSheet } from '@/features/account';
import { ReleaseNotesSheet, useReleaseNotes } from '@/features/release-notes';

/** The sheets that open by themselves after sign-in, one at a time, most important first. */
export function AccountPrompts(): ReactElement | null {
  const { profileUpdateDone } = useCurrentUser();
  const isRestored = useSessionStore((state) => state.notice === 'restored');
  const [isUpdatePostponed, setIsUpdatePostponed] = useState(false);
  const { hasUnseenNotes, dismissNotes } = useReleaseNotes();

  if (isRestored) return <AccountRestoredSheet />;
  if (!profileUpdateDone && !isUpdatePostponed) {
    return <UpdateAccountSheet onClose={() => setIsUpdatePostponed(true)} />;
  }
  return hasUnseenNotes ? <ReleaseNotesSheet onDismiss={dismissNotes} /> : null;
}
