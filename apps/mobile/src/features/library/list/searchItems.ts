import type { BookChoice } from '@/features/books/bookChoice';
import { normalizeSearchText } from '@/lib/normalizeSearchText';

import type { LocalItem } from '../localItems';

// Normalizing thousands of titles at each keystroke would drop frames.
const searchTextsByBook = new WeakMap<BookChoice, string>();

function getSearchText(book: BookChoice): string {
  const searchText =
    searchTextsByBook.get(book) ??
    normalizeSearchText([book.title, ...book.authors, book.isbn13].join(' '));
  searchTextsByBook.set(book, searchText);
  return searchText;
}

/** Keeps the items whose title, authors and ISBN contain every word of `text`. */
export function searchItems(items: LocalItem[], text: string): LocalItem[] {
  const words = normalizeSearchText(text).split(' ').filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(({ book }) => words.every((word) => getSearchText(book).includes(word)));
}
