import { createStore, type StoreApi } from 'zustand';

import type { LibraryItemCondition, LibraryItemKind } from '@/api/generated';
import type { BookChoice } from '@/features/books/bookChoice';
import { DEFAULT_CONDITION } from '@/features/library/libraryActions';
import { readAccountValue, writeAccountValue } from '@/lib/accountStorage';
import { generateUuid } from '@/lib/uuid';
import { showStorageErrorToast } from '@/outbox/showStorageErrorToast';

const STORAGE_KEY = 'scanBatch';

export interface Scan {
  isbn: string;
  /** The future library item's id. Fixing it now makes a repeated save harmless. */
  itemId: string;
  isLookupPending: boolean;
  book: BookChoice | null;
  /** Overrides the batch's condition. */
  condition?: LibraryItemCondition;
  isAdditionalCopy?: boolean;
}

export interface ScanBatch {
  kind: LibraryItemKind;
  condition: LibraryItemCondition;
  /** Newest first. */
  scans: Scan[];
}

export type ScanBatchStore = StoreApi<ScanBatch>;

export async function countStoredScans(userId: string): Promise<number> {
  const storedBatch = await readAccountValue<ScanBatch>(userId, STORAGE_KEY);
  return storedBatch?.scans.length ?? 0;
}

/** Resumes the account's unsaved batch, or starts one of `kind`. Every change is stored at once. */
export async function openScanBatch(
  userId: string,
  kind: LibraryItemKind,
): Promise<ScanBatchStore> {
  const storedBatch = await readAccountValue<ScanBatch>(userId, STORAGE_KEY);
  const store = createStore<ScanBatch>(() =>
    storedBatch?.scans.length ? storedBatch : { kind, condition: DEFAULT_CONDITION, scans: [] },
  );
  store.subscribe((batch) => {
    writeAccountValue(userId, STORAGE_KEY, batch).catch(showStorageErrorToast);
  });
  return store;
}

/** Returns false, and changes nothing, if the batch already has `isbn`. */
export function addScan(store: ScanBatchStore, isbn: string): boolean {
  const { scans } = store.getState();
  if (scans.some((scan) => scan.isbn === isbn)) {
    return false;
  }
  store.setState({
    scans: [{ isbn, itemId: generateUuid(), isLookupPending: true, book: null }, ...scans],
  });
  return true;
}

export function updateScan(store: ScanBatchStore, isbn: string, changes: Partial<Scan>): void {
  store.setState(({ scans }) => ({
    scans: scans.map((scan) => (scan.isbn === isbn ? { ...scan, ...changes } : scan)),
  }));
}

export function removeScan(store: ScanBatchStore, isbn: string): void {
  store.setState(({ scans }) => ({ scans: scans.filter((scan) => scan.isbn !== isbn) }));
}
