import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Exchange } from '@/api/generated';
import { useCurrentUserId } from '@/auth/sessionStore';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BookCover } from '@/features/books/BookCover';
import { spacing } from '@/theme/metrics';

import { ExchangeArrows } from './ExchangeArrows';
import { type ExchangeItem, isExchangeOpen, listExchangeItems } from './exchangeRules';

const COVER_WIDTH = 84;

interface ExchangeBooksProps {
  exchange: Exchange;
  onNavigate?: () => void;
}

export function ExchangeBooks({ exchange, onNavigate }: ExchangeBooksProps) {
  const navigation = useNavigation();
  const [firstItem, secondItem] = listExchangeItems(exchange, useCurrentUserId());

  function renderItem({ id: itemId, book, isIncoming }: ExchangeItem) {
    const content = (
      <>
        <Text variant="label">{isIncoming ? 'You get' : 'You give'}</Text>
        <BookCover book={book} width={COVER_WIDTH} />
        <Text variant="rowTitle" align="center" numberOfLines={2} style={styles.title}>
          {book.title}
        </Text>
      </>
    );
    if (itemId === null || !isExchangeOpen(exchange)) {
      return <View style={styles.item}>{content}</View>;
    }
    const openListing = () => {
      onNavigate?.();
      navigation.navigate('ListingDetail', { itemId });
    };
    return (
      <Touchable onPress={openListing} style={styles.item}>
        {content}
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {renderItem(firstItem)}
      {secondItem && (
        <>
          <ExchangeArrows coverWidth={COVER_WIDTH} />
          {renderItem(secondItem)}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  item: { flex: 1, alignItems: 'center', gap: spacing.sm },
  title: { alignSelf: 'stretch', fontSize: 14 },
});
