import type { Locator, Page } from '@playwright/test';

import { openTab } from './openTab';
import type { Translate } from './translator';

/** The longest display name that the server accepts. */
export const LONG_USER_NAME = 'Marie-Madeleine Jean-Baptiste Beauséjour';

export async function openThread(page: Page, t: Translate, title: string): Promise<void> {
  await openTab(page, t, 'Community');
  await page.getByRole('button', { name: title }).click();
}

export function getUserRow(page: Page, displayName: string): Locator {
  return page.getByRole('button').filter({ hasText: displayName });
}
