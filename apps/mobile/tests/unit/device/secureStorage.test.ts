import AsyncStorage from '@react-native-async-storage/async-storage';
import { setGenericPassword } from 'react-native-keychain';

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

test('returns null for an entry of an earlier installation', async () => {
  await secureStorage.setItem('key', 'value');

  await AsyncStorage.clear();

  expect(await secureStorage.getItem('key')).toBeNull();
});

test('reads an entry of version 1.0.0', async () => {
  await setGenericPassword('key', 'value', { service: 'key' });

  expect(await secureStorage.getItem('key')).toBe('value');
});
