import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { MatchPage } from '@/api/generated';
import { SectionHeader } from '@/components/SectionHeader';
import { MatchCard } from '@/features/matches/MatchCard';
import { formatNumber } from '@/lib/text';
import { durations, spacing } from '@/theme/metrics';

const CARD_GAP = 10;
const MAX_CARD_WIDTH = 400;
// Leaves the edge of the next card in view, which shows that the row scrolls.
const NEXT_CARD_INSET = 12;

export function MatchRail({ page }: { page: MatchPage }) {
  const navigation = useNavigation();
  const contentWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const inset = page.results.length > 1 ? NEXT_CARD_INSET : 0;
  const cardWidth = Math.min(contentWidth - inset, MAX_CARD_WIDTH);

  return (
    <View style={styles.section}>
      <SectionHeader
        title={`Your matches · ${formatNumber(page.total_count)}`}
        action={{ label: 'See all', onPress: () => navigation.navigate('Matches') }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + CARD_GAP}
        decelerationRate="fast"
        style={styles.rail}
        contentContainerStyle={styles.railContent}
      >
        {page.results.map((match) => (
          <Animated.View
            key={match.user.id}
            entering={FadeIn.duration(durations.normal)}
            style={{ width: cardWidth }}
          >
            <MatchCard match={match} />
          </Animated.View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  rail: { marginHorizontal: -spacing.gutter },
  railContent: { gap: CARD_GAP, paddingHorizontal: spacing.gutter },
});
