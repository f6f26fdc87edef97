import { StyleSheet, View } from 'react-native';

import { CoverFan } from '@/components/CoverFan';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme/metrics';

const MIN_VISIBLE_PROGRESS = 0.04;

export function ImportProgress({ rowCount, progress }: { rowCount: number; progress: number }) {
  return (
    <View style={styles.content}>
      <View style={styles.illustration}>
        <CoverFan />
      </View>
      <Text variant="heading" align="center" aria-live="polite">
        Importing {formatCount(rowCount, 'book')}
      </Text>
      <ProgressBar label="Import progress" progress={Math.max(progress, MIN_VISIBLE_PROGRESS)} />
      <Text color="textSecondary" align="center">
        The import goes on if you leave this screen.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xxl * 2, paddingHorizontal: spacing.md },
  illustration: { alignItems: 'center' },
});
