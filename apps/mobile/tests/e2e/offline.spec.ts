import { SERVER_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { buildUniqueTitle, createItem } from './support/library';
import { restartOffline } from './support/offline';
import { callApi, createUser } from './support/users';

const API_REQUESTS = `${SERVER_URL}/api/**`;

function findTab(page, name: string) {
  return page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name });
}

async function openOtherUsersListing(openApp) {
  const [user, owner] = await Promise.all([createUser('Maya Okafor'), createUser('Ana Ruiz')]);
  const title = buildUniqueTitle('Persuasion');
  const item = await createItem(owner, { title });
  const page = await openApp(user, `/listings/${item.id}`);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  return { page, user, title };
}

test('a cold start with no network opens signed in, with the library and the chats', async ({
  openApp,
}) => {
  const [user, peer] = await Promise.all([createUser('Maya Okafor'), createUser('Ana Ruiz')]);
  const title = buildUniqueTitle('Emma');
  const item = await createItem(user, { title });
  const conversation = await callApi(user, 'POST', '/conversations', { user_id: peer.id });
  const proposal = { conversation_id: conversation.id, give_item_id: item.id };
  await callApi(user, 'POST', '/exchanges', proposal);
  const page = await openApp(user, '/chats');
  await expect(page.getByRole('button', { name: /Ana Ruiz/ }).first()).toBeVisible();
  await findTab(page, 'Library').click();
  await expect(page.getByRole('button', { name: title }).first()).toBeVisible();

  await restartOffline(page);

  await expect(page.getByText("You're offline").first()).toBeVisible();
  await findTab(page, 'Library').click();
  await expect(page.getByRole('button', { name: title }).first()).toBeVisible();
  await findTab(page, 'Chats').click();
  await expect(page.getByRole('button', { name: /Ana Ruiz/ }).first()).toBeVisible();
});

test('a book added offline survives a restart and reaches the server once', async ({ openApp }) => {
  const { page, user, title } = await openOtherUsersListing(openApp);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Add to wanted' }).click();
  await expect(page.getByRole('button', { name: 'In Wanted' })).toBeVisible();

  await restartOffline(page);
  await expect(findTab(page, 'Home')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await callApi(user, 'GET', '/library-items?kind=wanted')).results)
    .toMatchObject([{ book: { title } }]);
});

test('a request that times out shows Retry', async ({ openApp }) => {
  const { page } = await openOtherUsersListing(openApp);
  await page.route(`${SERVER_URL}/api/v1/users/*`, () => {}, { times: 1 });

  await page.getByRole('button', { name: /Ana Ruiz/ }).click();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('button', { name: 'Message Ana' })).toBeVisible();
});

test('a server that is down reads as such, and the app recovers by itself', async ({ openApp }) => {
  const { page } = await openOtherUsersListing(openApp);
  await page.route(API_REQUESTS, (route) => route.abort('connectionrefused'));

  await page.getByRole('button', { name: /Ana Ruiz/ }).click();
  await expect(page.getByText(/Can't reach Shelfhop right now/)).toBeVisible();
  await page.unroute(API_REQUESTS);

  await expect(page.getByRole('button', { name: 'Message Ana' })).toBeVisible();
});

test('an invalid access token is refreshed without a sign-out', async ({ openApp }) => {
  const user = await createUser('Maya Okafor');

  const page = await openApp({ ...user, credentials: { ...user.credentials, access: 'expired' } });

  await expect(findTab(page, 'Home')).toBeVisible();
});

test('a session that is revoked elsewhere signs the app out', async ({ openApp }) => {
  const user = await createUser('Maya Okafor');
  const page = await openApp(user);
  await expect(findTab(page, 'Home')).toBeVisible();

  await callApi(user, 'POST', '/auth/logout');

  await expect
    .poll(() => page.evaluate(() => window.previewNavigation.getCurrentRoute()?.name))
    .toBe('Welcome');
});
