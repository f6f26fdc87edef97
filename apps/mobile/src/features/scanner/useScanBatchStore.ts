import { useEffect, useState } from 'react';

import type { LibraryItemKind } from '@/api/generated';
import { useCurrentUser } from '@/api/hooks/me';

import { openScanBatch, type ScanBatchStore } from './scanBatchStore';

/** Returns null until the stored batch has been read. */
export function useScanBatchStore(kind: LibraryItemKind): ScanBatchStore | null {
  const userId = useCurrentUser().id;
  const [store, setStore] = useState<ScanBatchStore | null>(null);

  useEffect(() => {
    void openScanBatch(userId, kind).then(setStore);
  }, [userId, kind]);

  return store;
}
