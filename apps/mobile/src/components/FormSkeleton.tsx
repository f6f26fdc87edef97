import { StyleSheet } from 'react-native';

import { FIELD_HEIGHT, radii, spacing } from '@/theme/metrics';

import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

export function FormSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={220} radius={radii.card} />
      <Skeleton height={FIELD_HEIGHT} radius={radii.field} />
      <Skeleton height={FIELD_HEIGHT} radius={radii.field} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
