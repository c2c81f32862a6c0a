import { useCurrentUser } from '@/api';
import { useAccountFieldSync } from '@/features/account';
import { getAppVersion, isNewerVersion } from '@/lib/appVersion';
import { useDraft } from '@/lib/drafts';

interface ReleaseNotes {
  hasUnseenNotes: boolean;
  dismissNotes: () => void;
}

/** A dismissal is stored on the device first, so that it holds offline too. */
export function useReleaseNotes(): ReleaseNotes {
  const { lastSeenVersion } = useCurrentUser();
  const [dismissedVersion, setDismissedVersion] = useDraft('last-seen-version', '');
  const appVersion = getAppVersion();
  const isNewToAccount = isNewerVersion(appVersion, lastSeenVersion);
  const isDismissed = dismissedVersion === appVersion;

  useAccountFieldSync('lastSeenVersion', isNewToAccount && isDismissed ? appVersion : null);

  return {
    hasUnseenNotes: isNewToAccount && !isDismissed,
    dismissNotes: () => setDismissedVersion(appVersion),
  };
}
