import { AxiosError, isAxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from './generated';

/** The server's refusal of a socket event. */
export class SocketRefusalError extends Error {
  constructor(readonly body: ErrorResponse) {
    super(body.message);
  }
}

/** A socket event without an acknowledgement: the socket was closed, or the timeout elapsed. */
export class SocketDeliveryError extends Error {}

// A socket refusal has no HTTP status; these codes correspond to 429 and 5xx.
const RETRYABLE_ERROR_CODES: ErrorCode[] = ['rate_limited', 'server_error', 'service_unavailable'];

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body;
}

export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  if (error instanceof SocketRefusalError) {
    return error.body;
  }
  const body: unknown = isAxiosError(error) ? error.response?.data : undefined;
  return isErrorResponse(body) ? body : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorResponse(error)?.code;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function isNotFoundError(error: unknown): boolean {
  return getErrorStatus(error) === 404 || getErrorCode(error) === 'not_found';
}

export function isTimeoutError(error: unknown): boolean {
  return isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
}

/** True when the API gave no answer: no response at all, or a proxy's error page. */
export function isConnectionError(error: unknown): boolean {
  if (!isAxiosError(error)) {
    return error instanceof SocketDeliveryError;
  }
  if (error.response === undefined) {
    return error.code !== AxiosError.ERR_CANCELED;
  }
  return error.response.status >= 502 && typeof error.response.data !== 'object';
}

/** True when the same request can succeed later without any change. */
export function isRetryableError(error: unknown): boolean {
  const status = getErrorStatus(error);
  if (status !== undefined) {
    return status === 429 || status >= 500;
  }
  const code = getErrorCode(error);
  return code === undefined ? isConnectionError(error) : RETRYABLE_ERROR_CODES.includes(code);
}
