import { Image } from 'expo-image';
import { useEffect, useState } from 'react';

import {
  restoreSession,
  setApiUrl,
  setTokenStorage,
  startQueryPersistence,
  startRevocationRetries,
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

/** Restores the device's stored state, waiting for no request. Returns true once it is restored. */
export function useStartup(apiUrl: string, { tokenStorage, fileStore, push }: Services): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => subscribeToConnectivity(), []);
  useEffect(() => registerUserDataReset(fileStore.deleteAllFiles), [fileStore]);
  useEffect(() => registerUserDataReset(push.dismissAllNotifications), [push]);

  useEffect(() => {
    setApiUrl(apiUrl);
    setTokenStorage(tokenStorage);
    const stopRevocationRetries = startRevocationRetries();
    const persistence = startQueryPersistence();
    // A part that cannot be read keeps its default, and the app still starts.
    void Promise.allSettled([
      persistence,
      restoreLanguage(),
      restoreSession(),
      restoreDrafts(),
    ]).then(() => setIsRestored(true));

    return () => {
      stopRevocationRetries();
      void persistence.then((stopPersistence) => stopPersistence());
    };
  }, [apiUrl, tokenStorage]);

  return isRestored;
}
