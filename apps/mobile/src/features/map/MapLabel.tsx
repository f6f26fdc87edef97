import { Text } from '@/components/Text';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

interface MapLabelProps {
  text: string;
  isSmall?: boolean;
}

export function MapLabel({ text, isSmall = false }: MapLabelProps) {
  const styles = useStyles();

  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      selectable={false}
      style={[styles.label, isSmall && styles.smallLabel]}
    >
      {text}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  label: { paddingHorizontal: spacing.xs, borderRadius: radii.sm, backgroundColor: colors.page },
  smallLabel: { fontSize: 11, lineHeight: 16 },
}));
