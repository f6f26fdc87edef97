import { Image, View } from 'react-native';

import type { DeviceServices } from '@/device/deviceServices';

function createGrantedPermission() {
  return {
    getStatus: jest.fn().mockResolvedValue('granted'),
    request: jest.fn().mockResolvedValue(true),
  };
}

function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

/** Components pass their props to a host view, so `fireEvent(view, 'barcode', value)` calls `onBarcode`. */
export function createFakeDeviceServices(overrides: Partial<DeviceServices> = {}): DeviceServices {
  return {
    serverUrl: 'http://server.test',
    camera: {
      permission: createGrantedPermission(),
      getCapabilities: jest.fn().mockResolvedValue({ hasCamera: true, hasTorch: true }),
      BarcodeView: (props) => <View testID="barcode-view" {...(props as object)} />,
    },
    location: {
      getApproximatePosition: jest
        .fn()
        .mockResolvedValue({ status: 'located', position: { lat: -34.91, lng: -56.18 } }),
    },
    imagePicker: { pickImages: jest.fn().mockResolvedValue({ status: 'cancelled' }) },
    documentPicker: { pickTextDocument: jest.fn().mockResolvedValue(null) },
    files: {
      createUploadPart: jest.fn(async ({ name }) => new Blob([name])),
      retainFile: jest.fn().mockResolvedValue(undefined),
      deleteFile: jest.fn().mockResolvedValue(undefined),
      saveTextFile: jest.fn().mockResolvedValue('saved'),
    },
    secureStorage: createMemoryStorage(),
    localNotifications: {
      permission: createGrantedPermission(),
      display: jest.fn().mockResolvedValue(undefined),
      cancel: jest.fn().mockResolvedValue(undefined),
      cancelAll: jest.fn().mockResolvedValue(undefined),
      setBadgeCount: jest.fn().mockResolvedValue(undefined),
      onPress: jest.fn(() => jest.fn()),
    },
    push: { register: jest.fn().mockResolvedValue(undefined), onMessage: jest.fn(() => jest.fn()) },
    Image: ({ uri, ...props }) => (
      <Image testID="device-image" source={{ uri }} {...(props as object)} />
    ),
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    MapSurface: (props) => <View testID="map-surface" {...(props as object)} />,
    vibrate: jest.fn(),
    openSettings: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    hideSplashScreen: jest.fn().mockResolvedValue(undefined),
    ...overrides,
  };
}
