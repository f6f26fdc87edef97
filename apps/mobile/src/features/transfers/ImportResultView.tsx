import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { ImportResult } from '@/api/generated';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Text } from '@/components/Text';
import { KIND_OPTIONS } from '@/features/books/labels';
import { formatCount, formatNumber, joinDetails } from '@/lib/text';
import { spacing } from '@/theme/metrics';

import { ROW_ERROR_TEXTS } from './importText';

interface ImportResultViewProps {
  result: ImportResult;
  rowCount: number;
  onClose: () => void;
}

export function ImportResultView({ result, rowCount, onClose }: ImportResultViewProps) {
  const navigation = useNavigation();
  const additions = KIND_OPTIONS.map(({ value, label }) => ({
    kind: value,
    title: `Added to ${label}`,
    count: result.added_counts[value],
  }));
  const addedCount = additions.reduce((sum, { count }) => sum + count, 0);
  const outcomes = [
    ...additions,
    { title: 'Already in your library', count: result.duplicate_count },
    { title: 'On shelves you left out', count: result.skipped_count },
    { title: "Couldn't be imported", count: result.failed_count },
  ].filter(({ count }) => count > 0);
  const unlistedCount = result.failed_count - result.failures.length;

  function openLibrary() {
    const params = { kind: additions.find(({ count }) => count > 0)?.kind };
    navigation.navigate('Tabs', { screen: 'Library', params }, { pop: true });
  }

  return (
    <ScreenLayout
      variant="pushed"
      title="Import"
      onBack={onClose}
      isScrollable
      footer={<Button label="Open my library" onPress={openLibrary} />}
    >
      <View style={styles.summary}>
        <Text variant="label" color="successText">
          Import finished
        </Text>
        <Text variant="title" align="center" aria-live="polite">
          {addedCount > 0 ? `${formatCount(addedCount, 'book')} added` : 'Nothing new to add'}
        </Text>
        {addedCount > 0 && (
          <Text color="textSecondary" align="center">
            They count for matches right away. Covers and genres arrive a little later.
          </Text>
        )}
      </View>
      <ListGroup title={`${formatCount(rowCount, 'row')} in your file`}>
        {outcomes.map(({ title, count }) => (
          <ListRow key={title} title={title} value={formatNumber(count)} />
        ))}
      </ListGroup>
      {result.failures.length > 0 && (
        <ListGroup
          title="Rows to check"
          footnote={joinDetails([
            unlistedCount > 0 ? `And ${formatNumber(unlistedCount)} more` : null,
            'Correct the file and import it again. Only the missing books are added.',
          ])}
        >
          {result.failures.map(({ row_number, text, error }) => (
            <ListRow
              key={row_number}
              title={joinDetails([`Row ${row_number}`, text])}
              subtitle={ROW_ERROR_TEXTS[error]}
            />
          ))}
        </ListGroup>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
});
