import { randomUUID } from 'node:crypto';

import { getButton, pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { openScreen, selectTab } from '../e2e/support/navigation';
import { callApi, createUser, MONTEVIDEO_ID } from '../e2e/support/users';
import { captureSheet, captureState } from './support/capture';
import { findCommunity, findOwnItem, getSeedUser } from './support/data';

test('a member and a visitor', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  await openScreen(page, 'Communities');
  await captureState(page, 'list');
  await page.getByRole('searchbox').fill('Night Owls');
  await expect(getButton(page, 'Start this community')).toBeVisible();
  await captureState(page, 'search-no-results');

  const communityId = (await findCommunity('Riverside Readers')).id;
  await openScreen(page, 'CommunityDetail', { communityId, tab: 'board' });
  await captureState(page, 'board');
  await captureSheet(page, 'post-menu', "Options: Tom Berg's post");
  await captureSheet(page, 'leave-confirmation', 'Joined');
  await selectTab(page, 'Books');
  await captureState(page, 'books');
  await selectTab(page, 'Top readers');
  await captureState(page, 'top-readers');
  await selectTab(page, 'Board');
  await pressButton(page, 'New post');
  await captureState(page, 'new-post');
  await pressButton(page, 'Piranesi');
  await pressButton(page, 'Post');
  await captureState(page, 'new-post-field-errors');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await openScreen(page, 'CommunityDetail', {
    communityId: (await findCommunity('Pocitos Book Swap', 'discover')).id,
  });
  await captureState(page, 'visitor');
  await openScreen(page, 'CommunityDetail', {
    communityId: (await findCommunity('Facultad de Humanidades')).id,
  });
  await captureState(page, 'requested');
  await openScreen(page, 'CommunityDetail', { communityId: randomUUID() });
  await captureState(page, 'unavailable');
});

test('an admin', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  const communityId = (await findCommunity('Vecinos del Cordón')).id;
  await openScreen(page, 'CommunityDetail', { communityId });
  await captureState(page, 'admin');
  await captureSheet(page, 'admin-menu', 'Community options');
  await openScreen(page, 'CommunityMembers', { communityId });
  await captureState(page, 'members');
  await captureSheet(page, 'member-menu', 'Options: Ravi Nair');
  await selectTab(page, /^Requests/);
  await captureState(page, 'requests');
  await openScreen(page, 'EditCommunity', { communityId });
  await captureState(page, 'edit');
  await openScreen(page, 'CreateCommunity');
  await pressButton(page, 'Create');
  await captureState(page, 'create-field-errors');
});

test('a removed member', async ({ openApp }) => {
  const [admin, member] = [await createUser('Rui Costa'), await createUser('Nina Vega')];
  const { id: communityId } = await callApi(admin, 'POST', '/communities', {
    name: 'Night Owls',
    type: 'club',
    city_id: MONTEVIDEO_ID,
    description: '',
    join_policy: 'open',
  });
  await callApi(member, 'PUT', `/communities/${communityId}/membership`);
  await callApi(admin, 'PUT', `/communities/${communityId}/removed-members/${member.id}`);

  const memberPage = await openApp(member, `/communities/${communityId}`);
  await expect(memberPage.getByText('You were removed')).toBeVisible();
  await captureState(memberPage, 'removed');
  const adminPage = await openApp(admin);
  await openScreen(adminPage, 'CommunityMembers', { communityId, state: 'removed' });
  await captureState(adminPage, 'removed-members');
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
