import { randomUUID } from 'node:crypto';

import { SERVER_URL } from './addresses';

export const TEST_PASSWORD = 'correct-horse-battery';
export const MONTEVIDEO_ID = 3441575;

export interface TestUser {
  id: string;
  email: string;
  displayName: string;
  credentials: { userId: string; access: string; refresh: string };
}

/** Calls the API as `user`, or as a guest. Throws unless the response is a success. */
export async function callApi(user: TestUser | null, method: string, path: string, body?: object) {
  const response = await fetch(`${SERVER_URL}/api/v1${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(user && { Authorization: `Bearer ${user.credentials.access}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

/** All tests of a run share one database: use unique titles, or a city of your own in `profile`. */
export async function createUser(displayName: string, profile: object = {}): Promise<TestUser> {
  const email = `${randomUUID()}@example.com`;
  const registration = { email, password: TEST_PASSWORD };
  const { access, refresh, user: me } = await callApi(null, 'POST', '/auth/register', registration);
  const user = { id: me.id, email, displayName, credentials: { userId: me.id, access, refresh } };
  await callApi(user, 'PUT', '/me', {
    display_name: displayName,
    languages: ['en', 'es'],
    city_id: MONTEVIDEO_ID,
    position: { lat: -34.91, lng: -56.18 },
    ...profile,
  });
  return user;
}

/** The texts that the development server would have sent to an email address or phone number. */
export async function listDeliveries(recipient: string): Promise<string[]> {
  const response = await fetch(`${SERVER_URL}/dev/deliveries/${encodeURIComponent(recipient)}`);
  return (await response.json()).texts;
}
