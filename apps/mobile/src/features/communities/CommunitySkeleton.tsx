import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { radii, spacing } from '@/theme/metrics';

export function CommunitySkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="40%" height={12} />
      <Skeleton width="75%" height={32} />
      <Skeleton width="60%" height={14} />
      <Skeleton height={40} radius={radii.md} />
      <Skeleton height={44} radius={radii.md} />
      <Skeleton height={170} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
