import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { radii, spacing } from '@/theme/metrics';

export function NotificationSettingsSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width="32%" height={12} />
      <Skeleton height={245} radius={radii.lg} />
      <Skeleton width="60%" height={12} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: 14, paddingTop: spacing.sm },
});
