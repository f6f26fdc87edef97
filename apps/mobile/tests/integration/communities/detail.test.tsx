import { screen, waitFor } from '@testing-library/react-native';

import { CommunityDetailScreen } from '@/screens/communities/CommunityDetailScreen';
import { socketServer } from '@tests/fakes/socketServer';
import { buildListing } from '@tests/fixtures/books';
import { buildBoardPost, buildCommunity } from '@tests/fixtures/communities';
import { buildMe, buildUserSummary } from '@tests/fixtures/users';
import { pressButton, pressByRole } from '@tests/support/controls';
import { getCurrentRoute, renderScreen } from '@tests/support/render';
import { buildPage, mockApi, respondWithError } from '@tests/support/server';

async function renderCommunity(overrides = {}, posts = [buildBoardPost()]) {
  const community = buildCommunity(overrides);
  mockApi('get', '/communities/:id', () => community);
  const boardRequests = mockApi('get', '/communities/:id/posts', () => buildPage(posts));
  const params = { communityId: community.id };
  return { community, boardRequests, ...(await renderScreen(CommunityDetailScreen, { params })) };
}

test('a non-member sees the description and no tab', async () => {
  const { community, boardRequests } = await renderCommunity({ membership_state: null });

  expect(await screen.findByText(community.description)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
  expect(boardRequests).toHaveLength(0);
});

test('joining an open community shows the board', async () => {
  const { community } = await renderCommunity({ membership_state: null });
  mockApi('put', '/communities/:id/membership', () =>
    Object.assign(community, { membership_state: 'active' }),
  );

  await pressButton('Join');

  expect(await screen.findByText('Any edition will do.')).toBeOnTheScreen();
});

test('an approval notification replaces the waiting notice with the tabs', async () => {
  const { community } = await renderCommunity({ membership_state: 'pending' });
  await screen.findByRole('button', { name: 'Requested' });

  community.membership_state = 'active';
  await socketServer.emit('notification:new', {
    subject_type: 'community',
    subject_id: community.id,
  });

  expect(await screen.findByRole('tab', { name: 'Board' })).toBeOnTheScreen();
});

test('a removed member has no Join button', async () => {
  await renderCommunity({ membership_state: 'removed' });

  expect(await screen.findByText('You were removed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /join/i })).toBeNull();
});

test('a deleted community is reported as unavailable', async () => {
  mockApi('get', '/communities/:id', respondWithError(404, 'not_found'));

  await renderScreen(CommunityDetailScreen, { params: { communityId: 'deleted' } });

  expect(await screen.findByText("This community isn't available")).toBeOnTheScreen();
});

test('the invitation carries the deep link', async () => {
  const { community, deviceServices } = await renderCommunity();

  await pressButton('Share invitation');

  expect(deviceServices.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`shelfhop://communities/${community.id}`),
  );
});

test('the board filter requests one kind', async () => {
  const { boardRequests } = await renderCommunity();

  await pressByRole('radio', 'Have');

  await waitFor(() => expect(boardRequests.at(-1)?.query.get('kind')).toBe('have'));
});

test('Message on a post opens the chat with its author', async () => {
  const post = buildBoardPost();
  const { onNavigate } = await renderCommunity({}, [post]);

  await pressButton('Message Ana Ruiz');

  expect(onNavigate).toHaveBeenCalledWith('Chat', { userId: post.author.id });
});

test("a member can report another user's post but not remove it", async () => {
  await renderCommunity();

  await pressButton("Options: Ana Ruiz's post");

  expect(await screen.findByRole('button', { name: /^Report/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove post' })).toBeNull();
});

test('the admin removes a post after confirming', async () => {
  const posts = [buildBoardPost()];
  mockApi('delete', '/board-posts/:id', () => void posts.pop());
  await renderCommunity({ is_admin: true }, posts);

  await pressButton("Options: Ana Ruiz's post");
  await pressButton('Remove post');
  await pressButton('Remove');

  expect(await screen.findByText('The board is empty')).toBeOnTheScreen();
});

test('the author is told that a post is hidden', async () => {
  await renderCommunity({}, [buildBoardPost({ author: buildMe(), is_hidden: true })]);

  expect(await screen.findByText(/Hidden after reports/)).toBeOnTheScreen();
});

test("the Books tab lists members' offers", async () => {
  mockApi('get', '/communities/:id/listings', buildPage([buildListing()]));
  await renderCommunity();

  await pressByRole('tab', 'Books');

  expect(await screen.findByRole('button', { name: /The Great Gatsby/ })).toBeOnTheScreen();
});

test('Top readers marks the current user', async () => {
  const users = [buildUserSummary(), buildUserSummary(), buildUserSummary(), buildMe()];
  const entries = users.map((user, index) => ({
    rank: index + 1,
    user,
    exchange_count: 9 - index,
    post_count: 1,
    score: 10 - index,
  }));
  mockApi('get', '/communities/:id/ranking', buildPage(entries));
  await renderCommunity();

  await pressByRole('tab', 'Top readers');

  expect(await screen.findByLabelText('Rank 1: Ana Ruiz, 9 swaps · 1 post')).toBeOnTheScreen();
  expect(await screen.findByText('You')).toBeOnTheScreen();
});

test('deleting the community leaves the screen', async () => {
  mockApi('delete', '/communities/:id');
  await renderCommunity({ is_admin: true });

  await pressButton('Community options');
  await pressButton('Delete community');
  await pressButton('Delete');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
});

test('leaving as the last member leaves the screen', async () => {
  mockApi('delete', '/communities/:id/membership');
  await renderCommunity({ is_admin: true, member_count: 1 });

  await pressButton('Joined');
  await pressButton('Leave');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
});
