import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/toast';
import { KIND_LABELS } from '@/features/books/labels';
import { showStorageErrorToast } from '@/outbox/showStorageErrorToast';

import { isDuplicateItem, type ItemInput, saveLibraryItem } from './libraryActions';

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
