import { expect, type Locator, type Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

function findVisible(page: Page, content: Locator | string): Locator {
  const locator = typeof content === 'string' ? page.getByText(content) : content;
  return locator.filter({ visible: true }).first();
}

/** Captures the screen once `content`, a locator or a text, is visible. */
export async function captureState(
  page: Page,
  name: string,
  content: Locator | string,
): Promise<void> {
  await expect(findVisible(page, content)).toBeVisible();
  await captureScreen(page, name);
}

/** Captures the screen with `content` scrolled to `topMargin` points below its scroll view's top. */
export async function captureScrolledState(
  page: Page,
  name: string,
  content: Locator | string,
  topMargin = 16,
): Promise<void> {
  await findVisible(page, content).evaluate((element, margin) => {
    element.style.scrollMarginTop = `${margin}px`;
    element.scrollIntoView({ block: 'start' });
  }, topMargin);
  await captureScreen(page, name);
}
