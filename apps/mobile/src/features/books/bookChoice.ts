import type { Book } from '@/api/generated';

/** A book that the user typed, and that the server has not stored yet. */
export type BookDetails = Pick<Book, 'title' | 'authors' | 'isbn13' | 'language' | 'genres'>;

export type BookChoice = Book | BookDetails;

export function isStoredBook(book: BookChoice): book is Book {
  return 'id' in book;
}

/** Only the server knows the Work of typed details, so for those this can miss a variant spelling. */
export function isSameBook(first: BookChoice, second: BookChoice): boolean {
  if (first.isbn13 !== null && first.isbn13 === second.isbn13) {
    return true;
  }
  if (isStoredBook(first) && isStoredBook(second)) {
    return first.work_id === second.work_id;
  }
  return (
    first.title.toLowerCase() === second.title.toLowerCase() &&
    first.authors[0]?.toLowerCase() === second.authors[0]?.toLowerCase()
  );
}
