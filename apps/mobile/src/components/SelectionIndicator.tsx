import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations } from '@/theme/metrics';

interface SelectionIndicatorProps {
  isSelected: boolean;
  style: StyleProp<ViewStyle>;
}

/** The fill behind a selected tab or segment. */
export function SelectionIndicator({ isSelected, style }: SelectionIndicatorProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, { duration: durations.fast }),
    transform: [{ scale: withTiming(isSelected ? 1 : 0.86, { duration: durations.normal }) }],
  }));

  return <Animated.View style={[StyleSheet.absoluteFill, style, animatedStyle]} />;
}
