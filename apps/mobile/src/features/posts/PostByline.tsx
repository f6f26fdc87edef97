import { StyleSheet, View } from 'react-native';

import type { UserIdentity } from '@/api/generated';
import { Text } from '@/components/Text';
import { formatElapsedTime } from '@/lib/dates';
import { spacing } from '@/theme/metrics';

interface PostBylineProps {
  author: UserIdentity;
  createdAt: string;
}

export function PostByline({ author, createdAt }: PostBylineProps) {
  return (
    <View style={styles.byline}>
      <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
        {author.display_name}
      </Text>
      <Text variant="mono">{formatElapsedTime(createdAt)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
