import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';

import { MatchCover } from './MatchCover';
import type { MatchSide } from './matchSides';
import { MoreBooksLink } from './MoreBooksLink';
import { useForeignLanguageName } from './useForeignLanguageName';

export function MutualMatchBook({ side, coverWidth }: { side: MatchSide; coverWidth: number }) {
  const { label, item } = side;
  const languageName = useForeignLanguageName(item.book);

  return (
    <View style={styles.column}>
      <Text variant="label">{label}</Text>
      <MatchCover item={item} width={coverWidth} />
      <View style={styles.caption}>
        <Text variant="control" align="center" numberOfLines={2}>
          {item.book.title}
        </Text>
        {languageName && <Text variant="caption">In {languageName}</Text>}
        <MoreBooksLink side={side} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  caption: { alignSelf: 'stretch', alignItems: 'center', gap: 2 },
});
