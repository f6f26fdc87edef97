import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { type GeoOptions } from 'react-native-geolocation-service';

import { roundCoordinates } from '@/lib/geo';

import type { LocationService, PositionResult } from '../location';

const POSITION_OPTIONS: GeoOptions = {
  accuracy: { android: 'balanced', ios: 'kilometer' },
  timeout: 15_000,
  maximumAge: 10 * 60_000,
};

async function requestPermission(): Promise<boolean> {
  const status =
    Platform.OS === 'ios'
      ? await Geolocation.requestAuthorization('whenInUse')
      : await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION);
  return status === 'granted';
}

function readPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'located',
          position: roundCoordinates({ lat: coords.latitude, lng: coords.longitude }),
        }),
      () => resolve({ status: 'unavailable' }),
      POSITION_OPTIONS,
    );
  });
}

export const location: LocationService = {
  async getApproximatePosition() {
    return (await requestPermission()) ? readPosition() : { status: 'denied' };
  },
};
