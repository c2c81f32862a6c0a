import type { Page } from '@playwright/test';

import { openTab } from './openTab';
import type { Translate } from './translator';

export const BUSINESS_NAME = 'Ti Chodyè Kitchen';
/** The longest name allowed: 80 characters. */
export const LONG_BUSINESS_NAME =
  'Coopérative des artisanes et artisans du fer découpé de Croix-des-Bouquets Ouest';
export const BUSINESS_ADDRESS = '1820 Nostrand Ave, Brooklyn, NY 11226';

export async function openMyListings(page: Page, t: Translate): Promise<void> {
  await openTab(page, t, 'Profile');
  await page.getByRole('button', { name: t('profile:myListings') }).click();
}

export async function openNewListingEditor(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: t('navigation:add.label'), exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('navigation:add.listing') })
    .click();
}

export async function fillAboutSection(page: Page, t: Translate): Promise<void> {
  await page.getByRole('textbox', { name: t('listingEditor:about.name') }).fill(BUSINESS_NAME);
  await page.getByRole('radio', { name: t('listings:categories.restaurant') }).click();
  await page.getByRole('radio', { name: t('listings:affiliations.haitian_owned') }).click();
}

export async function chooseProofDocument(page: Page, t: Translate): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('verification:proof.addFile') }).click();
  const buffer = Buffer.from('%PDF-1.4\n%%EOF\n');
  await (
    await fileChooser
  ).setFiles({ name: 'patente-2026.pdf', mimeType: 'application/pdf', buffer });
}

export async function fillRequiredFields(page: Page, t: Translate): Promise<void> {
  await fillAboutSection(page, t);
  await page
    .getByRole('textbox', { name: t('listingEditor:location.address') })
    .fill(BUSINESS_ADDRESS);
  await page.getByRole('button', { name: /^Brooklyn, New York/ }).click();
}
