import { z } from 'zod';

import type { BoardPostKind, Book, CommunityJoinPolicy, CommunityType } from '@/api/generated';
import { buildTextSchema } from '@/lib/buildTextSchema';
import { countCharacters } from '@/lib/text';

const MIN_NAME_LENGTH = 3;
export const MAX_NAME_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_BOARD_POST_LENGTH = 500;

export const communitySchema = z.object({
  name: buildTextSchema(MAX_NAME_LENGTH)
    .refine((name) => name !== '', 'Give your community a name.')
    .refine(
      (name) => countCharacters(name) >= MIN_NAME_LENGTH,
      `Use at least ${MIN_NAME_LENGTH} characters.`,
    ),
  type: z.custom<CommunityType>(),
  city: z.object({ id: z.number(), name: z.string() }),
  description: buildTextSchema(MAX_DESCRIPTION_LENGTH),
  join_policy: z.custom<CommunityJoinPolicy>(),
});

export const boardPostSchema = z.object({
  kind: z.custom<BoardPostKind>(),
  text: buildTextSchema(MAX_BOARD_POST_LENGTH).refine(
    (text) => text !== '',
    'Write something first.',
  ),
  book: z.custom<Book | null>(),
});

export type CommunityValues = z.infer<typeof communitySchema>;
export type BoardPostValues = z.infer<typeof boardPostSchema>;
