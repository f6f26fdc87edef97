import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Thread } from '@/api/generated';
import { QueryStateView } from '@/components/QueryStateView';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { Text } from '@/components/Text';
import { useCompactWindow } from '@/components/useCompactWindow';
import { formatNumber, joinDetails } from '@/lib/text';
import { radii, spacing } from '@/theme/metrics';

import { PRESENCE_CARD_SIZE, PresenceCard } from './PresenceCard';
import { PresenceSheet } from './PresenceSheet';
import { type LivePresences, useLivePresences } from './useLivePresences';

const MAX_CARD_COUNT = 10;
const VISIBLE_CARD_COUNT = 3;

function formatLiveCount({ query, presences }: LivePresences): string | null {
  const liveCount = presences.filter(({ isLive }) => isLive).length;
  const isLowerBound = liveCount === presences.length && query.hasNextPage;
  return liveCount > 0 ? `${liveCount}${isLowerBound ? '+' : ''} live` : null;
}

export function PresenceSection({ thread }: { thread: Thread }) {
  const livePresences = useLivePresences(thread.book.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isNarrow } = useCompactWindow();
  const readingCount = thread.reading_count;

  if (readingCount === 0) {
    return (
      <View style={styles.section}>
        <SectionHeader title="Reading near you" />
        <Text variant="caption">Nobody else near you is reading this right now.</Text>
      </View>
    );
  }

  const seeAllAction = { label: 'See all', onPress: () => setIsSheetOpen(true) };
  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: Math.min(readingCount, VISIBLE_CARD_COUNT) }, (_, index) => (
        <Skeleton key={index} {...PRESENCE_CARD_SIZE} radius={radii.lg} />
      ))}
    </SkeletonGroup>
  );

  return (
    <View style={styles.section}>
      <SectionHeader
        title={joinDetails([
          `${formatNumber(readingCount)} ${isNarrow ? 'reading' : 'reading near you'}`,
          formatLiveCount(livePresences),
        ])}
        action={readingCount > VISIBLE_CARD_COUNT ? seeAllAction : undefined}
      />
      <QueryStateView query={livePresences.query} loadingView={skeleton}>
        {() => (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.rail}
            contentContainerStyle={styles.railContent}
          >
            {livePresences.presences.slice(0, MAX_CARD_COUNT).map((presence) => (
              <PresenceCard key={presence.id} presence={presence} />
            ))}
          </ScrollView>
        )}
      </QueryStateView>
      <PresenceSheet
        {...livePresences}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  skeleton: { flexDirection: 'row', gap: spacing.sm, overflow: 'hidden' },
  rail: { marginHorizontal: -spacing.gutter },
  railContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
