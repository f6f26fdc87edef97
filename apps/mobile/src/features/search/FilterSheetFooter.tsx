import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { spacing } from '@/theme/metrics';

interface FilterSheetFooterProps {
  canReset: boolean;
  onReset: () => void;
  onDone: () => void;
}

export function FilterSheetFooter({ canReset, onReset, onDone }: FilterSheetFooterProps) {
  return (
    <View style={styles.row}>
      <Button
        label="Reset"
        variant="secondary"
        isDisabled={!canReset}
        onPress={onReset}
        style={styles.resetButton}
      />
      <Button label="Show books" onPress={onDone} style={styles.doneButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  resetButton: { flex: 1 },
  doneButton: { flex: 2 },
});
