import { StyleSheet, View } from 'react-native';

import type { ItemSummary, UserSummary } from '@/api/generated';
import { Text } from '@/components/Text';
import { useCompactWindow } from '@/components/useCompactWindow';
import { spacing } from '@/theme/metrics';

import { MatchCover } from './MatchCover';
import { MoreBooksLink } from './MoreBooksLink';
import { useForeignLanguageName } from './useForeignLanguageName';

const COVER_WIDTH = 100;
const COMPACT_COVER_WIDTH = 84;

interface MutualMatchBookProps {
  label: string;
  item: ItemSummary;
  bookCount: number;
  user: UserSummary;
}

export function MutualMatchBook({ label, item, bookCount, user }: MutualMatchBookProps) {
  const { isNarrow } = useCompactWindow();
  const languageName = useForeignLanguageName(item.book);

  return (
    <View style={styles.column}>
      <Text variant="label">{label}</Text>
      <MatchCover item={item} width={isNarrow ? COMPACT_COVER_WIDTH : COVER_WIDTH} />
      <View style={styles.caption}>
        <Text variant="control" align="center" numberOfLines={2}>
          {item.book.title}
        </Text>
        {languageName && <Text variant="caption">In {languageName}</Text>}
        <MoreBooksLink user={user} bookCount={bookCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  caption: { alignSelf: 'stretch', alignItems: 'center', gap: 2 },
});
