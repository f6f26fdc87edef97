import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { Book } from '@/api/generated';
import { fetchBookByIsbn } from '@/api/hooks/books';
import type { BookChoice } from '@/features/books/bookChoice';
import {
  type BookFormValues,
  buildBookValues,
  buildEmptyBookValues,
} from '@/features/books/bookForm';
import { parseIsbn } from '@/features/books/isbn';
import { useDefaultLanguage } from '@/features/books/useDefaultLanguage';

import type { ItemFormValues } from './itemForm';

export type IsbnLookup =
  | { status: 'idle' | 'loading' | 'notFound' | 'failed' }
  /** Found, but not applied, since the user had typed a title. */
  | { status: 'suggested'; book: Book };

export interface BookSelection {
  /** The book that the fields were last filled from. */
  sourceBook: BookChoice | undefined;
  isEditing: boolean;
  lookup: IsbnLookup;
  selectBook: (book: Book) => void;
  startEditing: () => void;
  /** Starts over with a scanned ISBN. */
  applyScan: (isbn13: string) => void;
  lookUpIsbn: (isbn13: string) => void;
  cancelLookup: () => void;
}

/** Fills the form's book fields from the catalog. */
export function useBookSelection(
  { getValues, setValue, clearErrors }: UseFormReturn<ItemFormValues>,
  initialBook: BookChoice | undefined,
): BookSelection {
  const defaultLanguage = useDefaultLanguage();
  const [sourceBook, setSourceBook] = useState(initialBook);
  const [isEditing, setIsEditing] = useState(initialBook === undefined);
  const [lookup, setLookup] = useState<IsbnLookup>({ status: 'idle' });
  const lookupSequence = useRef(0);

  const cancelLookup = () => {
    lookupSequence.current += 1;
    setLookup({ status: 'idle' });
  };

  const fillFields = (values: BookFormValues) => {
    const names = Object.keys(values) as (keyof BookFormValues)[];
    names.forEach((name) => setValue(name, values[name], { shouldDirty: true }));
    clearErrors(names);
  };

  const selectBook = (book: Book) => {
    cancelLookup();
    fillFields({ ...buildBookValues(book), language: book.language || defaultLanguage });
    setSourceBook(book);
    setIsEditing(false);
  };

  const lookUpIsbn = async (isbn13: string) => {
    const sequence = ++lookupSequence.current;
    setLookup({ status: 'loading' });
    const book = await fetchBookByIsbn(isbn13).catch(() => undefined);
    if (sequence !== lookupSequence.current || parseIsbn(getValues('isbn')) !== isbn13) {
      return;
    }
    if (!book) {
      setLookup({ status: book === null ? 'notFound' : 'failed' });
    } else if (getValues('title').trim() === '') {
      selectBook(book);
    } else {
      setLookup({ status: 'suggested', book });
    }
  };

  const applyScan = (isbn13: string) => {
    // Details that the user typed are kept; those of another catalog book are not.
    if (isEditing) {
      setValue('isbn', isbn13, { shouldDirty: true, shouldValidate: true });
    } else {
      fillFields({ ...buildEmptyBookValues(defaultLanguage), isbn: isbn13 });
    }
    setIsEditing(true);
    void lookUpIsbn(isbn13);
  };

  return {
    sourceBook,
    isEditing,
    lookup,
    selectBook,
    startEditing: () => setIsEditing(true),
    applyScan,
    lookUpIsbn: (isbn13) => void lookUpIsbn(isbn13),
    cancelLookup,
  };
}
