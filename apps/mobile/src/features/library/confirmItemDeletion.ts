import { requestConfirmation } from '@/components/confirmation';
import { showToast } from '@/components/toast';
import { showStorageErrorToast } from '@/outbox/showStorageErrorToast';

import { removeLibraryItem } from './libraryActions';
import type { LocalItem } from './localItems';

function describeConsequence({ kind, status }: LocalItem): string {
  if (status === 'reserved') {
    return 'This book is promised to another reader. Deleting it cancels that exchange.';
  }
  return kind === 'offered'
    ? 'Other readers will no longer find it, and any proposal for it is cancelled.'
    : 'It will be removed from your library.';
}

/** Asks, then deletes. Resolves to whether the item was deleted. */
export async function confirmItemDeletion(item: LocalItem): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: `Delete “${item.book.title}”?`,
    message: describeConsequence(item),
    confirmLabel: item.status === 'reserved' ? 'Delete and cancel exchange' : 'Delete',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (!isConfirmed) {
    return false;
  }
  try {
    await removeLibraryItem(item.id);
  } catch {
    showStorageErrorToast();
    return false;
  }
  showToast('Book deleted');
  return true;
}
