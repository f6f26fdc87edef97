import { randomUUID } from 'node:crypto';

import { fillField, pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { configureDevice } from '../e2e/support/navigation';
import { TEST_PASSWORD } from '../e2e/support/users';
import { captureSheet, captureState } from './support/capture';
import { getSeedUser } from './support/data';

test('sign-in and password reset', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await captureState(page, 'welcome');

  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', 'nobody@example.com');
  await fillField(page, 'Password', 'not-the-password');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'sign-in-refused');

  await pressButton(page, 'Forgot your password?');
  await captureState(page, 'forgot-password');
  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureState(page, 'password-reset');
});

test('a server without phone sign-in', async ({ openApp }) => {
  const page = await openApp(null, '/', (newPage) =>
    newPage.route('**/api/v1/auth/options', (route) =>
      route.fulfill({ json: { is_phone_sign_in_available: false } }),
    ),
  );
  await expect(page.getByText('All you need is an email address.')).toBeVisible();
  await captureState(page, 'welcome-email-only');
});

test('sign-in with a slow or missing connection', async ({ openApp }) => {
  const page = await openApp(null);
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', 'maya@example.com');
  await fillField(page, 'Password', TEST_PASSWORD);
  await page.context().setOffline(true);
  await pressButton(page, 'Sign in');
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureState(page, 'sign-in-offline');

  await page.context().setOffline(false);
  await page.route('**/api/v1/auth/login', () => {});
  await pressButton(page, 'Sign in');
  await captureState(page, 'sign-in-busy');
});

test('an expired session', async ({ openApp }) => {
  const user = await getSeedUser();
  const credentials = { userId: user.id, access: 'expired', refresh: 'expired' };
  const page = await openApp({ ...user, credentials });
  await expect(page.getByText('You were signed out.')).toBeVisible();
  await captureState(page, 'welcome-session-expired');
});

test('phone sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await pressButton(page, 'Continue with phone');
  await captureState(page, 'phone');
  await captureSheet(page, 'phone-country-sheet', /^Country/);

  await fillField(page, 'Phone number', '202 555 0143');
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', '000000');
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await captureState(page, 'phone-code-refused');
});

test('registration and profile setup', async ({ openApp }) => {
  const page = await openApp(null);
  await pressButton(page, 'Create account');
  await pressButton(page, 'Create account');
  await captureState(page, 'registration-field-errors');

  await fillField(page, 'Email', `${randomUUID()}@example.com`);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');
  await expect(page.getByRole('heading', { name: 'Your profile' })).toBeVisible();
  await captureState(page, 'setup');
  await captureSheet(page, 'setup-city-sheet', 'Choose from a list');
  await captureSheet(page, 'setup-language-sheet', 'More languages');

  await configureDevice(page, { locationPermission: 'denied' });
  await pressButton(page, /^Use my location/);
  await pressButton(page, 'Continue');
  await captureState(page, 'setup-location-denied');

  await configureDevice(page, { locationPermission: 'granted' });
  await fillField(page, 'Name', 'Nina Vega');
  await pressButton(page, /^Use my location/);
  await expect(page.getByLabel('The area of Montevideo')).toBeVisible();
  await captureState(page, 'setup-complete');
});
