import { test } from '../e2e/support/fixtures';
import { createItem } from '../e2e/support/library';
import { openScreen, selectTab } from '../e2e/support/navigation';
import { callApi } from '../e2e/support/users';
import { captureState } from './support/capture';
import { createUserInEmptyCity, LISBON_ID } from './support/data';

const SCREENS_BY_NAME = {
  home: 'Home',
  matches: 'Matches',
  library: 'Library',
  chats: 'Chats',
  communities: 'Communities',
  'reading-now': 'ReadingNow',
  profile: 'Profile',
  ratings: 'ReceivedRatings',
  blocked: 'BlockedUsers',
  search: 'Search',
};

test('a new account in an empty city', async ({ openApp }) => {
  const page = await openApp(await createUserInEmptyCity());
  for (const [name, screen] of Object.entries(SCREENS_BY_NAME)) {
    await openScreen(page, screen);
    await captureState(page, name);
  }
  await selectTab(page, 'Map');
  await captureState(page, 'map');
});

test('a first book, chat and community', async ({ openApp }) => {
  const [user, peer] = [await createUserInEmptyCity(), await createUserInEmptyCity('Rui Costa')];
  const { book } = await createItem(user, {
    kind: 'wanted',
    title: 'Blindness',
    author: 'José Saramago',
  });
  const community = await callApi(user, 'POST', '/communities', {
    name: 'Alfama Readers',
    type: 'neighborhood',
    city_id: LISBON_ID,
    description: '',
    join_policy: 'open',
  });
  const page = await openApp(user);

  await openScreen(page, 'Home');
  await captureState(page, 'home-no-matches');
  await openScreen(page, 'BookThread', { bookId: book.id });
  await captureState(page, 'thread');
  await openScreen(page, 'UserProfile', { userId: peer.id });
  await captureState(page, 'user');
  await openScreen(page, 'Chat', { userId: peer.id });
  await captureState(page, 'chat');
  await openScreen(page, 'CommunityDetail', { communityId: community.id, tab: 'board' });
  await captureState(page, 'board');
  await selectTab(page, 'Books');
  await captureState(page, 'community-books');
  await selectTab(page, 'Top readers');
  await captureState(page, 'top-readers');
});
