import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatNumber } from '@/lib/text';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/metrics';

export function ReadingCount({ count }: { count: number }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.dot} />
      <Text variant="mono" style={styles.text}>{`${formatNumber(count)} reading`}</Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.success },
  text: { flexShrink: 1 },
}));
