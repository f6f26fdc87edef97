import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { formatCount } from '@/lib/text';
import { durations } from '@/theme/metrics';

import { Icon } from './Icon';
import { STAR_VALUES } from './Stars';
import { Touchable } from './Touchable';

interface StarInputProps {
  value: number | null;
  onChange: (value: number) => void;
}

export function StarInput({ value, onChange }: StarInputProps) {
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.row}>
      {STAR_VALUES.map((starValue) => (
        <Touchable
          key={starValue}
          role="radio"
          aria-label={formatCount(starValue, 'star')}
          aria-checked={starValue === value}
          onPress={() => onChange(starValue)}
          style={styles.target}
        >
          <AnimatedStar isFilled={starValue <= (value ?? 0)} />
        </Touchable>
      ))}
    </View>
  );
}

function AnimatedStar({ isFilled }: { isFilled: boolean }) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isFilled ? 1 : 0.9, { duration: durations.fast }) }],
  }));

  return (
    <Animated.View style={animatedStyle}>
      <Icon icon={Star} size={42} color={isFilled ? 'gold' : 'textSecondary'} isFilled={isFilled} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  target: { padding: 5 },
});
