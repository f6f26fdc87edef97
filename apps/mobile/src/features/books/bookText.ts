import type { CoverSource } from '@/components/Cover';
import { formatList } from '@/lib/text';

import { type BookChoice, isStoredBook } from './bookChoice';

export function formatAuthors(book: Pick<BookChoice, 'authors'>): string {
  return book.authors.length > 0 ? formatList(book.authors) : 'Unknown author';
}

export function getCoverSource(book: BookChoice): CoverSource {
  const text = { title: book.title, author: book.authors[0] };
  return isStoredBook(book)
    ? { ...text, seed: book.work_id, imageUrl: book.cover_url }
    : { ...text, seed: book.title };
}
