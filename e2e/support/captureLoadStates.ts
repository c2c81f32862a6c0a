import { expect } from '@playwright/test';

import { captureScreen } from './captureScreen';
import type { Device, Endpoint } from './Device';
import type { Translate } from './translator';

interface LoadedScreen {
  name: string;
  /** The request that loads the screen's content. */
  endpoint: Endpoint;
  openScreen: () => Promise<unknown>;
}

/** Captures `<name>-loading` and `<name>-error`, then presses Retry with the endpoint restored. */
export async function captureLoadStates(
  device: Device,
  t: Translate,
  { name, endpoint, openScreen }: LoadedScreen,
): Promise<void> {
  const { page } = device;
  const retryButton = page.getByRole('button', { name: t('common:actions.retry'), exact: true });
  const restoreRoute = await device.failRoute(endpoint, 500);
  const releaseRoute = await device.delayRoute(endpoint);

  await openScreen();
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  await releaseRoute();
  await retryButton.scrollIntoViewIfNeeded();
  await captureScreen(page, `${name}-error`);

  await restoreRoute();
  await retryButton.click();
}
