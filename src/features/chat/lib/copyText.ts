import { setStringAsync } from 'expo-clipboard';

import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast({ tone: 'success', message: i18n.t('chat:copied') });
}
