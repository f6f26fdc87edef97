import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';

import type { LibraryItemKind } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { KIND_OPTIONS } from '@/features/books/labels';
import { LibraryList } from '@/features/library/list/LibraryList';
import { useIsLibraryLoaded, useLibrary, useLibraryItems } from '@/features/library/useLibrary';
import { UnsavedScansBanner } from '@/features/scanner/UnsavedScansBanner';
import { formatCount } from '@/lib/text';
import type { TabScreenProps } from '@/navigation/types';

export function LibraryScreen({ navigation, route }: TabScreenProps<'Library'>) {
  const kind = route.params?.kind ?? 'offered';
  const allItems = useLibrary();
  const { items } = useLibraryItems(kind);
  const isLoaded = useIsLibraryLoaded();

  const countItems = (countedKind: LibraryItemKind) =>
    allItems.filter((item) => item.kind === countedKind).length;

  return (
    <ScreenLayout
      title="My Library"
      eyebrow={isLoaded ? formatCount(allItems.length, 'book') : 'Your books'}
      actions={
        <>
          <IconButton
            icon={ScanBarcode}
            label="Scan a book"
            onPress={() => navigation.navigate('Scanner', { purpose: 'add', kind })}
          />
          <IconButton
            icon={Plus}
            label="Add book"
            variant="accent"
            onPress={() => navigation.navigate('AddBook', { kind })}
          />
        </>
      }
      toolbar={
        <>
          <OfflineBanner message="Changes you make are sent later." />
          <UnsavedScansBanner />
          <SegmentedControl
            label="Shelves"
            options={KIND_OPTIONS.map((option) => ({
              ...option,
              count: isLoaded ? countItems(option.value) : undefined,
            }))}
            value={kind}
            onChange={(selectedKind) => navigation.setParams({ kind: selectedKind })}
          />
        </>
      }
    >
      <LibraryList key={kind} kind={kind} items={items} />
    </ScreenLayout>
  );
}
