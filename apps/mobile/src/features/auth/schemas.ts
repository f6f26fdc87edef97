import { z } from 'zod';

import { countCharacters } from '@/lib/text';

export const CODE_LENGTH = 6;
const MIN_PASSWORD_LENGTH = 8;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

// The server has the full rule for addresses; this one catches typing errors without a request.
const email = z
  .string()
  .trim()
  .min(1, 'Enter your email.')
  .regex(/^\S+@\S+\.\S+$/, 'Enter a valid email address.');
const currentPassword = z.string().min(1, 'Enter your password.');
const newPassword = z
  .string()
  .refine(
    (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  );
const code = z.string().length(CODE_LENGTH, `Enter the ${CODE_LENGTH}-digit code.`);

export const emailSchema = z.object({ email });
export const signInSchema = z.object({ email, password: currentPassword });
export const registrationSchema = z.object({ email, password: newPassword });
export const codeSchema = z.object({ code });
export const passwordResetSchema = z.object({ code, password: newPassword });
export const passwordChangeSchema = z.object({
  current_password: currentPassword,
  new_password: newPassword,
});
export const phoneSchema = z.object({
  country: z.string(),
  phone: z.string().trim().min(1, 'Enter your phone number.'),
});
