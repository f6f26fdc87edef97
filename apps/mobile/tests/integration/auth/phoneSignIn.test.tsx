import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { PhoneCodeScreen } from '@/screens/auth/PhoneCodeScreen';
import { PhoneSignInScreen } from '@/screens/auth/PhoneSignInScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { pressButton } from '@tests/support/controls';
import { renderScreen } from '@tests/support/render';
import { mockApi, respondWithError } from '@tests/support/server';

const PHONE = '+59894231234';

function renderCodeScreen() {
  return renderScreen(PhoneCodeScreen, { me: null, params: { phone: PHONE } });
}

function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [true, 1],
  [false, 0],
])(
  'with is_phone_sign_in_available %s, Welcome has %i phone button',
  async (isAvailable, count) => {
    mockApi('get', '/auth/options', { is_phone_sign_in_available: isAvailable });

    await renderScreen(WelcomeScreen, { me: null });

    await waitFor(() => {
      expect(queryClient.isFetching()).toBe(0);
      expect(screen.queryAllByRole('button', { name: 'Continue with phone' })).toHaveLength(count);
    });
  },
);

test('without phone sign-in, Welcome offers Sign in as its second button', async () => {
  mockApi('get', '/auth/options', { is_phone_sign_in_available: false });
  const { onNavigate } = await renderScreen(WelcomeScreen, { me: null });
  await screen.findByText('All you need is an email address.');

  await pressButton('Sign in');

  expect(onNavigate).toHaveBeenCalledWith('SignIn', undefined);
});

test('a rate-limited request leads to the code that was already sent', async () => {
  mockApi('post', '/auth/phone/request', respondWithError(429, 'rate_limited'));
  const { onNavigate } = await renderScreen(PhoneSignInScreen, { me: null });
  fireEvent.changeText(screen.getByLabelText('Phone number'), PHONE);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));

  await pressButton('I have a code');

  expect(onNavigate).toHaveBeenCalledWith('PhoneCode', expect.objectContaining({ phone: PHONE }));
});

test('a pasted code is sent without its separators', async () => {
  const requests = mockApi('post', '/auth/phone/verify', respondWithError(400, 'code_incorrect'));
  await renderCodeScreen();

  enterCode('123 456');

  await screen.findByRole('alert');
  expect(requests.map(({ body }) => body)).toEqual([{ phone: PHONE, code: '123456' }]);
});

test.each([
  ['code_incorrect', /That code isn't right/],
  ['code_expired', /That code has expired/],
  ['code_attempts_exceeded', /Too many wrong tries/],
])('explains %s', async (code, expectedText) => {
  mockApi('post', '/auth/phone/verify', respondWithError(400, code));
  await renderCodeScreen();

  enterCode('123456');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a digit typed after a refusal starts a new code', async () => {
  mockApi('post', '/auth/phone/verify', respondWithError(400, 'code_incorrect'));
  await renderCodeScreen();
  enterCode('123456');
  await screen.findByRole('alert');

  enterCode('1234569');

  await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('9'));
});

test('a new code can be requested once a minute has passed', async () => {
  const requests = mockApi('post', '/auth/phone/request', { phone: PHONE });
  await renderCodeScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

  await pressButton('Send a new code');

  expect(await screen.findByText('You can ask for a new code in 60 s.')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});
