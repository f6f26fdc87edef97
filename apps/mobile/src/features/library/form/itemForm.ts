import { z } from 'zod';

import type { LibraryItemCondition, LibraryItemKind, LibraryItemMode } from '@/api/generated';
import { bookFormSchema, type BookFormValues } from '@/features/books/bookForm';
import { buildTextSchema } from '@/lib/buildTextSchema';

import { DEFAULT_CONDITION, DEFAULT_MODE, type NewPhoto } from '../libraryActions';
import type { LocalItem } from '../localItems';

export const MAX_NOTE_LENGTH = 500;
export const MAX_PHOTO_COUNT = 3;

export const itemFormSchema = bookFormSchema.extend({
  kind: z.custom<LibraryItemKind>(),
  condition: z.custom<LibraryItemCondition>(),
  mode: z.custom<LibraryItemMode>(),
  note: buildTextSchema(MAX_NOTE_LENGTH),
  addedPhotos: z.array(z.custom<NewPhoto>()),
  removedPhotoIds: z.array(z.string()),
});

export type ItemFormValues = z.infer<typeof itemFormSchema>;

export function buildItemValues(
  bookValues: BookFormValues,
  kind: LibraryItemKind,
  item?: LocalItem,
): ItemFormValues {
  return {
    ...bookValues,
    kind,
    condition: item?.condition ?? DEFAULT_CONDITION,
    mode: item?.mode ?? DEFAULT_MODE,
    note: item?.note ?? '',
    addedPhotos: [],
    removedPhotoIds: [],
  };
}
