import { act } from '@testing-library/react-native';

import { signIn } from '@/auth/session';

import { buildTokenPair } from '../fixtures/users';
import { mockApi } from './server';

export async function signInAs(me) {
  mockApi('get', '/me', me);
  await act(() => signIn(buildTokenPair(me)));
}
