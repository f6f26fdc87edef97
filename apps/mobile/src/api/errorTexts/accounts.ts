import type { ErrorTexts } from './types';

export const accountsErrorTexts = {
  invalid_credentials: "That email and password don't match.",
  account_suspended: 'This account has been suspended.',
  profile_incomplete: 'Finish setting up your profile first.',
  code_incorrect: "That code isn't right. Check it and try again.",
  code_expired: 'That code has expired. Ask for a new one.',
  code_attempts_exceeded: 'Too many wrong tries. Ask for a new code.',
  phone_sign_in_unavailable: "Phone sign-in isn't available right now. Use your email instead.",
} satisfies ErrorTexts;
