import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { Text } from './Text';

export function Logo({ size = 40 }: { size?: number }) {
  const { colors } = useTheme();

  return (
    <View accessible role="img" aria-label="Shelfhop" style={styles.row}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={13} fill={colors.accent} />
        <G fill={colors.onAccent}>
          <Rect x={10} y={18} width={6} height={17} rx={1.5} />
          <Rect x={18} y={21} width={6} height={14} rx={1.5} />
          <Rect x={29} y={9} width={6.5} height={18} rx={1.5} transform="rotate(20 32 18)" />
          <Rect x={8} y={37} width={32} height={2.5} rx={1.25} />
        </G>
      </Svg>
      <Text variant="heading" role="none">
        Shelfhop
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
