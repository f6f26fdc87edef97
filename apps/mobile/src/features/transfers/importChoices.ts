import type {
  ImportShelf,
  ImportStartRequest,
  LibraryItemCondition,
  LibraryItemKind,
  LibraryItemMode,
} from '@/api/generated';
import { DEFAULT_CONDITION, DEFAULT_MODE } from '@/features/library/libraryActions';

interface ShelfChoice {
  shelf: ImportShelf;
  /** Null skips the shelf. */
  kind: LibraryItemKind | null;
}

export interface ImportChoices {
  shelfChoices: ShelfChoice[];
  offersOwnedBooks: boolean;
  condition: LibraryItemCondition;
  mode: LibraryItemMode;
}

export function getSuggestedChoices(shelves: ImportShelf[]): ImportChoices {
  return {
    shelfChoices: shelves.map((shelf) => ({ shelf, kind: shelf.suggested_kind })),
    offersOwnedBooks: false,
    condition: DEFAULT_CONDITION,
    mode: DEFAULT_MODE,
  };
}

export function countOwnedRows({ shelfChoices }: ImportChoices): number {
  return shelfChoices.reduce((sum, { shelf }) => sum + shelf.owned_row_count, 0);
}

export function countSelectedRows({ shelfChoices, offersOwnedBooks }: ImportChoices): number {
  return shelfChoices.reduce((sum, { shelf, kind }) => {
    const offeredRowCount = offersOwnedBooks ? shelf.owned_row_count : 0;
    return sum + (kind ? shelf.row_count : offeredRowCount);
  }, 0);
}

export function hasOfferedRows({ shelfChoices, offersOwnedBooks }: ImportChoices): boolean {
  return offersOwnedBooks || shelfChoices.some(({ kind }) => kind === 'offered');
}

export function buildStartRequest(choices: ImportChoices): ImportStartRequest {
  return {
    destinations: choices.shelfChoices.flatMap(({ shelf, kind }) =>
      kind ? [{ shelf: shelf.name, kind }] : [],
    ),
    offers_owned_books: choices.offersOwnedBooks,
    condition: choices.condition,
    mode: choices.mode,
  };
}
