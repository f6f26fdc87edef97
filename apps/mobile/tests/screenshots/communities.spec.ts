import { pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { openScreen, selectTab } from '../e2e/support/navigation';
import { callApi, createUser } from '../e2e/support/users';
import { captureSheet, captureState } from './support/capture';
import { findCommunity, findOwnItem, getSeedUser } from './support/data';

test('a member and a visitor', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  await openScreen(page, 'Communities');
  await captureState(page, 'list');

  const communityId = (await findCommunity('Riverside Readers')).id;
  await openScreen(page, 'CommunityDetail', { communityId, tab: 'board' });
  await captureState(page, 'board');
  await selectTab(page, 'Books');
  await captureState(page, 'books');
  await selectTab(page, 'Top readers');
  await captureState(page, 'top-readers');
  await openScreen(page, 'CreateBoardPost', { communityId });
  await captureState(page, 'new-post');

  await openScreen(page, 'CommunityDetail', {
    communityId: (await findCommunity('Pocitos Book Swap', 'discover')).id,
  });
  await captureState(page, 'visitor');
  await openScreen(page, 'CommunityDetail', {
    communityId: (await findCommunity('Facultad de Humanidades')).id,
  });
  await captureState(page, 'requested');
});

test('an admin', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  const communityId = (await findCommunity('Vecinos del Cordón')).id;
  await openScreen(page, 'CommunityDetail', { communityId });
  await captureState(page, 'admin');
  await openScreen(page, 'CommunityMembers', { communityId });
  await captureState(page, 'members');
  await selectTab(page, /^Requests/);
  await captureState(page, 'requests');
  await openScreen(page, 'EditCommunity', { communityId });
  await captureState(page, 'edit');
  await openScreen(page, 'CreateCommunity');
  await pressButton(page, 'Create');
  await captureState(page, 'create-field-errors');
});

test('book threads', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  await openScreen(page, 'ReadingNow');
  await captureState(page, 'reading-now');
  const { book } = await findOwnItem('reading', 'Wuthering Heights');
  await openScreen(page, 'BookThread', { bookId: book.id });
  await captureState(page, 'thread');
  await captureSheet(page, 'thread-presence-sheet', /^See all/);
});

test('a post that arrives out of view', async ({ openApp }) => {
  const { book } = await findOwnItem('reading', 'The Time Machine');
  const author = await createUser('Rui Costa');
  const page = await openApp(await getSeedUser(), `/books/${book.id}/thread`);
  await expect(page.getByRole('button', { name: 'Show earlier posts' })).toBeVisible();
  await captureState(page, 'thread-long');

  const text = 'The Morlocks deserve a sequel.';
  await callApi(author, 'POST', `/books/${book.id}/thread/posts`, { text });
  await expect(page.getByRole('button', { name: 'New posts' })).toBeVisible();
  await captureState(page, 'thread-new-posts');
  await pressButton(page, 'New posts');
  await expect(page.getByText(text).last()).toBeInViewport();
});
