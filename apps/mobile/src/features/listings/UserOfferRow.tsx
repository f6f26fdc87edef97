import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemSummary } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { BookRow } from '@/features/books/BookRow';
import { CONDITION_LABELS, STATUS_LABELS } from '@/features/books/labels';
import { spacing } from '@/theme/metrics';

interface UserOfferRowProps {
  item: ItemSummary;
  /** Whether the viewer wants this book. */
  isWanted: boolean;
}

export const UserOfferRow = memo(function UserOfferRow({ item, isWanted }: UserOfferRowProps) {
  const navigation = useNavigation();
  const openListing = () =>
    navigation.dispatch(StackActions.push('ListingDetail', { itemId: item.id }));

  return (
    <BookRow book={item.book} onPress={openListing}>
      <View style={styles.badges}>
        {isWanted && <Badge label="You want it" tone="accent" />}
        {item.condition && <Badge label={CONDITION_LABELS[item.condition]} />}
        {item.mode === 'give' && <Badge label="Gift" tone="success" />}
        {item.status === 'reserved' && <Badge label={STATUS_LABELS.reserved} tone="warning" />}
      </View>
    </BookRow>
  );
});

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});
