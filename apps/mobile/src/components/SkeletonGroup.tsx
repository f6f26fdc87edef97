import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SkeletonGroup({ style, children }: SkeletonGroupProps) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}
