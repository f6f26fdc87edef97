import { act, screen, waitFor } from '@testing-library/react-native';

import { getCurrentUserId, useSessionStore } from '@/auth/sessionStore';
import { RegistrationScreen } from '@/screens/auth/RegistrationScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { buildMe, buildTokenPair, CURRENT_USER_ID } from '@tests/fixtures/users';
import { pressButton, typeText } from '@tests/support/controls';
import { setOnline } from '@tests/support/environment';
import { renderScreen } from '@tests/support/render';
import { mockApi, respondWithError } from '@tests/support/server';

async function submitCredentials(buttonName: string, email: string, password: string) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton(buttonName);
}

test.each([
  [false, 'Create account'],
  [true, 'Sign in'],
])('with hasExpired %s, the first button on Welcome is %s', async (hasExpired, expectedName) => {
  await renderScreen(WelcomeScreen, { me: null });

  act(() => useSessionStore.setState({ hasExpired }));

  expect(screen.getAllByRole('button')[0]).toHaveAccessibleName(expectedName);
});

describe('registration', () => {
  beforeEach(() => renderScreen(RegistrationScreen, { me: null }));

  test.each([
    ['', 'long enough', 'Enter your email.'],
    ['maya.example.com', 'long enough', 'Enter a valid email address.'],
    ['maya@example.com', 'short', 'Use at least 8 characters.'],
  ])('refuses "%s" with "%s" before any request', async (email, password, expectedError) => {
    const requests = mockApi('post', '/auth/register');

    await submitCredentials('Create account', email, password);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(requests).toHaveLength(0);
  });

  test("shows the server's field error and keeps the input", async () => {
    const fields = { email: ['This email already has an account.'] };
    mockApi('post', '/auth/register', respondWithError(400, 'invalid_input', fields));

    await submitCredentials('Create account', 'maya@example.com', 'long enough');

    expect(await screen.findByText('This email already has an account.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('long enough');
  });
});

describe('sign-in', () => {
  beforeEach(() => renderScreen(SignInScreen, { me: null }));

  test('trims the email but not the password', async () => {
    mockApi('get', '/me', buildMe());
    const requests = mockApi('post', '/auth/login', buildTokenPair());

    await submitCredentials('Sign in', ' maya@example.com ', ' secret ');

    await waitFor(() => expect(getCurrentUserId()).toBe(CURRENT_USER_ID));
    expect(requests[0]?.body).toEqual({ email: 'maya@example.com', password: ' secret ' });
  });

  test.each([
    [400, 'invalid_credentials', "That email and password don't match."],
    [403, 'account_suspended', 'This account has been suspended.'],
  ])('explains a %i %s', async (status, code, expectedText) => {
    mockApi('post', '/auth/login', respondWithError(status, code));

    await submitCredentials('Sign in', 'maya@example.com', 'secret');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('can be sent again after failing offline', async () => {
    mockApi('get', '/me', buildMe());
    mockApi('post', '/auth/login', buildTokenPair());
    await setOnline(false);
    await submitCredentials('Sign in', 'maya@example.com', 'secret');
    await screen.findByText(/You're offline/);
    await setOnline(true);

    await pressButton('Sign in');

    await waitFor(() => expect(getCurrentUserId()).toBe(CURRENT_USER_ID));
  });
});
