import { View } from 'react-native';

// Factories for jest.mock. Each covers the part of a library that the adapters in device/native use.

const fileContents = new Map<string, string>();

function readExistingFile(path: string): string {
  const content = fileContents.get(path);
  if (content === undefined) {
    throw new Error(`No file exists at path ${path}`);
  }
  return content;
}

export const blobUtil = {
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache', MainBundleDir: '/bundle' },
    exists: async (path: string) => fileContents.has(path),
    ls: async (directory: string) =>
      [...fileContents.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
    stat: async (path: string) => ({ size: readExistingFile(path).length }),
    writeFile: async (path: string, content: string) => void fileContents.set(path, content),
    async mv(path: string, destination: string) {
      fileContents.set(destination, readExistingFile(path));
      fileContents.delete(path);
    },
    async unlink(path: string) {
      readExistingFile(path);
      fileContents.delete(path);
    },
  },
};

export const documentsPicker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
};

export const imagePicker = { launchCamera: jest.fn(), launchImageLibrary: jest.fn() };

export const visionCamera = {
  VisionCamera: {
    cameraPermissionStatus: 'authorized',
    requestCameraPermission: jest.fn(async () => true),
  },
  Camera: (props: object) => <View testID="native-camera" {...props} />,
  getDefaultCameraDevice: jest.fn(async () => ({ hasTorch: true })),
  useCameraDevice: jest.fn(() => ({ hasTorch: true })),
  useObjectOutput: (options: object) => options,
  isScannedCode: (object: object) => 'value' in object,
};

export const barcodeScanner = { useBarcodeScannerOutput: (options: object) => options };

export const geolocation = { requestAuthorization: jest.fn(), getCurrentPosition: jest.fn() };

const keychainEntries = new Map<string, { username: string; password: string }>();

export const keychain = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: async ({ service }: { service: string }) =>
    keychainEntries.get(service) ?? false,
  setGenericPassword: async (
    username: string,
    password: string,
    { service }: { service: string },
  ) => void keychainEntries.set(service, { username, password }),
  resetGenericPassword: async ({ service }: { service: string }) => keychainEntries.delete(service),
};

export const bootSplash = { hide: jest.fn(async () => undefined) };
