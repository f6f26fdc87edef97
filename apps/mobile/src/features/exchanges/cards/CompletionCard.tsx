import { StyleSheet, View } from 'react-native';

import type { Exchange } from '@/api/generated';
import { useCurrentUserId } from '@/auth/sessionStore';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { BookCover } from '@/features/books/BookCover';
import { coverWidths, spacing } from '@/theme/metrics';

import { ExchangeButtons } from '../ExchangeButtons';
import { listExchangeItems } from '../exchangeRules';
import { getExchangeNoun } from '../exchangeText';
import { StartReadingButton } from './StartReadingButton';

export function CompletionCard({ exchange }: { exchange: Exchange }) {
  const [{ book, isIncoming }] = listExchangeItems(exchange, useCurrentUserId());

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <BookCover book={book} width={coverWidths.row} />
        <View style={styles.text}>
          <Text variant="label" color="successText">
            {getExchangeNoun(exchange)} completed
          </Text>
          <Text variant="subheading" numberOfLines={3}>
            {isIncoming ? `${book.title} is yours` : `${book.title} has a new reader`}
          </Text>
        </View>
      </View>
      {isIncoming && <StartReadingButton book={book} />}
      <ExchangeButtons exchange={exchange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: spacing.xs },
});
