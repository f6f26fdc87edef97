import type { Book } from '@/api/generated';
import { useCurrentUser } from '@/api/hooks/me';
import { getLanguageName } from '@/features/books/languages';

/** The name of the book's language, unless it is unknown or one that the viewer reads. */
export function useForeignLanguageName(book: Book): string | null {
  const languages: readonly string[] = useCurrentUser().languages;
  return book.language === '' || languages.includes(book.language)
    ? null
    : getLanguageName(book.language);
}
