import type { Page } from '@playwright/test';

import type { TabParamList } from '@/lib/routes';

import type { Translate } from './translator';

export async function openTab(
  page: Page,
  t: Translate,
  tabName: keyof TabParamList,
): Promise<void> {
  await page.getByRole('tab', { name: t(`navigation:tabs.${tabName}`) }).click();
}
