import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { useCompactWindow } from '@/components/useCompactWindow';
import { coverWidths, radii, spacing } from '@/theme/metrics';

export function ListingSkeleton() {
  const coverWidth = useCompactWindow().isNarrow ? coverWidths.rail : coverWidths.header;

  return (
    <SkeletonGroup style={styles.page}>
      <View style={styles.header}>
        <Skeleton width={coverWidth} height={coverWidth * 1.5} radius={radii.sm} />
        <View style={styles.details}>
          <Skeleton width="60%" height={12} />
          <Skeleton height={24} />
          <Skeleton width="70%" height={16} />
          <Skeleton width="50%" height={20} />
        </View>
      </View>
      <Skeleton height={74} radius={radii.card} />
      <Skeleton height={56} radius={radii.lg} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  details: { flex: 1, gap: 10 },
});
