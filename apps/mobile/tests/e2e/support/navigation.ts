import type { Page } from '@playwright/test';

const TAB_NAMES = ['Home', 'Library', 'Chats', 'Communities', 'Search'];

/** Replaces the navigation stack with a tab, or with one screen above the tabs. */
export async function openScreen(page: Page, name: string, params?: object) {
  const routes = TAB_NAMES.includes(name)
    ? [{ name: 'Tabs', params: { screen: name, params } }]
    : [{ name: 'Tabs' }, { name, params }];
  await page.waitForFunction(() =>
    window.previewNavigation?.getRootState()?.routeNames.includes('Tabs'),
  );
  await page.evaluate((state) => window.previewNavigation.resetRoot(state), { routes });
}

export function selectTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name }).click();
}

export async function configureDevice(page: Page, settings: object) {
  await page.waitForFunction(() => window.devDevice);
  await page.evaluate((values) => window.devDevice.configure(values), settings);
}
