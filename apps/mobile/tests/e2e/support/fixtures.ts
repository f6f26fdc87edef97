import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import { SERVER_URL } from './addresses';
import type { TestUser } from './users';

interface Fixtures {
  /** Opens the app on a new phone (a browser context), signed in as `user` or as a guest. */
  openApp: (
    user?: TestUser | null,
    path?: string,
    preparePage?: (page: Page) => Promise<unknown>,
  ) => Promise<Page>;
}

function buildStorageState(origin: string, user?: TestUser | null) {
  const localStorage = user
    ? [{ name: 'secure:credentials', value: JSON.stringify(user.credentials) }]
    : [];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = baseTest.extend<Fixtures>({
  openApp: async ({ browser, baseURL }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async (user, path = '/', preparePage) => {
      const context = await browser.newContext({ storageState: buildStorageState(baseURL!, user) });
      contexts.push(context);
      await context.addInitScript(`window.previewServerUrl = '${SERVER_URL}'`);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await preparePage?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
