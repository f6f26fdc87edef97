import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { BookRow } from '@/features/books/BookRow';
import { coverWidths } from '@/theme/metrics';

import type { Scan } from './scanBatchStore';
import type { ScanStatus } from './scanStatus';
import { UnidentifiedScanRow } from './UnidentifiedScanRow';

interface ScanRowProps {
  scan: Scan;
  status: ScanStatus;
  onPress: (isbn: string) => void;
}

export const ScanRow = memo(function ScanRow({ scan, status, onPress }: ScanRowProps) {
  const handlePress = () => onPress(scan.isbn);

  if (scan.book === null) {
    return <UnidentifiedScanRow scan={scan} onPress={handlePress} />;
  }
  return (
    <BookRow
      book={scan.book}
      coverWidth={coverWidths.thumbnail}
      onPress={handlePress}
      trailing={
        status === 'inLibrary' ? (
          <Badge label="Already added" tone="neutral" />
        ) : (
          <Icon icon={CircleCheck} color="successText" />
        )
      }
    />
  );
});
