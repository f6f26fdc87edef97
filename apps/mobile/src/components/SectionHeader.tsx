import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.row}>
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <View style={styles.action}>
          <TextLink {...action} accessibilityLabel={`${action.label}: ${title}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  // The link's touch target overflows the row, so headers with and without one are equally tall.
  action: { marginVertical: -spacing.md },
});
