import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

export function TextLink({ label, onPress, accessibilityLabel }: TextLinkProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      <Text variant="control" color="accentText" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 14 },
});
