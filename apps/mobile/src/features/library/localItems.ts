import type { ItemPhoto, LibraryItem } from '@/api/generated';
import type { LocalFile } from '@/device/files';
import type { BookChoice } from '@/features/books/bookChoice';
import type { OutboxEntry } from '@/outbox/Outbox';

export interface ItemFields extends Pick<LibraryItem, 'kind' | 'condition' | 'mode' | 'note'> {
  book: BookChoice;
}

export type LibraryWrite = { itemId: string } & (
  | { type: 'create' | 'update'; fields: ItemFields }
  | { type: 'delete' }
  | { type: 'uploadPhoto'; photoId: string; file: LocalFile }
  | { type: 'deletePhoto'; photoId: string }
);

export type LibraryEntry = OutboxEntry<LibraryWrite>;

export interface LocalPhoto extends ItemPhoto {
  /** Set until the server has the photo. */
  upload?: LibraryEntry;
}

/** An item as the user sees it: the server's state with the unsent writes applied. */
export interface LocalItem extends ItemFields, Pick<LibraryItem, 'id' | 'status' | 'want_count'> {
  photos: LocalPhoto[];
  unsentEntries?: LibraryEntry[];
}

export function buildLocalPhoto(photoId: string, file: LocalFile): LocalPhoto {
  return { id: photoId, url: file.uri, thumbnail_url: file.uri };
}

export function findFailedEntry(item: LocalItem): LibraryEntry | undefined {
  return item.unsentEntries?.find(({ status }) => status === 'failed');
}

/** The note and photos of an item are private unless it is offered. */
export function hasPrivateDetails({ kind, note, photos }: LocalItem): boolean {
  return kind !== 'offered' && (note !== '' || photos.length > 0);
}

export function isPending(item: LocalItem): boolean {
  return (item.unsentEntries ?? []).some(({ status }) => status === 'pending');
}

export function isBeingDeleted(item: LocalItem): boolean {
  return (item.unsentEntries ?? []).some(
    ({ status, payload }) => status === 'pending' && payload.type === 'delete',
  );
}

function applyWrite(item: LocalItem | undefined, entry: LibraryEntry): LocalItem | undefined {
  const write = entry.payload;
  // An update without a stored item keeps its row, so that its refusal can be seen and discarded.
  if (write.type === 'create' || write.type === 'update') {
    const newItem = { id: write.itemId, status: 'available' as const, want_count: 0, photos: [] };
    return { ...(item ?? newItem), ...write.fields };
  }
  if (!item || !('photoId' in write)) {
    return item;
  }
  const photos = item.photos.filter(({ id }) => id !== write.photoId);
  if (write.type === 'uploadPhoto') {
    photos.push({ ...buildLocalPhoto(write.photoId, write.file), upload: entry });
  }
  return { ...item, photos };
}

/** New and moved items come first, as they will on the server. Other items keep their identity. */
export function applyEntries(
  storedItems: readonly LibraryItem[],
  entries: readonly LibraryEntry[],
): LocalItem[] {
  // Oldest first, since a Map appends.
  const itemsById = new Map<string, LocalItem>(
    [...storedItems].reverse().map((item) => [item.id, item]),
  );
  for (const entry of entries) {
    const previousItem = itemsById.get(entry.payload.itemId);
    const item = applyWrite(previousItem, entry);
    if (item) {
      if (item.kind !== previousItem?.kind) {
        itemsById.delete(item.id);
      }
      itemsById.set(item.id, { ...item, unsentEntries: [...(item.unsentEntries ?? []), entry] });
    }
  }
  return [...itemsById.values()].reverse();
}
