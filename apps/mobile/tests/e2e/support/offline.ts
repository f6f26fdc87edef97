import type { Page } from '@playwright/test';

import { PREVIEW_URL } from './addresses';

/** Moves the app to the background, cuts the network, and starts the app again. */
export async function restartOffline(page: Page) {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  // A phone has the bundle installed, so the preview's own files must still load.
  await page.route(`${PREVIEW_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  // Chromium treats a fulfilled page as a public one, which may not reach a loopback server.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
  await page.goto('/');
}
