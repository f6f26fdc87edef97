import { onlineManager } from '@tanstack/react-query';

import { formatCount } from '@/lib/text';

import { getErrorResponse, isConnectionError, isTimeoutError } from './errors';
import { accountsErrorTexts } from './errorTexts/accounts';
import { chatErrorTexts } from './errorTexts/chat';
import { commonErrorTexts } from './errorTexts/common';
import { communitiesErrorTexts } from './errorTexts/communities';
import { libraryErrorTexts } from './errorTexts/library';
import type { ErrorCode } from './generated';

const FALLBACK_TEXT = 'Something went wrong. Try again.';

const ERROR_TEXTS: Record<ErrorCode, string> = {
  malformed_request: FALLBACK_TEXT,
  method_not_allowed: FALLBACK_TEXT,
  ...commonErrorTexts,
  ...accountsErrorTexts,
  ...libraryErrorTexts,
  ...chatErrorTexts,
  ...communitiesErrorTexts,
};

function getConnectionErrorText(error: unknown): string {
  if (!onlineManager.isOnline()) {
    return "You're offline. Try again when you have a connection.";
  }
  return isTimeoutError(error)
    ? 'This is taking too long. Check your connection and try again.'
    : "Can't reach Shelfhop right now. Try again in a moment.";
}

function formatDelay(seconds: number): string {
  if (seconds < 60) {
    return formatCount(Math.max(seconds, 1), 'second');
  }
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}

/** Returns text for users. The server's `message` is for programmers; its `fields` are for users. */
export function getErrorText(error: unknown): string {
  if (isConnectionError(error)) {
    return getConnectionErrorText(error);
  }
  const response = getErrorResponse(error);
  if (response === undefined) {
    return FALLBACK_TEXT;
  }
  if (response.retry_after_seconds !== undefined) {
    return `Too many tries. Try again in ${formatDelay(response.retry_after_seconds)}.`;
  }
  const [firstFieldText] = Object.values(response.fields ?? {}).flat();
  // A newer server can send a code that this build does not know.
  return firstFieldText ?? ERROR_TEXTS[response.code] ?? FALLBACK_TEXT;
}
