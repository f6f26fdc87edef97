import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface VerticalFadeProps {
  color: string;
  topOpacity: number;
  bottomOpacity: number;
  /** Sets the height and the edge that the fade is attached to. */
  style: StyleProp<ViewStyle>;
}

export function VerticalFade({ color, topOpacity, bottomOpacity, style }: VerticalFadeProps) {
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.fade, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={color} stopOpacity={topOpacity} />
            <Stop offset={1} stopColor={color} stopOpacity={bottomOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
