import { expect, type Locator, type Page } from '@playwright/test';

import type { Device } from './Device';
import type { Translate } from './translator';

/** Context options of a device in Flatbush whose user allows location. */
export const FLATBUSH_DEVICE = {
  permissions: ['geolocation'],
  geolocation: { latitude: 40.653713, longitude: -73.955219 },
};

/** Sets the clock to early afternoon in New York, when most of the seed's listings are open. */
export function setAfternoonClock({ page }: Device): Promise<void> {
  return page.clock.setSystemTime(new Date().setUTCHours(18));
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true }).first();
}

/** The card or row of a listing. */
export function getListingButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name: `${name}, ` });
}

/** The names of the rendered cards from top to bottom, which is not the recycled views' order. */
export function listCardNames(page: Page, t: Translate): Promise<string[]> {
  const [prefix = '', suffix = ''] = t('favorites:save', { name: '\n' }).split('\n');
  return page
    .getByRole('button', { name: prefix })
    .evaluateAll(
      (buttons, affixes) =>
        buttons
          .sort(
            (first, second) =>
              first.getBoundingClientRect().top - second.getBoundingClientRect().top,
          )
          .map((button) =>
            button.ariaLabel!.replace(affixes.prefix, '').replace(affixes.suffix, ''),
          ),
      { prefix, suffix },
    );
}

export async function searchDirectory(page: Page, t: Translate, text: string): Promise<void> {
  await page.getByRole('searchbox', { name: t('directory:searchLabel') }).fill(text);
}

/** Opens a listing from Home. */
export async function openListing(page: Page, t: Translate, name: string): Promise<void> {
  await searchDirectory(page, t, name);
  await getListingButton(page, name).click();
  await expect(page.getByRole('heading', { name: t('reviews:title'), exact: true })).toBeVisible();
}

export function readStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }));
}

/** Waits until the query cache's throttled write has stored `text`. */
export async function waitUntilStored(
  page: Page,
  tier: 'cache' | 'pinned',
  text: string,
): Promise<void> {
  await expect
    .poll(async () => (await readStorage(page))[`user:queries:${tier}`] ?? '')
    .toContain(text);
}
