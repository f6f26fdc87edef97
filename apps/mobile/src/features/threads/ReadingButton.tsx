import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookX from 'lucide-react-native/icons/book-x';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import type { Book } from '@/api/generated';
import { ActionSheet } from '@/components/ActionSheet';
import { Chip } from '@/components/Chip';
import { requestConfirmation } from '@/components/confirmation';
import { showToast } from '@/components/toast';
import { removeLibraryItem } from '@/features/library/libraryActions';
import type { LocalItem } from '@/features/library/localItems';
import { useOwnItem } from '@/features/library/useLibrary';
import { useSaveLibraryItem } from '@/features/library/useSaveLibraryItem';
import { showStorageErrorToast } from '@/outbox/showStorageErrorToast';

const LABEL = "I'm reading this";

function removeReadingItem(item: LocalItem): Promise<void> {
  return removeLibraryItem(item.id).then(
    () => showToast('Removed from Reading'),
    showStorageErrorToast,
  );
}

async function confirmAndRemove(item: LocalItem): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Stop reading this book?',
    message: 'It leaves your Reading list. Your posts stay.',
    confirmLabel: 'Stop reading',
    isDestructive: true,
  });
  if (isConfirmed) {
    await removeReadingItem(item);
  }
}

export function ReadingButton({ book }: { book: Book }) {
  const readingItem = useOwnItem(book, 'reading');
  const wantedItem = useOwnItem(book, 'wanted');
  const readItem = useOwnItem(book, 'read');
  const { mutate: saveItem } = useSaveLibraryItem();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function moveItem(item: LocalItem, kind: 'reading' | 'read') {
    saveItem({ id: item.id, book: item.book, note: item.note, kind });
  }

  function startReading() {
    if (wantedItem) {
      moveItem(wantedItem, 'reading');
    } else {
      saveItem({ book, kind: 'reading' });
    }
  }

  function finishReading(item: LocalItem) {
    // After a reread the book is already under Read, which holds each book once.
    if (readItem) {
      void removeReadingItem(item);
    } else {
      moveItem(item, 'read');
    }
  }

  if (!readingItem) {
    return <Chip role="checkbox" label={LABEL} icon={BookOpen} onPress={startReading} />;
  }

  return (
    <>
      <Chip
        role="checkbox"
        isSelected
        label={LABEL}
        icon={Check}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={book.title}
        actions={[
          { label: 'I finished it', icon: BookCheck, onPress: () => finishReading(readingItem) },
          {
            label: 'Stop reading',
            icon: BookX,
            isDestructive: true,
            onPress: () => void confirmAndRemove(readingItem),
          },
        ]}
      />
    </>
  );
}
