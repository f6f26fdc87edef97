import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { GRID_COVER_COLUMNS } from '@/components/sampleCovers';
import { VerticalFade } from '@/components/VerticalFade';
import { useTheme } from '@/theme/ThemeProvider';

import { DriftingCoverColumn, GRID_GAP } from './DriftingCoverColumn';

/** Fills the space above the Welcome screen's text, and fades into the page at both ends. */
export function CoverGrid() {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.grid}>
        {GRID_COVER_COLUMNS.map((covers, index) => (
          <DriftingCoverColumn
            key={index}
            covers={covers}
            direction={index % 2 === 0 ? 1 : -1}
            isMoving={isFocused && !isMotionReduced}
          />
        ))}
      </View>
      <VerticalFade
        color={colors.page}
        topOpacity={0.75}
        bottomOpacity={0}
        style={styles.topFade}
      />
      <VerticalFade
        color={colors.page}
        topOpacity={0}
        bottomOpacity={1}
        style={styles.bottomFade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 130,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  grid: {
    position: 'absolute',
    flexDirection: 'row',
    gap: GRID_GAP,
    transform: [{ rotate: '-14deg' }],
  },
  topFade: { top: 0, height: 110 },
  bottomFade: { bottom: -1, height: '46%' },
});
