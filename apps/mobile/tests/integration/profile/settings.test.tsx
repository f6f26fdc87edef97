import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { getNotificationPreferencesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { getCurrentUserId } from '@/auth/sessionStore';
import { OUTBOXES } from '@/outbox/outboxes';
import { AccountDeletionScreen } from '@/screens/profile/AccountDeletionScreen';
import { AccountScreen } from '@/screens/profile/AccountScreen';
import { AppearanceSettingsScreen } from '@/screens/profile/AppearanceSettingsScreen';
import { BlockedUsersScreen } from '@/screens/profile/BlockedUsersScreen';
import { NotificationSettingsScreen } from '@/screens/profile/NotificationSettingsScreen';
import { PrivacySettingsScreen } from '@/screens/profile/PrivacySettingsScreen';
import { AccountLoadingScreen } from '@/screens/startup/AccountLoadingScreen';
import { buildMe, buildUserSummary, CURRENT_USER_ID } from '@tests/fixtures/users';
import { pressButton, pressByRole } from '@tests/support/controls';
import { renderScreen } from '@tests/support/render';
import { buildPage, mockApi, respondWithError } from '@tests/support/server';

const PREFERENCES = {
  matches: true,
  messages: true,
  exchanges: true,
  communities: true,
  unread_email: true,
};

afterEach(() => jest.restoreAllMocks());

test('a notification switch sends only its own preference', async () => {
  mockApi('get', '/me/notification-preferences', PREFERENCES);
  const requests = mockApi('patch', '/me/notification-preferences', {
    ...PREFERENCES,
    messages: false,
  });
  await renderScreen(NotificationSettingsScreen);

  await pressByRole('switch', 'Messages');

  await screen.findByText('Saved');
  expect(requests[0]?.body).toEqual({ messages: false });
  expect(await screen.findByRole('switch', { name: 'Messages', checked: false })).toBeOnTheScreen();
  // The switch is also off while the save is pending, so it does not prove that the response is kept.
  expect(queryClient.getQueryData(getNotificationPreferencesQueryKey())).toMatchObject({
    messages: false,
  });
});

test('a switch moves back when its save fails', async () => {
  mockApi('patch', '/me/privacy', respondWithError(500, 'server_error'));
  await renderScreen(PrivacySettingsScreen);

  await pressByRole('switch', 'Pause my listings');

  await screen.findByText(/Something went wrong/);
  expect(
    await screen.findByRole('switch', { name: 'Pause my listings', checked: false }),
  ).toBeOnTheScreen();
});

test('the appearance override is stored', async () => {
  await renderScreen(AppearanceSettingsScreen);

  await pressByRole('radio', 'Dark');

  expect(await AsyncStorage.getItem('appearance')).toContain('"preference":"dark"');
});

test('an unblocked user leaves the list', async () => {
  const block = { user: buildUserSummary(), created_at: '2027-01-02T12:00:00Z' };
  const deletions = mockApi('delete', `/blocks/${block.user.id}`);
  mockApi('get', '/blocks', () => buildPage(deletions.length === 0 ? [block] : []));
  await renderScreen(BlockedUsersScreen);

  await pressButton('Unblock Ana Ruiz');
  await screen.findByText('Unblock Ana Ruiz?');
  await pressButton('Unblock');

  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
});

test('a phone account has no password to change', async () => {
  await renderScreen(AccountScreen, { me: buildMe({ email: null, phone: '+59894231234' }) });

  expect(screen.getByText('+59894231234')).toBeOnTheScreen();
  expect(screen.queryByText('Change password')).not.toBeOnTheScreen();
});

describe('sign-out', () => {
  test('needs no confirmation when nothing is unsent', async () => {
    mockApi('post', '/auth/logout');
    await renderScreen(AccountScreen);

    await pressButton('Sign out');

    await waitFor(() => expect(getCurrentUserId()).toBeNull());
  });

  test.each([
    ['Account', AccountScreen],
    ['account loading', AccountLoadingScreen],
  ])(
    'on the %s screen can be declined when it would discard an unsent write',
    async (_name, Screen) => {
      await renderScreen(Screen);
      jest.spyOn(OUTBOXES[0]!, 'getEntries').mockReturnValue([{} as never]);

      await pressButton('Sign out');
      await screen.findByText('Sign out and lose 1 unsent change?');
      await pressButton('Stay signed in');

      expect(getCurrentUserId()).toBe(CURRENT_USER_ID);
    },
  );
});

test('a failed account deletion is reported and keeps the session', async () => {
  mockApi('delete', '/me', respondWithError(500, 'server_error'));
  await renderScreen(AccountDeletionScreen);

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(getCurrentUserId()).toBe(CURRENT_USER_ID);
});
