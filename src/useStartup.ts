import { Image } from 'expo-image';
import { useEffect, useState } from 'react';

import {
  restoreSession,
  setApiUrl,
  setTokenStorage,
  startQueryPersistence,
  subscribeToConnectivity,
} from '@/api';
import { restoreLanguage } from '@/i18n';
import { restoreDrafts } from '@/lib/drafts';
import { registerUserDataReset } from '@/lib/userData';
import type { Services } from '@/services';

// The image cache holds private chat images and proof documents.
registerUserDataReset(() => {
  void Image.clearMemoryCache();
  void Image.clearDiskCache();
});

/** Restores the device's stored state, without any request. Returns true once that has finished. */
export function useStartup(apiUrl: string, { tokenStorage, fileStore, push }: Services): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => subscribeToConnectivity(), []);
  useEffect(() => registerUserDataReset(fileStore.deleteAllFiles), [fileStore]);
  useEffect(() => registerUserDataReset(push.dismissAllNotifications), [push]);

  useEffect(() => {
    setApiUrl(apiUrl);
    setTokenStorage(tokenStorage);
    const persistence = startQueryPersistence();
    // A part that cannot be read keeps its default, and the app still starts.
    void Promise.allSettled([
      persistence,
      restoreLanguage(),
      restoreSession(),
      restoreDrafts(),
    ]).then(() => setIsRestored(true));

    return () => void persistence.then((stopPersistence) => stopPersistence());
  }, [apiUrl, tokenStorage]);

  return isRestored;
}
