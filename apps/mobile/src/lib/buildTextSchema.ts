import { z } from 'zod';

import { countCharacters } from './text';

/** Trimmed text of at most `maxLength` code points. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, `Use at most ${maxLength} characters.`);
}
