import { MULTIPART_REQUEST_OPTIONS } from '@/device/multipart';

const NativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

test("keeps a file as a file part of React Native's FormData", () => {
  jest.spyOn(globalThis, 'FormData').mockImplementationOnce(() => new NativeFormData());
  const image = { uri: 'file:///documents/1.jpg', name: 'cover.jpg', type: 'image/jpeg' };

  const formData = MULTIPART_REQUEST_OPTIONS.bodySerializer({ image, caption: undefined });

  expect(formData.getParts()).toEqual([expect.objectContaining({ ...image, fieldName: 'image' })]);
});
