import { z } from 'zod';

import type { Genre } from '@/api/generated';
import { buildTextSchema } from '@/lib/buildTextSchema';
import { countCharacters } from '@/lib/text';

import type { BookChoice, BookDetails } from './bookChoice';
import { parseIsbn } from './isbn';

const MAX_TITLE_LENGTH = 300;
const MAX_AUTHOR_LENGTH = 200;
const MAX_AUTHOR_COUNT = 10;

// Not a comma, which belongs to a name such as "Tolkien, J.R.R.".
const AUTHOR_SEPARATOR = ';';

function splitAuthors(text: string): string[] {
  return text
    .split(AUTHOR_SEPARATOR)
    .map((author) => author.trim())
    .filter(Boolean);
}

export const bookFormSchema = z.object({
  isbn: z.string().refine((text) => text.trim() === '' || parseIsbn(text) !== null, 'Invalid ISBN'),
  title: buildTextSchema(MAX_TITLE_LENGTH).min(1, 'Enter the title.'),
  authors: z
    .string()
    .refine(
      (text) => splitAuthors(text).length <= MAX_AUTHOR_COUNT,
      `List up to ${MAX_AUTHOR_COUNT} authors.`,
    )
    .refine(
      (text) => splitAuthors(text).every((name) => countCharacters(name) <= MAX_AUTHOR_LENGTH),
      `Keep each name to ${MAX_AUTHOR_LENGTH} characters.`,
    ),
  language: z.string(),
  genres: z.array(z.custom<Genre>()),
});

export type BookFormValues = z.infer<typeof bookFormSchema>;

export function buildEmptyBookValues(language: string): BookFormValues {
  return { isbn: '', title: '', authors: '', language, genres: [] };
}

export function buildBookValues(book: BookDetails): BookFormValues {
  return {
    isbn: book.isbn13 ?? '',
    title: book.title,
    authors: book.authors.join(`${AUTHOR_SEPARATOR} `),
    language: book.language,
    genres: book.genres,
  };
}

function buildBookDetails(values: BookFormValues): BookDetails {
  return {
    isbn13: parseIsbn(values.isbn),
    title: values.title.trim(),
    authors: splitAuthors(values.authors),
    language: values.language,
    genres: values.genres,
  };
}

/** Returns `sourceBook` while the form still describes it, since any change makes a separate Book. */
export function resolveBookChoice(values: BookFormValues, sourceBook?: BookChoice): BookChoice {
  const details = buildBookDetails(values);
  const sourceDetails = sourceBook && buildBookDetails(buildBookValues(sourceBook));
  const isUnchanged = JSON.stringify(details) === JSON.stringify(sourceDetails);
  return sourceBook && isUnchanged ? sourceBook : details;
}
