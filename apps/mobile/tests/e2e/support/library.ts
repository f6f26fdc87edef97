import { randomUUID } from 'node:crypto';

import { callApi, type TestUser } from './users';

/** A title that no other test uses, so that it cannot match another test's books. */
export function buildUniqueTitle(title: string) {
  return `${title} ${randomUUID().slice(0, 6)}`;
}

/** Adds a library item through the API, and returns it. */
export function createItem(
  user: TestUser,
  { kind = 'offered', title, author = 'Test Author', language = 'en', genres = [], ...fields }: any,
) {
  return callApi(user, 'POST', '/library-items', {
    id: randomUUID(),
    kind,
    book: { title, authors: [author], language, genres },
    ...(kind === 'offered' && { condition: 'good', mode: 'either' }),
    ...fields,
  });
}
