import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height, radius = 6, style }: SkeletonProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.raised }, style]}
    />
  );
}
