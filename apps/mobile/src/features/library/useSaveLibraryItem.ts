import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/toast';
import { KIND_LABELS } from '@/features/books/labels';

import { isDuplicateItem, type ItemInput, saveLibraryItem } from './libraryActions';

export function showStorageErrorToast(): void {
  showToast("Couldn't save on this phone. Free up some space and try again.", { tone: 'danger' });
}

async function saveWithToast(input: ItemInput): Promise<void> {
  const kindLabel = KIND_LABELS[input.kind];
  if (isDuplicateItem(input)) {
    showToast(`Already in ${kindLabel}`, { tone: 'info' });
    return;
  }
  await saveLibraryItem(input);
  showToast(`${input.id ? 'Moved' : 'Added'} to ${kindLabel}`);
}

/** Adds a book to a kind, or moves the item `id` there, in one action. */
export function useSaveLibraryItem(): UseMutationResult<void, Error, ItemInput> {
  return useMutation({ mutationFn: saveWithToast, onError: showStorageErrorToast });
}
