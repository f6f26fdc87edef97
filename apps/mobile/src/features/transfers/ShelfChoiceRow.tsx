import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import type { LibraryItemKind } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { KIND_LABELS } from '@/features/books/labels';
import { formatCount } from '@/lib/text';

import { DestinationSheet } from './DestinationSheet';

interface ShelfChoiceRowProps {
  shelfName: string;
  rowCount: number;
  kind: LibraryItemKind | null;
  onChange: (kind: LibraryItemKind | null) => void;
}

export function ShelfChoiceRow({ shelfName, rowCount, kind, onChange }: ShelfChoiceRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const destinationLabel = kind ? KIND_LABELS[kind] : "Don't import";

  return (
    <>
      <ListRow
        title={shelfName}
        subtitle={formatCount(rowCount, 'book')}
        trailing={
          <Chip
            label={destinationLabel}
            accessibilityLabel={`${shelfName}: ${destinationLabel}`}
            isSelected={kind !== null}
            trailingIcon={ChevronDown}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <DestinationSheet
        isOpen={isSheetOpen}
        shelfName={shelfName}
        selectedKind={kind}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
