import { openBrowserAsync } from 'expo-web-browser';

import { i18n } from '@/i18n';

import { showToast } from './Toast';

/** Opens an http or https `url` in the system's browser sheet, and reports a failure to the user. */
export async function openWebPage(url: string): Promise<void> {
  try {
    await openBrowserAsync(url);
  } catch {
    showToast({ tone: 'error', message: i18n.t('ui:linkFailed') });
  }
}
