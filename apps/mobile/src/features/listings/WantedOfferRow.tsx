import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { ItemSummary, Listing } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BookCover } from '@/features/books/BookCover';
import { getFirstName } from '@/lib/text';
import { coverWidths, spacing } from '@/theme/metrics';

import { buildChatParams } from './buildChatParams';

interface WantedOfferRowProps {
  listing: Listing;
  /** An item of the viewer that the listing's owner wants. */
  offer: ItemSummary;
  isMutual: boolean;
}

export function WantedOfferRow({ listing, offer, isMutual }: WantedOfferRowProps) {
  const navigation = useNavigation();

  return (
    <Touchable
      accessibilityHint="Opens a chat with this swap proposed"
      onPress={() => navigation.navigate('Chat', buildChatParams(listing, offer))}
      style={styles.row}
    >
      <BookCover book={offer.book} width={coverWidths.thumbnail} />
      <Text numberOfLines={3} style={styles.text}>
        {getFirstName(listing.owner.display_name)} wants your{' '}
        <Text variant="rowTitle" style={styles.title}>
          {offer.book.title}
        </Text>
      </Text>
      {isMutual && <Badge label="Mutual" tone="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, fontSize: 14, lineHeight: 20 },
  title: { fontSize: 14 },
});
