import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '@/components/ListSkeleton';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { radii, spacing } from '@/theme/metrics';

import { PRESENCE_CARD_SIZE } from './PresenceCard';
import { THREAD_COVER_WIDTH } from './ThreadHeader';

export function ThreadSkeleton() {
  return (
    <>
      <SkeletonGroup style={styles.header}>
        <View style={styles.book}>
          <Skeleton
            width={THREAD_COVER_WIDTH}
            height={THREAD_COVER_WIDTH * 1.5}
            radius={radii.sm}
          />
          <View style={styles.details}>
            <Skeleton width="80%" height={24} />
            <Skeleton width="50%" height={16} />
            <Skeleton width={140} height={36} radius={radii.pill} />
          </View>
        </View>
        <Skeleton width="55%" height={12} />
        <Skeleton height={PRESENCE_CARD_SIZE.height} radius={radii.lg} />
      </SkeletonGroup>
      <ListSkeleton leading="avatar" rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gutter, paddingBottom: spacing.md },
  book: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: { flex: 1, gap: spacing.md },
});
