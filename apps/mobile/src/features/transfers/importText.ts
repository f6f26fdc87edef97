import type { ImportFormat, ImportRowError } from '@/api/generated';

export const FORMAT_LABELS: Record<ImportFormat, string> = {
  goodreads: 'Goodreads export',
  storygraph: 'StoryGraph export',
  librarything: 'LibraryThing export',
  shelfhop: 'Shelfhop export',
  plain: 'Book list',
};

export const ROW_ERROR_TEXTS: Record<ImportRowError, string> = {
  missing_title: 'No title, and no valid ISBN.',
  unknown_isbn: "No title, and this ISBN wasn't found. Add the title, or import again later.",
  invalid_encoding: 'Some letters are unreadable. Save the file as “CSV UTF-8”.',
  extra_cells: 'More cells than columns. Put quotation marks around text with a comma.',
};

export function formatShelfName(name: string, shelfCount: number): string {
  if (name === '') {
    return shelfCount === 1 ? 'All books' : 'No shelf';
  }
  const words = name.replace(/[-_]/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}
