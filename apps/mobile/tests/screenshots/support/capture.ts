import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { waitForContent, waitForStableLayout } from '../../e2e/support/layout';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../../../var/screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;
// The last is the default viewport, on which the test continues.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** Writes `var/screenshots/<spec file>/<name>.<width>.<scheme>.png` for both schemes. */
async function captureColorSchemes(page: Page, name: string) {
  const area = path.basename(test.info().file, '.spec.ts');
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
    const fileName = `${name}.${page.viewportSize()!.width}.${colorScheme}.png`;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, area, fileName) });
  }
}

export async function captureState(page: Page, name: string, { waitsForContent = true } = {}) {
  if (waitsForContent) {
    await waitForContent(page);
  }
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await captureColorSchemes(page, name);
  }
}

/**
 * Presses the buttons in order and captures the sheet that opens. An open sheet does not follow a
 * change of viewport, so it is opened once in each.
 */
export async function captureSheet(page: Page, name: string, ...buttonNames: (string | RegExp)[]) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitForStableLayout(page);
    for (const buttonName of buttonNames) {
      await page.getByRole('button', { name: buttonName, exact: true }).first().click();
    }
    await expect(page.getByRole('dialog')).toBeVisible();
    await waitForContent(page);
    await captureColorSchemes(page, name);
    await dismissSheet(page);
  }
}

export async function dismissSheet(page: Page) {
  const backdrop = page.getByRole('button', { name: 'Dismiss', exact: true });
  await backdrop.click({ position: { x: 4, y: 4 } });
  await expect(page.getByRole('dialog')).toBeHidden();
}
