import type { LibraryItem } from '@/api/generated';
import { buildBook, buildItemSummary } from '@tests/fixtures/books';
import { buildPage, mockApi } from '@tests/support/server';

export function buildItem(title: string, overrides: Partial<LibraryItem> = {}): LibraryItem {
  return {
    ...buildItemSummary({ book: buildBook({ title }) }),
    kind: 'offered',
    note: '',
    photos: [],
    want_count: 0,
    ...overrides,
  };
}

export function mockLibrary(items: LibraryItem[]) {
  return mockApi('get', '/library-items', ({ query }) => {
    const kindItems = items.filter(({ kind }) => kind === query.get('kind'));
    const start = Number(query.get('cursor'));
    const end = start + Number(query.get('page_size'));
    return buildPage(kindItems.slice(start, end), end < kindItems.length ? String(end) : null);
  });
}

export function mockCreation() {
  return mockApi('post', '/library-items', ({ body }) =>
    buildItem(body.book?.title ?? 'Catalog book', { id: body.id, kind: body.kind }),
  );
}
