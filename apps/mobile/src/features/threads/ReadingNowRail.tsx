import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useReadingNow } from '@/api/hooks/threads';
import { CoverCarousel } from '@/components/CoverCarousel';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { getCoverSource } from '@/features/books/bookText';
import { coverWidths, radii, spacing } from '@/theme/metrics';

import { ReadingCount } from './ReadingCount';

const TITLE = 'Reading now near you';
const MAX_COVER_COUNT = 10;
const SKELETON_KEYS = [0, 1, 2, 3];

/** Renders nothing when nobody nearby is reading. */
export function ReadingNowRail() {
  const navigation = useNavigation();
  const { data, isLoading } = useReadingNow();
  const threads = data?.pages[0]?.results.slice(0, MAX_COVER_COUNT) ?? [];

  if (isLoading) {
    return (
      <View style={styles.section}>
        <SectionHeader title={TITLE} />
        <SkeletonGroup style={styles.skeleton}>
          {SKELETON_KEYS.map((key) => (
            <Skeleton
              key={key}
              width={coverWidths.rail}
              height={coverWidths.rail * 1.5}
              radius={radii.sm}
            />
          ))}
        </SkeletonGroup>
      </View>
    );
  }
  if (threads.length === 0) {
    return null;
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={TITLE}
        action={{ label: 'See all', onPress: () => navigation.navigate('ReadingNow') }}
      />
      <CoverCarousel
        items={threads.map(({ book, reading_count: readingCount }) => ({
          key: book.work_id,
          label: `${book.title}, ${readingCount} reading`,
          cover: getCoverSource(book),
          caption: <ReadingCount count={readingCount} />,
          onPress: () => navigation.navigate('BookThread', { bookId: book.id }),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
  skeleton: {
    flexDirection: 'row',
    gap: spacing.md,
    overflow: 'hidden',
    marginRight: -spacing.gutter,
    // The height of the captions.
    paddingBottom: spacing.xl,
  },
});
