import { expect, type Locator, type Page } from '@playwright/test';

import { openThread } from './community';
import { openTab } from './openTab';
import type { Translate } from './translator';

type Section =
  'reports' | 'listings' | 'verificationRequests' | 'actions' | 'hiddenItems' | 'suspendedUsers';

/** Every card of the queue has the same buttons. */
export async function pressFirstButton(scope: Page | Locator, name: string): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).first().click();
}

export async function openQueue(page: Page, t: Translate): Promise<void> {
  await openTab(page, t, 'Profile');
  await page.getByRole('button', { name: t('profile:moderationQueue') }).click();
}

export async function selectSection(page: Page, t: Translate, section: Section): Promise<void> {
  await page.getByRole('radio', { name: t(`moderation:sections.${section}`) }).click();
}

/** Completes the open report sheet. */
export async function submitReport(page: Page, t: Translate): Promise<void> {
  await page.getByRole('radio', { name: t('reports:reasons.spam') }).click();
  await pressFirstButton(page, t('reports:submit'));
  await expect(page.getByText(t('reports:submitted'))).toBeVisible();
}

/** Opens the report sheet from the menu of the forum thread with `title`. */
export async function openThreadReportSheet(
  page: Page,
  t: Translate,
  title: string,
): Promise<void> {
  await openThread(page, t, title);
  await pressFirstButton(page, t('forum:thread.options'));
  await page.getByText(t('common:actions.report'), { exact: true }).click();
}
