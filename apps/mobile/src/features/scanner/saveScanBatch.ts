import { findOwnItem, saveLibraryItem } from '@/features/library/libraryActions';

import { removeScan, type ScanBatchStore } from './scanBatchStore';
import { allowsDuplicate } from './scanStatus';

/** Adds each identified book that is not in the library yet, and returns their number. Unidentified scans stay. */
export async function saveScanBatch(store: ScanBatchStore): Promise<number> {
  const { kind, condition, scans } = store.getState();
  let savedCount = 0;

  for (const scan of [...scans].reverse()) {
    const { book } = scan;
    if (book === null) {
      continue;
    }
    if (allowsDuplicate(scan, kind) || !findOwnItem(book, kind)) {
      await saveLibraryItem({
        id: scan.itemId,
        kind,
        book,
        condition: scan.condition ?? condition,
      });
      savedCount += 1;
    }
    removeScan(store, scan.isbn);
  }
  return savedCount;
}
