import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { socketServer } from '@tests/fakes/socketServer';
import { buildItemSummary } from '@tests/fixtures/books';
import { buildPresence, buildThreadPost } from '@tests/fixtures/communities';
import { buildMe } from '@tests/fixtures/users';
import { pressButton, pressByRole } from '@tests/support/controls';
import { buildPage, mockApi, respondWithError } from '@tests/support/server';

import { book, getEventNames, getTimeAfter, renderThread } from './support';

function emitPost(post, workId = book.work_id) {
  return socketServer.emit('thread:post', { work_id: workId, post_id: post.id, post });
}

test('a user who starts reading appears', async () => {
  const presences: object[] = [];
  await renderThread({ presences });

  presences.push(buildPresence({ live_until: getTimeAfter(300_000) }));
  await socketServer.emit('presence:update', { work_id: book.work_id, is_renewal: false });

  expect(await screen.findByText('1 reading near you · 1 live')).toBeOnTheScreen();
});

test('leaving the screen ends the subscription', async () => {
  await renderThread();

  await pressButton('Back');

  await waitFor(() => expect(getEventNames()).toContain('thread:leave'));
});

test('only posts of this thread are shown as they arrive', async () => {
  await renderThread();

  await emitPost(buildThreadPost({ text: 'Another book' }), 'other-work-id');
  await emitPost(buildThreadPost({ text: 'This book' }));

  expect(await screen.findByText('This book')).toBeOnTheScreen();
  expect(screen.queryByText('Another book')).toBeNull();
});

test('a spoiler is concealed until it is pressed', async () => {
  await renderThread({ posts: [buildThreadPost({ text: 'He dies.', is_spoiler: true })] });
  await screen.findByRole('button', { name: 'Spoiler. Tap to show' });
  expect(screen.queryByText('He dies.')).toBeNull();

  await pressButton('Spoiler. Tap to show');

  expect(screen.getByText('He dies.')).toBeOnTheScreen();
});

test('an own post that also arrives as an event is shown once', async () => {
  const post = buildThreadPost({ author: buildMe(), text: 'He dies.', is_spoiler: true });
  const requests = mockApi('post', '/books/:id/thread/posts', post);
  await renderThread();

  await pressButton('Mark as spoiler');
  fireEvent.changeText(screen.getByLabelText('Write a spoiler'), 'He dies.');
  await pressButton('Send');
  await screen.findByLabelText('Join the discussion');
  await emitPost(post);

  expect(requests[0]?.body).toEqual({ id: expect.any(String), text: 'He dies.', is_spoiler: true });
  expect(await screen.findAllByRole('button', { name: 'Spoiler. Tap to show' })).toHaveLength(1);
});

test('a refused post returns to the composer', async () => {
  mockApi('post', '/books/:id/thread/posts', respondWithError(429, 'rate_limited'));
  await renderThread();

  fireEvent.changeText(screen.getByLabelText('Join the discussion'), 'Hello');
  await pressButton('Send');

  await waitFor(() =>
    expect(screen.getByLabelText('Join the discussion')).toHaveDisplayValue('Hello'),
  );
});

test('leaving with a draft asks first', async () => {
  await renderThread();

  fireEvent.changeText(screen.getByLabelText('Join the discussion'), 'Hello');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('earlier posts load on request', async () => {
  const earlierPosts = [buildThreadPost({ text: 'The first post' })];
  await renderThread({ posts: [buildThreadPost()], earlierPosts });

  await pressButton('Show earlier posts');

  expect(await screen.findByText('The first post')).toBeOnTheScreen();
});

test('"I\'m reading this" adds a reading item', async () => {
  const requests = mockApi('post', '/library-items', ({ body }) => ({
    ...buildItemSummary({ id: body.id, book }),
    kind: 'reading',
    note: '',
    photos: [],
  }));
  mockApi('get', '/library-items', buildPage([]));
  await renderThread();

  await pressByRole('checkbox', "I'm reading this");

  expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({ kind: 'reading', book_id: book.id }),
  );
});
