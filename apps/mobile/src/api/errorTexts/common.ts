import type { ErrorTexts } from './types';

export const commonErrorTexts = {
  invalid_input: 'Check what you entered, then try again.',
  permission_denied: "You don't have permission to do that.",
  payload_too_large: 'That is too large to send.',
  service_unavailable: 'Shelfhop is unavailable right now. Try again in a moment.',
  not_authenticated: 'Sign in again to continue.',
  not_found: 'This is no longer available.',
  rate_limited: 'Too many tries. Wait a moment, then try again.',
  server_error: 'Something went wrong on our side. Try again.',
} satisfies ErrorTexts;
