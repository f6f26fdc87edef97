import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export function Stars({ value }: { value: number }) {
  return (
    <View accessible role="img" aria-label={`${value} of 5 stars`} style={styles.row}>
      {STAR_VALUES.map((starValue) => {
        const isFilled = starValue <= Math.round(value);
        const color = isFilled ? 'gold' : 'textSecondary';
        return <Icon key={starValue} icon={Star} size={14} color={color} isFilled={isFilled} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
});
