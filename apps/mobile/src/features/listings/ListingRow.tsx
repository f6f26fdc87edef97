import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Listing } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { BookRow } from '@/features/books/BookRow';
import { CONDITION_LABELS } from '@/features/books/labels';
import { formatProximity, formatRating } from '@/features/users/formatting';
import { getFirstName, joinDetails } from '@/lib/text';
import { coverWidths, spacing } from '@/theme/metrics';

interface ListingRowProps {
  listing: Listing;
  /** Whether the viewer wants this book. */
  isWanted?: boolean;
  /** Runs before Listing Detail opens. */
  onOpen?: () => void;
}

export const ListingRow = memo(function ListingRow({ listing, isWanted, onOpen }: ListingRowProps) {
  const navigation = useNavigation();
  const { book, owner, condition } = listing;
  const isRated = owner.rating_avg !== null;

  const openListing = () => {
    onOpen?.();
    navigation.navigate('ListingDetail', { itemId: listing.id });
  };

  return (
    <BookRow
      book={book}
      coverWidth={coverWidths.result}
      onPress={openListing}
      annotation={
        <Text variant="mono" numberOfLines={1} style={styles.proximity}>
          {formatProximity(owner)}
        </Text>
      }
    >
      <View style={styles.details}>
        {isWanted && <Badge label="You want it" tone="accent" />}
        {condition && <Badge label={CONDITION_LABELS[condition]} />}
        {listing.mode === 'give' && <Badge label="Gift" tone="success" />}
        <View style={styles.owner}>
          {isRated && <Icon icon={Star} size={13} color="gold" isFilled />}
          <Text variant="caption" numberOfLines={1} style={styles.ownerName}>
            {joinDetails([getFirstName(owner.display_name), isRated && formatRating(owner)])}
          </Text>
        </View>
      </View>
    </BookRow>
  );
});

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
  owner: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  ownerName: { flexShrink: 1 },
  proximity: { maxWidth: '50%' },
});
