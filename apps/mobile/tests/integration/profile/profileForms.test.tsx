import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { ProfileSetupScreen } from '@/screens/profile/ProfileSetupScreen';
import { buildMe } from '@tests/fixtures/users';
import { pressButton, typeText } from '@tests/support/controls';
import { getCurrentRoute, renderScreen } from '@tests/support/render';
import { mockApi, respondWithError } from '@tests/support/server';

const POSITION = { lat: -34.91, lng: -56.15 };
const PHOTO = { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg', size: 1000 };

const newUser = buildMe({
  display_name: '',
  languages: [],
  city: null,
  position: null,
  is_profile_complete: false,
});

function renderSetup(positionResult: any = { status: 'located', position: POSITION }) {
  const location = { getApproximatePosition: async () => positionResult };
  return renderScreen(ProfileSetupScreen, { me: newUser, deviceServices: { location } });
}

describe('profile setup', () => {
  test('names each missing field', async () => {
    await renderSetup();

    await pressButton('Continue');

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose your city.')).toBeOnTheScreen();
  });

  test('scrolls to a missing city', async () => {
    await renderSetup();
    await typeText('Name', 'Maya');
    fireEvent(screen.getByText('City'), 'layout', { nativeEvent: { layout: { y: 240 } } });

    await pressButton('Continue');

    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 240 }));
  });

  test("saves the device's position with its city", async () => {
    const requests = mockApi('put', '/me', buildMe());
    await renderSetup();
    await typeText('Name', ' Maya ');
    await pressButton(/Use my location/);
    await screen.findByText('Montevideo');

    await pressButton('Continue');

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(requests[0]?.body).toMatchObject({
      display_name: 'Maya',
      city_id: 3441575,
      position: POSITION,
    });
  });

  test('links to the settings when the location permission is denied', async () => {
    const { deviceServices } = await renderSetup({ status: 'denied' });

    await pressButton(/Use my location/);
    await pressButton('Settings');

    expect(deviceServices.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('editing the profile', () => {
  test('keeps a city that was chosen by hand without a position', async () => {
    const requests = mockApi('put', '/me', buildMe());
    await renderScreen(EditProfileScreen, { me: buildMe({ is_location_manual: true }) });
    await typeText('Name', 'Maya O.');

    await pressButton('Save');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
    expect(requests[0]?.body).toMatchObject({ display_name: 'Maya O.', position: null });
  });

  test('refuses a name of 41 characters', async () => {
    await renderScreen(EditProfileScreen);
    await typeText('Name', 'a'.repeat(41));

    await pressButton('Save');

    expect(await screen.findByText('Use at most 40 characters.')).toBeOnTheScreen();
  });

  test('retries a failed photo upload with the same file', async () => {
    const imagePicker = { pickImages: async () => ({ status: 'picked' as const, files: [PHOTO] }) };
    const { deviceServices } = await renderScreen(EditProfileScreen, {
      deviceServices: { imagePicker },
    });
    mockApi('put', '/me/photo', respondWithError(500, 'server_error'));
    await pressButton('Add a photo');
    await pressButton(/^Choose/);
    await screen.findByRole('alert');
    expect(deviceServices.files.deleteFile).not.toHaveBeenCalled();
    mockApi('put', '/me/photo', buildMe({ photo_url: 'http://server.test/photo.webp' }));

    await pressButton('Retry');

    await waitFor(() => expect(deviceServices.files.deleteFile).toHaveBeenCalledWith(PHOTO));
  });
});
