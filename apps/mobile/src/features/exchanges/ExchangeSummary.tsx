import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import type { Book } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { BookCover } from '@/features/books/BookCover';
import { spacing } from '@/theme/metrics';

interface ExchangeSummaryProps {
  items: readonly { book: Book }[];
  title: string;
  caption?: string;
}

export function ExchangeSummary({ items, title, caption }: ExchangeSummaryProps) {
  return (
    <View style={styles.row}>
      {items.map(({ book }, index) => (
        <BookCover key={index} book={book} width={24} />
      ))}
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      <Icon icon={ChevronRight} size={16} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1, marginLeft: spacing.xs },
  title: { fontSize: 14 },
});
