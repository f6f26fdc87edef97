import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Import from 'lucide-react-native/icons/import';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CoverFan } from '@/components/CoverFan';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useLibraryItems } from '@/features/library/useLibrary';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme/metrics';

export function EmptyMatches() {
  const navigation = useNavigation();
  const itemCount =
    useLibraryItems('offered').items.length + useLibraryItems('wanted').items.length;
  const addedBooks = itemCount === 1 ? 'book' : formatCount(itemCount, 'book');

  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <CoverFan />
        <Text variant="heading" align="center" style={styles.title}>
          Add books you offer or want to see matches
        </Text>
        <Text variant="caption" align="center">
          {itemCount > 0 && `No match yet for the ${addedBooks} you added. `}
          The more you add, the sooner one turns up.
        </Text>
        <Button
          label="Scan your shelf"
          icon={ScanBarcode}
          size="medium"
          onPress={() => navigation.navigate('Scanner', { purpose: 'add', mode: 'batch' })}
          style={styles.button}
        />
      </Card>
      <ListGroup>
        <ListRow
          icon={BookmarkPlus}
          title="Add a book you want"
          onPress={() => navigation.navigate('AddBook', { kind: 'wanted' })}
        />
        <ListRow
          icon={Import}
          title="Import from Goodreads"
          onPress={() => navigation.navigate('ImportExport')}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  card: { alignItems: 'center', gap: spacing.md, padding: spacing.gutter },
  title: { fontSize: 22 },
  button: { alignSelf: 'stretch' },
});
