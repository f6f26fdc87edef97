import { onlineManager } from '@tanstack/react-query';
import { AxiosError, CanceledError } from 'axios';

import { isRetryableError, SocketDeliveryError, SocketRefusalError } from '@/api/errors';
import { getErrorText } from '@/api/errorText';
import { applyServerErrors } from '@/api/formErrors';
import { buildApiError, buildHttpError, buildNetworkError } from '@tests/fixtures/errors';

const timeoutError = new AxiosError('timeout', AxiosError.ETIMEDOUT);
const gatewayError = buildHttpError(502, '<html>Bad Gateway</html>');

afterEach(() => onlineManager.setOnline(true));

test.each([
  ['a network error', buildNetworkError(), true],
  ['a timeout', timeoutError, true],
  ["a proxy's error page", gatewayError, true],
  ['status 429', buildApiError(429, 'rate_limited'), true],
  ['status 500', buildApiError(500, 'server_error'), true],
  ['a lost acknowledgement', new SocketDeliveryError(), true],
  ['a socket rate limit', new SocketRefusalError({ code: 'rate_limited', message: '' }), true],
  ['a socket refusal', new SocketRefusalError({ code: 'not_found', message: '' }), false],
  ['status 400', buildApiError(400, 'invalid_input'), false],
  ['a cancellation', new CanceledError(), false],
  ['a programming error', new TypeError(), false],
])('isRetryableError classifies %s', (_, error, expected) => {
  expect(isRetryableError(error)).toBe(expected);
});

test.each([
  ['a network error', buildNetworkError(), "Can't reach Shelfhop"],
  ["a proxy's error page", gatewayError, "Can't reach Shelfhop"],
  ['a timeout', timeoutError, 'This is taking too long'],
  ['a known code', buildApiError(404, 'not_found'), 'no longer available'],
  ['an unknown code', buildApiError(409, 'added_later'), 'Something went wrong'],
  [
    'a field error',
    buildApiError(400, 'invalid_input', { fields: { a: ['Too long.'] } }),
    'Too long.',
  ],
  ['a short limit', buildApiError(429, 'rate_limited', { retry_after_seconds: 40 }), '40 seconds'],
  ['a long limit', buildApiError(429, 'rate_limited', { retry_after_seconds: 9_000 }), '3 hours'],
])('getErrorText describes %s', (_, error, expected) => {
  expect(getErrorText(error)).toContain(expected);
});

test('getErrorText names the missing connection while offline', () => {
  onlineManager.setOnline(false);

  expect(getErrorText(buildNetworkError())).toContain("You're offline");
});

describe('applyServerErrors', () => {
  function collectFormErrors(fields) {
    const setError = jest.fn();
    const form = { getValues: () => ({ email: '', languages: [] }), setError };
    applyServerErrors(buildApiError(400, 'invalid_input', { fields }), form as any);
    return setError.mock.calls.map(([name, { message }]) => [name, message]);
  }

  test.each([
    ['email', 'email'],
    ['languages.1', 'languages'],
    ['city_id', 'root.server'],
  ])('puts an error of %s on %s', (serverField, formField) => {
    expect(collectFormErrors({ [serverField]: ['Invalid.'] })).toEqual([[formField, 'Invalid.']]);
  });
});
