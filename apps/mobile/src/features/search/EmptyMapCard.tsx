import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';

import type { SearchViewProps } from './searchFilters';
import { useEmptyResults } from './useEmptyResults';

export function EmptyMapCard(props: SearchViewProps) {
  const { title, actions } = useEmptyResults(props);

  return (
    <Card style={styles.card}>
      <Text variant="subheading">{title}</Text>
      <ChipRow>
        {actions.map((action) => (
          <Chip key={action.label} {...action} />
        ))}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
