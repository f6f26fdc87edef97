import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { ItemSummary, UserSummary } from '@/api/generated';
import { CoverCarousel } from '@/components/CoverCarousel';
import { SectionHeader } from '@/components/SectionHeader';
import { getCoverSource } from '@/features/books/bookText';
import { getFirstName } from '@/lib/text';
import { spacing } from '@/theme/metrics';

interface OtherOffersRailProps {
  owner: UserSummary;
  offers: ItemSummary[];
}

export function OtherOffersRail({ owner, offers }: OtherOffersRailProps) {
  const navigation = useNavigation();
  if (offers.length === 0) {
    return null;
  }

  const items = offers.map(({ id, book }) => ({
    key: id,
    label: book.title,
    cover: getCoverSource(book),
    // `navigate` would replace this screen's listing, and Back would then skip it.
    onPress: () => navigation.dispatch(StackActions.push('ListingDetail', { itemId: id })),
  }));
  const openProfile = () => navigation.navigate('UserProfile', { userId: owner.id });

  return (
    <View style={styles.section}>
      <SectionHeader
        title={`More from ${getFirstName(owner.display_name)}`}
        action={{ label: 'See all', onPress: openProfile }}
      />
      <CoverCarousel items={items} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
});
