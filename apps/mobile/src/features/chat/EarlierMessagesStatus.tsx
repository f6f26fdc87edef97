import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { MIN_TARGET_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

interface EarlierMessagesStatusProps {
  isLoading: boolean;
  onLoad: () => void;
}

export function EarlierMessagesStatus({ isLoading, onLoad }: EarlierMessagesStatusProps) {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      {isLoading ? (
        <ActivityIndicator aria-label="Loading earlier messages" color={colors.textSecondary} />
      ) : (
        <Button label="Load earlier messages" variant="ghost" size="small" onPress={onLoad} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
