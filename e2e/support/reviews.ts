import type { Page } from '@playwright/test';

import type { Translate } from './translator';

export async function fillReview(
  page: Page,
  t: Translate,
  stars: number,
  text: string,
): Promise<void> {
  await page.getByRole('radio', { name: t('ui:starCount', { count: stars }) }).click();
  await page.getByRole('textbox', { name: t('reviews:form.text') }).fill(text);
}
