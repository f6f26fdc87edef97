import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { useCompactWindow } from '@/components/useCompactWindow';
import { formatAuthors } from '@/features/books/bookText';
import { CONDITION_LABELS } from '@/features/books/labels';
import { coverWidths, spacing } from '@/theme/metrics';

import { MatchCover } from './MatchCover';
import type { MatchSide } from './matchSides';
import { MoreBooksLink } from './MoreBooksLink';
import { useForeignLanguageName } from './useForeignLanguageName';

const COVER_WIDTH = 116;

export function OneWayMatchBook({ side }: { side: MatchSide }) {
  const { label, item } = side;
  const { isNarrow } = useCompactWindow();
  const languageName = useForeignLanguageName(item.book);

  return (
    <View style={styles.row}>
      <MatchCover item={item} width={isNarrow ? coverWidths.rail : COVER_WIDTH} />
      <View style={styles.details}>
        <Text variant="label">{label}</Text>
        <Text variant="subheading" numberOfLines={3}>
          {item.book.title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {formatAuthors(item.book)}
        </Text>
        {languageName && <Text variant="caption">In {languageName}</Text>}
        {item.condition && <Badge label={CONDITION_LABELS[item.condition]} />}
        <MoreBooksLink side={side} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
