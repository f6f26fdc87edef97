import { PREVIEW_URL, SERVER_URL } from '../e2e/support/addresses';
import { getButton, pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { waitForContent } from '../e2e/support/layout';
import { openScreen, selectTab } from '../e2e/support/navigation';
import { captureState } from './support/capture';
import { findCommunity, findConversation, findListing, getSeedUser } from './support/data';

// Everything but the session's own requests, so that the app still starts.
const DATA_REQUESTS = new RegExp(`^${SERVER_URL}/api/v1/(?!me$|auth/|health)`);
const ME_URL = `${SERVER_URL}/api/v1/me`;

async function listDataScreens(): Promise<[name: string, screen: string, params?: object][]> {
  const listing = await findListing('The Great Gatsby');
  const conversation = await findConversation('Ana Ruiz');
  const community = await findCommunity('Riverside Readers');
  return [
    ['home', 'Home'],
    ['matches', 'Matches'],
    ['library', 'Library'],
    ['search', 'Search'],
    ['listing', 'ListingDetail', { itemId: listing.id }],
    ['user', 'UserProfile', { userId: listing.owner.id }],
    ['chats', 'Chats'],
    ['chat', 'Chat', { conversationId: conversation.id }],
    ['meeting', 'Meeting', { exchangeId: conversation.exchange.id }],
    ['communities', 'Communities'],
    ['community', 'CommunityDetail', { communityId: community.id }],
    ['thread', 'BookThread', { bookId: listing.book.id }],
    ['reading-now', 'ReadingNow'],
    ['notifications', 'NotificationSettings'],
  ];
}

test('loading', async ({ openApp }) => {
  const page = await openApp(await getSeedUser(), '/', (newPage) =>
    newPage.route(DATA_REQUESTS, () => {}),
  );
  for (const [name, screen, params] of await listDataScreens()) {
    await openScreen(page, screen, params);
    await captureState(page, `${name}-loading`, { waitsForContent: false });
  }
  await openScreen(page, 'Search');
  await selectTab(page, 'Map');
  await captureState(page, 'map-loading', { waitsForContent: false });
});

test('a server error', async ({ openApp }) => {
  const page = await openApp(await getSeedUser(), '/', (newPage) =>
    newPage.route(DATA_REQUESTS, (route) => route.fulfill({ status: 500 })),
  );
  for (const [name, screen, params] of await listDataScreens()) {
    await openScreen(page, screen, params);
    await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
    await captureState(page, `${name}-error`);
  }
  await openScreen(page, 'Search');
  await selectTab(page, 'Map');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'map-error');
});

test('account loading', async ({ openApp }) => {
  const page = await openApp(await getSeedUser(), '/', (newPage) =>
    newPage.route(ME_URL, () => {}),
  );
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await captureState(page, 'account-loading', { waitsForContent: false });

  await page.route(ME_URL, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'account-error');

  await page.context().setOffline(true);
  await expect(page.getByText(/^Connect once/)).toBeVisible();
  await captureState(page, 'account-offline');
});

test('a rendering error', async ({ openApp }) => {
  const page = await openApp(await getSeedUser(), '/', (newPage) =>
    newPage.route(`${SERVER_URL}/api/v1/matches*`, (route) =>
      route.fulfill({ json: { results: [{ id: 'match-without-fields' }], next_cursor: null } }),
    ),
  );
  await expect(getButton(page, 'Back to Home')).toBeVisible();
  await captureState(page, 'error-fallback', { waitsForContent: false });

  await page.unrouteAll();
  await pressButton(page, 'Back to Home');
  await expect(page.getByRole('group', { name: /^Match with/ }).first()).toBeVisible();
});

test('offline after a start on Home', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  await expect(page.getByRole('group', { name: /^Match with/ }).first()).toBeVisible();
  await waitForContent(page);
  // A phone has the map tiles installed, so the preview's own files must still load.
  await page.route(`${PREVIEW_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  for (const [name, screen, params] of await listDataScreens()) {
    await openScreen(page, screen, params);
    await captureState(page, `${name}-offline`);
  }
  await openScreen(page, 'Search');
  await selectTab(page, 'Map');
  await captureState(page, 'map-offline');
  await page.unrouteAll({ behavior: 'wait' });
});
