import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '@/theme/createStyles';
import { durations, radii } from '@/theme/metrics';

import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface SwitchRowProps extends Pick<ListRowContentProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ value, onChange, ...contentProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRowContent
        {...contentProps}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
