import notifee from '@notifee/react-native';
import { act, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { CREDENTIALS_STORAGE_KEY } from '@/auth/credentials';
import { createNativeDeviceServices } from '@/device/native/createNativeDeviceServices';
import { NativeMapSurface } from '@/device/native/NativeMapSurface';
import { secureStorage } from '@/device/native/secureStorage';
import { createFakeDeviceServices } from '@tests/fakes/createFakeDeviceServices';
import { buildBook, buildListing } from '@tests/fixtures/books';
import { buildCredentials, buildMe } from '@tests/fixtures/users';
import '@tests/support/environment';
import { getCurrentRoute, navigateTo } from '@tests/support/render';
import { buildPage, mockApi } from '@tests/support/server';

// Jest runs this file in both of its projects, so modules resolve once for iOS and once for Android.

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock(
  '@react-native-documents/picker',
  () => require('@tests/fakes/nativeLibraries').documentsPicker,
);
jest.mock('react-native-blob-util', () => require('@tests/fakes/nativeLibraries').blobUtil);
jest.mock('react-native-bootsplash', () => require('@tests/fakes/nativeLibraries').bootSplash);
jest.mock(
  'react-native-geolocation-service',
  () => require('@tests/fakes/nativeLibraries').geolocation,
);
jest.mock('react-native-image-picker', () => require('@tests/fakes/nativeLibraries').imagePicker);
jest.mock('react-native-keychain', () => require('@tests/fakes/nativeLibraries').keychain);
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-vision-camera', () => require('@tests/fakes/nativeLibraries').visionCamera);
jest.mock(
  'react-native-vision-camera-barcode-scanner',
  () => require('@tests/fakes/nativeLibraries').barcodeScanner,
);

const SERVER_URL = 'http://server.test';
const BOOK = buildBook({ title: 'Emma', isbn13: '9781250313195' });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const [registeredName, getRootComponent] = registerComponent.mock.calls[0];
const backgroundHandlerCount = jest.mocked(notifee.onBackgroundEvent).mock.calls.length;

async function launchApp() {
  const Root = getRootComponent();
  await renderAsync(<Root serverUrl={SERVER_URL} />);
  await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());
}

async function launchSignedIn() {
  const me = buildMe();
  mockApi('get', '/me', me);
  mockApi('get', '/library-items', buildPage([]));
  await secureStorage.setItem(CREDENTIALS_STORAGE_KEY, JSON.stringify(buildCredentials(me)));
  await launchApp();
  await screen.findByRole('tab', { name: /Home/ });
}

async function showBarcode(value: string) {
  const [output] = (await screen.findByTestId('native-camera')).props.outputs;
  await act(async () =>
    Platform.OS === 'ios'
      ? output.onObjectsScanned([{ value }])
      : output.onBarcodeScanned([{ rawValue: value }]),
  );
}

afterEach(() => secureStorage.removeItem(CREDENTIALS_STORAGE_KEY));

test('registers the name that the native projects launch', () => {
  expect(registeredName).toBe('Shelfhop');
});

test('handles background notification events before any component mounts', () => {
  expect(backgroundHandlerCount).toBe(1);
});

test('a guest starts on Welcome', async () => {
  await launchApp();

  expect(getCurrentRoute()?.name).toBe('Welcome');
});

test.each(['Library', 'Chats', 'Communities', 'Search'])(
  'a signed-in user opens the tab %s',
  async (name) => {
    await launchSignedIn();

    await fireEventAsync.press(screen.getByRole('tab', { name: new RegExp(name) }));

    expect(getCurrentRoute()?.name).toBe(name);
  },
);

test('a barcode from the native camera fills in Add Book', async () => {
  mockApi('get', '/books/isbn/:isbn', BOOK);
  await launchSignedIn();
  await navigateTo('Scanner', { purpose: 'add' });

  await showBarcode(BOOK.isbn13!);

  expect(await screen.findByText('Emma')).toBeOnTheScreen();
});

test('Listing Detail renders with the native image component', async () => {
  const listing = buildListing({ book: { ...BOOK, cover_url: `${SERVER_URL}/cover.jpg` } });
  mockApi('get', '/listings/:id', {
    listing,
    note: '',
    created_at: '2027-01-01T00:00:00Z',
    photos: [],
    reading_count: 0,
    offers_wanted_by_owner: [],
    other_offers: [],
  });
  await launchSignedIn();

  await navigateTo('ListingDetail', { itemId: listing.id });

  expect(await screen.findByRole('button', { name: 'Message owner' })).toBeOnTheScreen();
});

test.each([true, false])(
  'with hasGoogleMapsKey %s, react-native-maps is used only where it works',
  (hasGoogleMapsKey) => {
    const { MapSurface } = createNativeDeviceServices(
      { serverUrl: SERVER_URL, hasGoogleMapsKey },
      createFakeDeviceServices().localNotifications,
    );

    expect(MapSurface === NativeMapSurface).toBe(Platform.OS === 'ios' || hasGoogleMapsKey);
  },
);
