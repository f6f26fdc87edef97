import type { Book } from '@/api/generated';
import { Sheet } from '@/components/Sheet';

import { CatalogSearch } from './CatalogSearch';

interface BookPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (book: Book) => void;
  initialText?: string;
  /** Offered when the catalog has no result. Receives the search text. */
  onEnterManually?: (text: string) => void;
}

export function BookPickerSheet({
  isOpen,
  onClose,
  onSelect,
  initialText = '',
  onEnterManually,
}: BookPickerSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Find a book" size="full">
      <CatalogSearch
        initialText={initialText}
        onSelect={(book) => {
          onClose();
          onSelect(book);
        }}
        onEnterManually={
          onEnterManually &&
          ((text) => {
            onClose();
            onEnterManually(text);
          })
        }
      />
    </Sheet>
  );
}
