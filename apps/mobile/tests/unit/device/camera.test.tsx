import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { getDefaultCameraDevice, useCameraDevice, VisionCamera } from 'react-native-vision-camera';

import { camera } from '@/device/native/camera';

jest.mock('react-native-vision-camera', () => require('@tests/fakes/nativeLibraries').visionCamera);
jest.mock(
  'react-native-vision-camera-barcode-scanner',
  () => require('@tests/fakes/nativeLibraries').barcodeScanner,
);

const ISBN = '9781250313195';

function renderBarcodeView() {
  const onBarcode = jest.fn();
  render(<camera.BarcodeView isActive isTorchOn onBarcode={onBarcode} onError={jest.fn()} />);
  return { onBarcode, getCamera: () => screen.getByTestId('native-camera') };
}

beforeEach(() => (useCameraDevice as jest.Mock).mockReturnValue({ hasTorch: true }));

test.each([
  ['not-determined', 'not-determined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the permission status %s to %s', async (cameraPermissionStatus, expectedStatus) => {
  Object.assign(VisionCamera, { cameraPermissionStatus });

  expect(await camera.permission.getStatus()).toBe(expectedStatus);
});

test('reports a device without a back camera', async () => {
  jest.mocked(getDefaultCameraDevice).mockResolvedValueOnce(undefined);

  expect(await camera.getCapabilities()).toEqual({ hasCamera: false, hasTorch: false });
});

test('sets the torch mode only after the camera has started', () => {
  const { getCamera } = renderBarcodeView();
  expect(getCamera().props.torchMode).toBeUndefined();

  fireEvent(getCamera(), 'started');

  expect(getCamera().props.torchMode).toBe('on');
});

test('sets no torch mode on a device without a torch', () => {
  (useCameraDevice as jest.Mock).mockReturnValue({ hasTorch: false });
  const { getCamera } = renderBarcodeView();

  fireEvent(getCamera(), 'started');

  expect(getCamera().props.torchMode).toBeUndefined();
});

test('reports only the decoded values of an iOS frame', () => {
  const { onBarcode, getCamera } = renderBarcodeView();

  getCamera().props.outputs[0].onObjectsScanned([
    { faceID: 1 },
    { value: undefined },
    { value: ISBN },
  ]);

  expect(onBarcode.mock.calls).toEqual([[ISBN]]);
});

test('reports only the decoded values of an Android frame', () => {
  // The explicit extension bypasses Jest's resolution of the .ios file.
  const { useBarcodeOutput } = jest.requireActual('../../../src/device/native/useBarcodeOutput.ts');
  const onBarcode = jest.fn();
  const { result } = renderHook(() => useBarcodeOutput({ onBarcode, onError: jest.fn() }));

  result.current.onBarcodeScanned([{ rawValue: undefined }, { rawValue: ISBN }]);

  expect(onBarcode.mock.calls).toEqual([[ISBN]]);
});
