import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { location } from '@/device/native/location';

jest.mock(
  'react-native-geolocation-service',
  () => require('@tests/fakes/nativeLibraries').geolocation,
);

const getCurrentPosition = Geolocation.getCurrentPosition as jest.Mock;

beforeEach(() => {
  jest.mocked(Geolocation.requestAuthorization).mockResolvedValue('granted');
  getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: -34.90587, longitude: -56.18134 } }),
  );
});

afterEach(() => jest.restoreAllMocks());

test('rounds the position to 0.01 degree', async () => {
  expect(await location.getApproximatePosition()).toEqual({
    status: 'located',
    position: { lat: -34.91, lng: -56.18 },
  });
});

test.each(['denied', 'restricted', 'disabled'] as const)(
  'treats the iOS authorization %s as denied',
  async (status) => {
    jest.mocked(Geolocation.requestAuthorization).mockResolvedValue(status);

    expect(await location.getApproximatePosition()).toEqual({ status: 'denied' });
  },
);

test('requests only the coarse permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

  await location.getApproximatePosition();

  expect(request.mock.calls).toEqual([['android.permission.ACCESS_COARSE_LOCATION']]);
});

test('reports a position timeout as unavailable', async () => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code: 3 }));

  expect(await location.getApproximatePosition()).toEqual({ status: 'unavailable' });
});
