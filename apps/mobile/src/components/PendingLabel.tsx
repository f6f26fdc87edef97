import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function PendingLabel() {
  return (
    <View style={styles.row}>
      <Icon icon={Clock} size={12} color="textSecondary" />
      <Text variant="mono">pending</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
