import BookOpen from 'lucide-react-native/icons/book-open';

import type { Book } from '@/api/generated';
import { Button } from '@/components/Button';
import { useOwnItem } from '@/features/library/useLibrary';
import { useSaveLibraryItem } from '@/features/library/useSaveLibraryItem';

export function StartReadingButton({ book }: { book: Book }) {
  const readingItem = useOwnItem(book, 'reading');
  const readItem = useOwnItem(book, 'read');
  const saveMutation = useSaveLibraryItem();

  if (readingItem ?? readItem) {
    return null;
  }
  return (
    <Button
      label="Start reading"
      icon={BookOpen}
      variant="secondary"
      size="medium"
      isBusy={saveMutation.isPending}
      onPress={() => saveMutation.mutate({ kind: 'reading', book })}
    />
  );
}
