import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { spacing } from '@/theme/metrics';

export function ChatSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width={220} height={62} radius={20} />
      <Skeleton width={160} height={40} radius={20} style={styles.ownBubble} />
      <Skeleton width={190} height={40} radius={20} />
      <Skeleton width={230} height={62} radius={20} style={styles.ownBubble} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.gutter },
  ownBubble: { alignSelf: 'flex-end' },
});
