import { secureStorage } from '@/device/native/secureStorage';

jest.mock('react-native-keychain', () => require('@tests/fakes/nativeLibraries').keychain);

test('keeps a separate value for each key', async () => {
  await secureStorage.setItem('first', 'a');
  await secureStorage.setItem('second', 'b');

  expect([await secureStorage.getItem('first'), await secureStorage.getItem('second')]).toEqual([
    'a',
    'b',
  ]);
});

test('returns null for a removed key', async () => {
  await secureStorage.setItem('key', 'value');

  await secureStorage.removeItem('key');

  expect(await secureStorage.getItem('key')).toBeNull();
});
