import type { LibraryItemKind } from '@/api/generated';
import { getAllStoredLibraryItems } from '@/api/hooks/library';
import type { LocalFile } from '@/device/files';
import { type BookChoice, isSameBook } from '@/features/books/bookChoice';
import { generateUuid } from '@/lib/uuid';

import { libraryOutbox } from './libraryOutbox';
import {
  applyEntries,
  isBeingDeleted,
  type ItemFields,
  type LibraryEntry,
  type LocalItem,
} from './localItems';

export const DEFAULT_CONDITION = 'good';
export const DEFAULT_MODE = 'either';

export interface NewPhoto {
  photoId: string;
  file: LocalFile;
}

export interface ItemInput extends Partial<ItemFields> {
  /** The id of an item in the library edits that item. */
  id?: string;
  kind: LibraryItemKind;
  book: BookChoice;
  addedPhotos?: readonly NewPhoto[];
  removedPhotoIds?: readonly string[];
}

function getLocalItems(): LocalItem[] {
  return applyEntries(getAllStoredLibraryItems(), libraryOutbox.getEntries());
}

function getItemEntries(itemId: string): LibraryEntry[] {
  return libraryOutbox.getEntries().filter(({ payload }) => payload.itemId === itemId);
}

function getFailedEntries(itemId: string): LibraryEntry[] {
  return getItemEntries(itemId).filter(({ status }) => status === 'failed');
}

function discardEntries(entries: readonly LibraryEntry[]): Promise<void> {
  return libraryOutbox.discard(...entries.map(({ id }) => id));
}

export function findSameBookItem(
  items: readonly LocalItem[],
  book: BookChoice,
  kind: LibraryItemKind,
): LocalItem | undefined {
  return items.find(
    (item) => item.kind === kind && isSameBook(item.book, book) && !isBeingDeleted(item),
  );
}

export function findOwnItem(book: BookChoice, kind: LibraryItemKind): LocalItem | undefined {
  return findSameBookItem(getLocalItems(), book, kind);
}

/** Only offered books can be in the library several times. */
export function isDuplicateItem({ id, book, kind }: ItemInput): boolean {
  const otherItems = getLocalItems().filter((item) => item.id !== id);
  return kind !== 'offered' && findSameBookItem(otherItems, book, kind) !== undefined;
}

function buildItemFields({ kind, book, condition, mode, note = '' }: ItemInput): ItemFields {
  return kind === 'offered'
    ? { kind, book, note, condition: condition ?? DEFAULT_CONDITION, mode: mode ?? DEFAULT_MODE }
    : { kind, book, note, condition: null, mode: null };
}

/** Resolves once the writes are stored on the phone. They replace the item's failed writes. */
export async function saveLibraryItem(input: ItemInput): Promise<void> {
  const { id: itemId = generateUuid(), addedPhotos = [], removedPhotoIds = [] } = input;
  const failedEntries = getFailedEntries(itemId);
  const exists =
    getLocalItems().some(({ id }) => id === itemId) &&
    !failedEntries.some(({ payload }) => payload.type === 'create');
  const removedUploads = getItemEntries(itemId).filter(
    ({ payload }) => 'photoId' in payload && removedPhotoIds.includes(payload.photoId),
  );
  const retriedUploads = failedEntries.filter(
    (entry) => entry.payload.type === 'uploadPhoto' && !removedUploads.includes(entry),
  );

  const fields = buildItemFields(input);
  await libraryOutbox.enqueue({ type: exists ? 'update' : 'create', itemId, fields });
  for (const photoId of removedPhotoIds) {
    await libraryOutbox.enqueue({ type: 'deletePhoto', itemId, photoId });
  }
  for (const { payload } of retriedUploads) {
    await libraryOutbox.enqueue(payload);
  }
  for (const photo of addedPhotos) {
    await libraryOutbox.enqueue({ type: 'uploadPhoto', itemId, ...photo });
  }
  await discardEntries([...failedEntries, ...removedUploads]);
}

export async function removeLibraryItem(itemId: string): Promise<void> {
  const obsoleteEntries = getItemEntries(itemId).filter(
    ({ status, payload }) => status === 'failed' || payload.type === 'uploadPhoto',
  );
  await libraryOutbox.enqueue({ type: 'delete', itemId });
  await discardEntries(obsoleteEntries);
}

export async function retryFailedWrites(itemId: string): Promise<void> {
  for (const entry of getFailedEntries(itemId)) {
    await libraryOutbox.retry(entry.id);
  }
}

export function discardFailedWrites(itemId: string): Promise<void> {
  return discardEntries(getFailedEntries(itemId));
}
