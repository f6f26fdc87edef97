import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { radii, spacing } from '@/theme/metrics';

import { useMutualCoverWidth } from './useMutualCoverWidth';

export function MatchCardSkeleton() {
  const coverWidth = useMutualCoverWidth();

  return (
    <Card>
      <SkeletonGroup style={styles.content}>
        <View style={styles.header}>
          <Skeleton width={40} height={40} radius={radii.pill} />
          <Skeleton width={160} height={16} />
        </View>
        <View style={styles.covers}>
          <Skeleton width={coverWidth} height={coverWidth * 1.5} radius={radii.sm} />
          <Skeleton width={coverWidth} height={coverWidth * 1.5} radius={radii.sm} />
        </View>
        <Skeleton height={48} radius={radii.field} />
      </SkeletonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 38 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  covers: { flexDirection: 'row', justifyContent: 'space-around' },
});
