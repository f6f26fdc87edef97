import { NativeModules } from 'react-native';

import { resolveServerUrl } from '@/device/native/serverUrl';

function setScriptUrl(scriptURL: string) {
  NativeModules.SourceCode.getConstants = () => ({ scriptURL });
}

test('uses the configured URL without its trailing slash', () => {
  expect(resolveServerUrl('https://books.example.org/')).toBe('https://books.example.org');
});

test.each([
  ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:8000'],
  ['http://laptop.local:8081/index.bundle?platform=ios', 'http://laptop.local:8000'],
  ['http://[fe80::1]:8081/index.bundle', 'http://[fe80::1]:8000'],
])('derives the URL from the Metro script URL %s', (scriptUrl, expectedUrl) => {
  setScriptUrl(scriptUrl);

  expect(resolveServerUrl('')).toBe(expectedUrl);
});

test('names the missing variable for an embedded bundle', () => {
  setScriptUrl('assets://index.android.bundle');

  expect(() => resolveServerUrl('')).toThrow('SHELFHOP_SERVER_URL');
});
