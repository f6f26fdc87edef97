import { fillField, pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { configureDevice, openScreen } from '../e2e/support/navigation';
import { callApi } from '../e2e/support/users';
import { captureSheet, captureState } from './support/capture';
import { createUserInEmptyCity, getSeedUser } from './support/data';

const SCREENS_BY_NAME = {
  profile: 'Profile',
  edit: 'EditProfile',
  location: 'LocationSettings',
  ratings: 'ReceivedRatings',
  notifications: 'NotificationSettings',
  appearance: 'AppearanceSettings',
  privacy: 'PrivacySettings',
  account: 'Account',
  deletion: 'AccountDeletion',
  about: 'About',
};

test('profile and settings', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  for (const [name, screen] of Object.entries(SCREENS_BY_NAME)) {
    await openScreen(page, screen);
    await captureState(page, name);
  }
  await openScreen(page, 'AccountDeletion');
  await captureSheet(page, 'deletion-confirmation', 'Delete my account');
  await openScreen(page, 'PasswordChange');
  await pressButton(page, 'Save password');
  await captureState(page, 'password-field-errors');
});

test('an unverified user with a block and no notification permission', async ({ openApp }) => {
  const user = await createUserInEmptyCity();
  const blockedUser = await createUserInEmptyCity('Sam Reed');
  await callApi(user, 'PUT', `/blocks/${blockedUser.id}`);
  const page = await openApp(user);
  await configureDevice(page, { notificationPermission: 'denied' });
  await openScreen(page, 'NotificationSettings');
  await captureState(page, 'notifications-denied');
  await openScreen(page, 'BlockedUsers');
  await captureState(page, 'blocked');
  await captureSheet(page, 'unblock-confirmation', 'Unblock Sam Reed');
  await openScreen(page, 'Account');
  await captureState(page, 'account-unverified');
  await openScreen(page, 'EmailVerification');
  await captureState(page, 'email-verification');
});

test('paused listings', async ({ openApp }) => {
  const user = await createUserInEmptyCity();
  await callApi(user, 'PATCH', '/me/privacy', { are_listings_paused: true });
  const page = await openApp(user, '/profile');
  await expect(page.getByText('Your listings are paused.')).toBeVisible();
  await captureState(page, 'paused');
});

test('sign-out with an unsent change', async ({ openApp }) => {
  const page = await openApp(await createUserInEmptyCity(), '/library');
  await pressButton(page, 'Add book');
  await page.context().setOffline(true);
  await fillField(page, 'Title', 'Dracula');
  await pressButton(page, 'Add to Offered');
  await expect(page.getByText('pending')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await openScreen(page, 'Account');
  await captureSheet(page, 'sign-out-confirmation', 'Sign out');
});
