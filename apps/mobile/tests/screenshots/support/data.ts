import { randomUUID } from 'node:crypto';

import { request } from '@playwright/test';

import { SERVER_URL } from '../../e2e/support/addresses';
import { callApi, createUser, type TestUser } from '../../e2e/support/users';

const SEED_PASSWORD = 'shelfhop-demo';
export const LISBON_ID = 2267057;

let seedUser: Promise<TestUser> | undefined;

async function signIn(email: string): Promise<TestUser> {
  const login = { email, password: SEED_PASSWORD };
  const { access, refresh, user } = await callApi(null, 'POST', '/auth/login', login);
  const credentials = { userId: user.id, access, refresh };
  return { id: user.id, email, displayName: user.display_name, credentials };
}

/** Maya, who has data of each kind. Tests that write use a new user instead. */
export function getSeedUser() {
  return (seedUser ??= signIn('maya@example.com'));
}

export function createUserInEmptyCity(displayName = 'Nina Vega') {
  return createUser(displayName, { city_id: LISBON_ID, position: null });
}

export async function uploadItemPhoto(owner: TestUser, itemId: string, buffer: Buffer) {
  const client = await request.newContext();
  await client.put(`${SERVER_URL}/api/v1/library-items/${itemId}/photos/${randomUUID()}`, {
    headers: { Authorization: `Bearer ${owner.credentials.access}` },
    multipart: { file: { name: 'photo.png', mimeType: 'image/png', buffer } },
    failOnStatusCode: true,
  });
  await client.dispose();
}

async function findResult(path: string, isMatch: (result) => boolean) {
  const { results } = await callApi(await getSeedUser(), 'GET', path);
  return results.find(isMatch);
}

export function findConversation(peerName: string) {
  return findResult('/conversations', ({ peer }) => peer.display_name === peerName);
}

export function findCommunity(name: string, scope = 'joined') {
  return findResult(`/communities?scope=${scope}`, (result) => result.name === name);
}

export function findListing(title: string) {
  return findResult(
    `/search?text=${encodeURIComponent(title)}`,
    ({ book }) => book.title === title,
  );
}

export function findOwnItem(kind: string, title: string) {
  return findResult(`/library-items?kind=${kind}`, ({ book }) => book.title === title);
}
