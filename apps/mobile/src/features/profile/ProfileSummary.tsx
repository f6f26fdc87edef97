import { StyleSheet, View } from 'react-native';

import type { Me } from '@/api/generated';
import { StatTile } from '@/components/StatTile';
import { Text } from '@/components/Text';
import { getLanguageName } from '@/features/books/languages';
import { useLibraryItems } from '@/features/library/useLibrary';
import { formatRating } from '@/features/users/formatting';
import { UserAvatar } from '@/features/users/UserAvatar';
import { formatList, formatNumber } from '@/lib/text';
import { spacing } from '@/theme/metrics';

export function ProfileSummary({ me }: { me: Me }) {
  const { items: offeredItems, query } = useLibraryItems('offered');

  return (
    <>
      <View style={styles.identity}>
        <UserAvatar user={me} size={72} isPressable={false} />
        <View style={styles.names}>
          <Text variant="heading">{me.display_name}</Text>
          <Text variant="caption">{`Reads in ${formatList(me.languages.map(getLanguageName))}`}</Text>
        </View>
      </View>
      <View style={styles.stats}>
        <StatTile value={formatRating(me)} label="Rating" />
        <StatTile value={formatNumber(me.exchanges_done)} label="Swaps" />
        <StatTile value={query.data ? formatNumber(offeredItems.length) : '–'} label="Offered" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  names: { flex: 1, gap: spacing.xs },
  stats: { flexDirection: 'row', gap: spacing.sm },
});
