import { useNavigation } from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';

import type { LibraryItemKind } from '@/api/generated';
import { CoverFan } from '@/components/CoverFan';
import { EmptyState } from '@/components/EmptyState';
import { useCompactWindow } from '@/components/useCompactWindow';
import { coverWidths } from '@/theme/metrics';

const EMPTY_TEXTS: Record<LibraryItemKind, { title: string; message: string }> = {
  offered: {
    title: 'Nothing on offer yet',
    message: "Add books you're happy to pass on to readers nearby.",
  },
  wanted: {
    title: 'No wanted books yet',
    message: "Add books you're looking for, and see who nearby has them.",
  },
  reading: {
    title: 'What are you reading?',
    message: 'Add it to meet others in your city who are on the same book.',
  },
  read: {
    title: 'No finished books yet',
    message: "Keep track of what you've read. Only you can see this list.",
  },
};

export function EmptyLibrary({ kind }: { kind: LibraryItemKind }) {
  const navigation = useNavigation();
  const { isShort } = useCompactWindow();
  const addAction = {
    label: 'Add a book',
    icon: Plus,
    onPress: () => navigation.navigate('AddBook', { kind }),
  };
  const scanAction = {
    label: 'Scan your shelf',
    icon: ScanBarcode,
    onPress: () => navigation.navigate('Scanner', { purpose: 'add', mode: 'batch', kind }),
  };
  const importAction = {
    label: 'Import from Goodreads',
    icon: Import,
    onPress: () => navigation.navigate('ImportExport'),
  };

  return (
    <EmptyState
      {...EMPTY_TEXTS[kind]}
      illustration={<CoverFan width={isShort ? coverWidths.result : undefined} />}
      action={kind === 'offered' ? scanAction : addAction}
      secondaryAction={kind === 'offered' ? addAction : importAction}
    />
  );
}
