import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { PendingLabel } from '@/components/PendingLabel';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { CONDITION_LABELS, STATUS_LABELS } from '@/features/books/labels';
import { spacing } from '@/theme/metrics';

import { isBeingDeleted, isPending, type LocalItem } from '../localItems';
import { useUploadProgress } from '../uploadProgress';

export function ItemBadges({ item }: { item: LocalItem }) {
  const uploadProgress = useUploadProgress(item.photos);
  const hasBadges = item.kind === 'offered' || isPending(item);
  const hasStatus = item.kind === 'offered' && (item.status === 'reserved' || !item.unsentEntries);

  return (
    <>
      {item.note !== '' && item.kind !== 'offered' && (
        <Text variant="caption" numberOfLines={1}>{`“${item.note}”`}</Text>
      )}
      {hasBadges && (
        <View style={styles.badges}>
          {item.condition && <Badge label={CONDITION_LABELS[item.condition]} />}
          {hasStatus && (
            <Badge
              label={STATUS_LABELS[item.status]}
              tone={item.status === 'reserved' ? 'warning' : 'neutral'}
            />
          )}
          {item.mode === 'give' && <Badge label="Gift" tone="success" />}
          {isBeingDeleted(item) && <Badge label="Deleting" tone="danger" />}
          {isPending(item) && <PendingLabel />}
        </View>
      )}
      {uploadProgress !== null && <ProgressBar label="Uploading photo" progress={uploadProgress} />}
    </>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
});
