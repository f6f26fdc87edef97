import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';

import type { LibraryItemCondition } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { BookRow } from '@/features/books/BookRow';
import { CONDITION_LABELS } from '@/features/books/labels';
import { coverWidths } from '@/theme/metrics';

import type { Scan } from './scanBatchStore';
import type { ScanStatus } from './scanStatus';
import { UnidentifiedScanRow } from './UnidentifiedScanRow';

interface ScanRowProps {
  scan: Scan;
  status: ScanStatus;
  conditionOverride?: LibraryItemCondition;
  onPress: (isbn: string) => void;
}

export const ScanRow = memo(function ScanRow({
  scan,
  status,
  conditionOverride,
  onPress,
}: ScanRowProps) {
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
          <Badge label="Already added" />
        ) : (
          <>
            {conditionOverride && <Badge label={CONDITION_LABELS[conditionOverride]} />}
            <Icon icon={CircleCheck} color="successText" />
          </>
        )
      }
    />
  );
});
