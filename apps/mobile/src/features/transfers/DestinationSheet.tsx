import { View } from 'react-native';

import type { LibraryItemKind } from '@/api/generated';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { KIND_LABELS } from '@/features/books/labels';

const DESTINATIONS: { kind: LibraryItemKind | null; description?: string }[] = [
  { kind: 'wanted', description: "Matched with other readers' offers." },
  { kind: 'offered', description: 'Readers nearby can ask for them.' },
  { kind: 'reading', description: 'See who else is reading them.' },
  { kind: 'read', description: 'Only you see these.' },
  { kind: null },
];

interface DestinationSheetProps {
  isOpen: boolean;
  shelfName: string;
  selectedKind: LibraryItemKind | null;
  onSelect: (kind: LibraryItemKind | null) => void;
  onClose: () => void;
}

export function DestinationSheet({
  isOpen,
  shelfName,
  selectedKind,
  onSelect,
  onClose,
}: DestinationSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={`Add “${shelfName}” to`}>
      <View role="radiogroup" aria-label="Destination">
        {DESTINATIONS.map(({ kind, description }) => (
          <OptionRow
            key={kind ?? 'none'}
            title={kind ? KIND_LABELS[kind] : "Don't import"}
            subtitle={description}
            isSelected={kind === selectedKind}
            onPress={() => {
              onSelect(kind);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
