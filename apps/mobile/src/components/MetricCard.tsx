import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme/metrics';

import { Card } from './Card';
import { Text } from './Text';

interface MetricCardProps {
  value: string | number;
  label: string;
}

export function MetricCard({ value, label }: MetricCardProps) {
  return (
    <Card accessible isPadded={false} style={styles.tile}>
      <Text variant="heading" role="none" numberOfLines={1}>
        {value}
      </Text>
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: 14,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
  },
});
