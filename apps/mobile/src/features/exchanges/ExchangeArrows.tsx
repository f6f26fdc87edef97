import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useCompactWindow } from '@/components/useCompactWindow';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

// The label above each cover, and the gap below it.
const COVER_OFFSET = 23;

/** The disc between the two labelled covers of a two-way exchange, level with their middle. */
export function ExchangeArrows({ coverWidth }: { coverWidth: number }) {
  const styles = useStyles();
  const size = useCompactWindow().isNarrow ? 32 : 42;
  const marginTop = COVER_OFFSET + (coverWidth * 1.5 - size) / 2;

  return (
    <View style={[styles.disc, { width: size, height: size, marginTop }]}>
      <Icon icon={ArrowLeftRight} size={18} color="accentText" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  disc: {
    marginHorizontal: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
