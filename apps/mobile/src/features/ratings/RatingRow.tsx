import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rating } from '@/api/generated';
import { Stars } from '@/components/Stars';
import { Text } from '@/components/Text';
import { UserAvatar } from '@/features/users/UserAvatar';
import { formatListTimestamp } from '@/lib/dates';
import { spacing } from '@/theme/metrics';

export const RatingRow = memo(function RatingRow({ rating }: { rating: Rating }) {
  return (
    <View style={styles.row}>
      <UserAvatar user={rating.rater} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {rating.rater.display_name}
          </Text>
          <Text variant="mono">{formatListTimestamp(rating.created_at)}</Text>
        </View>
        <Stars value={rating.stars} />
        {rating.comment ? <Text>{rating.comment}</Text> : null}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: 14 },
  content: { flex: 1, gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
