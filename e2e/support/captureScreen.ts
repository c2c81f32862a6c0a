import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/paths';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'menuitem',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;

// Icon glyphs are private-use characters, which a screen reader cannot speak.
const EMPTY_NAME_PATTERN = /^[\s\uE000-\uF8FF]*$/;

/** Returns the markup of each control that has no accessible name. */
function findUnnamedControls(page: Page): Promise<string[]> {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name: EMPTY_NAME_PATTERN }))
    .reduce((union, locator) => union.or(locator))
    .evaluateAll((elements) => elements.map((element) => element.outerHTML.slice(0, 400)));
}

/** Waits for a frame, because Chromium sends a media query's change event only with the next one. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Returns a screenshot once two consecutive ones are identical. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let screenshot = await page.screenshot({ animations: 'disabled' });
  await expect
    .poll(
      async () => {
        const previousScreenshot = screenshot;
        screenshot = await page.screenshot({ animations: 'disabled' });
        return screenshot.equals(previousScreenshot);
      },
      { message: 'the screen stops changing', intervals: [50] },
    )
    .toBe(true);
  return screenshot;
}

/**
 * Writes screenshots/<project>/<area>/<name>-{light,dark}.png, where the area is the test file's
 * name, and fails the test when a control on the screen has no accessible name.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { project, file } = test.info();
  const area = path.basename(file, '.spec.ts');
  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', project.name, area);
  await mkdir(outputDirectory, { recursive: true });

  for (const colorScheme of ['light', 'dark'] as const) {
    await setColorScheme(page, colorScheme);
    const screenshot = await takeStableScreenshot(page);
    await writeFile(path.join(outputDirectory, `${name}-${colorScheme}.png`), screenshot);
  }
  await setColorScheme(page, 'light');

  expect.soft(await findUnnamedControls(page), `unnamed controls in ${name}`).toEqual([]);
}

export async function captureWithHeading(page: Page, heading: string, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  await captureScreen(page, name);
}

export async function captureWithAlert(page: Page, name: string): Promise<void> {
  await page.getByRole('alert').first().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}
