import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { HEARTBEAT_INTERVAL_MS } from '@/features/threads/useThreadSubscription';
import { BookThreadScreen } from '@/screens/threads/BookThreadScreen';
import { socketServer } from '@tests/fakes/socketServer';
import { buildBook } from '@tests/fixtures/books';
import { buildPresence, buildThreadPost } from '@tests/fixtures/communities';
import { buildMe } from '@tests/fixtures/users';
import { renderScreen } from '@tests/support/render';
import { buildPage, mockApi, respondWithError } from '@tests/support/server';

import { press } from '../communities/press';

const book = buildBook();

function getEventNames() {
  return socketServer.receivedEvents.map(({ name }) => name);
}

function getTimeAfter(delayMs: number) {
  return new Date(Date.now() + delayMs).toISOString();
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderThread({ presences = [], posts = [], earlierPosts = [] }: any = {}) {
  mockApi('get', '/books/:id/thread', () => ({ book, reading_count: presences.length }));
  mockApi('get', '/books/:id/thread/presences', () => buildPage(presences));
  mockApi('get', '/books/:id/thread/posts', ({ query }) =>
    query.get('cursor')
      ? buildPage(earlierPosts)
      : buildPage(posts, earlierPosts.length > 0 ? 'earlier' : null),
  );
  const result = await renderScreen(BookThreadScreen, { params: { bookId: book.id } });
  await waitFor(() => expect(getEventNames()).toContain('presence:set'));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return result;
}

function emitPost(post, workId = book.work_id) {
  return socketServer.emit('thread:post', { work_id: workId, post_id: post.id, post });
}

describe('presence', () => {
  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  test('a heartbeat is sent every minute', async () => {
    await renderThread();

    await advanceTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(getEventNames().filter((name) => name === 'presence:set')).toHaveLength(3);
  });

  test('a live mark is dropped on expiry without an event', async () => {
    await renderThread({ presences: [buildPresence({ live_until: getTimeAfter(100_000) })] });
    await screen.findByLabelText('Ana Ruiz, live');

    await advanceTime(100_000);

    expect(screen.queryByLabelText('Ana Ruiz, live')).toBeNull();
    expect(screen.getByRole('button', { name: 'Message Ana Ruiz' })).toBeOnTheScreen();
  });

  test('a renewal extends the live mark', async () => {
    const presence = buildPresence({ live_until: getTimeAfter(100_000) });
    await renderThread({ presences: [presence] });

    await socketServer.emit('presence:update', {
      work_id: book.work_id,
      user_id: presence.user.id,
      live_until: getTimeAfter(300_000),
      is_renewal: true,
    });
    await advanceTime(1000);
    await advanceTime(100_000);

    expect(screen.getByLabelText('Ana Ruiz, live')).toBeOnTheScreen();
  });
});

test('a user who starts reading appears', async () => {
  const presences: object[] = [];
  await renderThread({ presences });

  presences.push(buildPresence({ live_until: getTimeAfter(300_000) }));
  await socketServer.emit('presence:update', { work_id: book.work_id, is_renewal: false });

  expect(await screen.findByText('1 reading near you · 1 live')).toBeOnTheScreen();
});

test('leaving the screen ends the subscription', async () => {
  await renderThread();

  await press('Back');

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

  await press('Spoiler. Tap to show');

  expect(screen.getByText('He dies.')).toBeOnTheScreen();
});

test('an own post that also arrives as an event is shown once', async () => {
  const post = buildThreadPost({ author: buildMe(), text: 'He dies.', is_spoiler: true });
  const requests = mockApi('post', '/books/:id/thread/posts', post);
  await renderThread();

  await press('Mark as spoiler');
  fireEvent.changeText(screen.getByLabelText('Write a spoiler'), 'He dies.');
  await press('Send');
  await screen.findByLabelText('Join the discussion');
  await emitPost(post);

  expect(requests[0]?.body).toEqual({ text: 'He dies.', is_spoiler: true });
  expect(await screen.findAllByRole('button', { name: 'Spoiler. Tap to show' })).toHaveLength(1);
});

test('a refused post returns to the composer', async () => {
  mockApi('post', '/books/:id/thread/posts', respondWithError(429, 'rate_limited'));
  await renderThread();

  fireEvent.changeText(screen.getByLabelText('Join the discussion'), 'Hello');
  await press('Send');

  await waitFor(() =>
    expect(screen.getByLabelText('Join the discussion')).toHaveDisplayValue('Hello'),
  );
});

test('earlier posts load on request', async () => {
  const earlierPosts = [buildThreadPost({ text: 'The first post' })];
  await renderThread({ posts: [buildThreadPost()], earlierPosts });

  await press('Show earlier posts');

  expect(await screen.findByText('The first post')).toBeOnTheScreen();
});

test('"I\'m reading this" adds a reading item', async () => {
  const requests = mockApi('post', '/library-items', () => new Promise(() => {}));
  await renderThread();

  await press("I'm reading this", 'checkbox');

  expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({ kind: 'reading', book_id: book.id }),
  );
});
