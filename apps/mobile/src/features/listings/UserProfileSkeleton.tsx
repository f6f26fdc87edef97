import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { radii, spacing } from '@/theme/metrics';

export function UserProfileSkeleton() {
  return (
    <SkeletonGroup style={styles.page}>
      <View style={styles.identity}>
        <Skeleton width={72} height={72} radius={radii.pill} />
        <View style={styles.identityText}>
          <Skeleton width="60%" height={24} />
          <Skeleton width="85%" height={14} />
        </View>
      </View>
      <Skeleton height={76} radius={radii.lg} />
      <Skeleton height={44} radius={radii.md} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  identityText: { flex: 1, gap: spacing.sm },
});
