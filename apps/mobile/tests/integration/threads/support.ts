import { waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { BookThreadScreen } from '@/screens/threads/BookThreadScreen';
import { socketServer } from '@tests/fakes/socketServer';
import { buildBook } from '@tests/fixtures/books';
import { renderScreen } from '@tests/support/render';
import { buildPage, mockApi } from '@tests/support/server';

export const book = buildBook();

export function getEventNames() {
  return socketServer.receivedEvents.map(({ name }) => name);
}

export function getTimeAfter(delayMs: number) {
  return new Date(Date.now() + delayMs).toISOString();
}

export async function renderThread({ presences = [], posts = [], earlierPosts = [] }: any = {}) {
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
