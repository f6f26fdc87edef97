import { screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { NotificationPermissionBanner } from '@/push/NotificationPermissionBanner';
import { useNotificationPermissionPrompt } from '@/push/useNotificationPermissionPrompt';
import { createFakeDeviceServices } from '@tests/fakes/createFakeDeviceServices';
import { pressButton } from '@tests/support/controls';
import { renderComponent } from '@tests/support/render';

function SendButton() {
  const promptForNotifications = useNotificationPermissionPrompt();
  return <Button label="Send" onPress={() => promptForNotifications('messages')} />;
}

async function renderWithStatus(status: string, element = <SendButton />) {
  const { localNotifications } = createFakeDeviceServices();
  (localNotifications.permission.getStatus as jest.Mock).mockResolvedValue(status);
  const { deviceServices } = await renderComponent(element, {
    deviceServices: { localNotifications },
  });
  return { ...deviceServices, permission: localNotifications.permission };
}

test('the system prompt follows the explanation', async () => {
  const { permission } = await renderWithStatus('not-determined');
  await pressButton('Send');
  expect(permission.request).not.toHaveBeenCalled();

  await pressButton('Turn on notifications');

  expect(permission.request).toHaveBeenCalledTimes(1);
});

test('a declined explanation does not return', async () => {
  await renderWithStatus('not-determined');
  await pressButton('Send');
  await pressButton('Not now');

  await pressButton('Send');

  expect(screen.queryByText('Know when they reply')).toBeNull();
});

test.each(['granted', 'denied'])(
  'there is no explanation once the permission is %s',
  async (status) => {
    await renderWithStatus(status);

    await pressButton('Send');

    expect(screen.queryByText('Know when they reply')).toBeNull();
  },
);

test('the banner links to the settings when the permission is denied', async () => {
  const { openSettings } = await renderWithStatus('denied', <NotificationPermissionBanner />);

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalled();
});
