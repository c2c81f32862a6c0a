import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/paths';
import type { Translate } from './translator';

const PHOTO_PATHS = ['restaurant', 'shop', 'salon', 'professional_service'].map((category) =>
  path.join(ROOT_DIRECTORY, 'assets', 'covers', `${category}-1.png`),
);

/** Answers the open photo source sheet with up to four images from the library. */
export async function choosePhotos(page: Page, t: Translate, photoCount: number): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('uploads:chooseFromLibrary') }).click();
  await (await fileChooser).setFiles(PHOTO_PATHS.slice(0, photoCount));
}
