import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Cover, type CoverSource } from '@/components/Cover';

export const GRID_GAP = 14;

const COVER_WIDTH = 110;
const DRIFT_DISTANCE = 70;
const DRIFT_DURATION_MS = 14_000;

interface DriftingCoverColumnProps {
  covers: readonly CoverSource[];
  direction: 1 | -1;
  isMoving: boolean;
}

export function DriftingCoverColumn({ covers, direction, isMoving }: DriftingCoverColumnProps) {
  const phase = useSharedValue(0);
  const driftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: direction * DRIFT_DISTANCE * Math.sin(phase.get()) }],
  }));

  useEffect(() => {
    if (!isMoving) {
      return undefined;
    }
    const timing = { duration: 2 * DRIFT_DURATION_MS, easing: Easing.linear };
    phase.set(withRepeat(withTiming(phase.get() + 2 * Math.PI, timing), -1));
    return () => cancelAnimation(phase);
  }, [isMoving, phase]);

  return (
    <Animated.View style={[styles.column, driftStyle]}>
      {covers.map((cover) => (
        <Cover key={cover.seed} {...cover} width={COVER_WIDTH} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { gap: GRID_GAP },
});
