import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  isPadded?: boolean;
  onPress?: () => void;
}

export function Card({ isPadded = true, onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];

  if (onPress) {
    return <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />;
  }
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.lg },
}));
