import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/metrics';

interface MapBubbleProps {
  isSelected?: boolean;
  children: ReactNode;
}

/** The accent disc with a halo that holds a cluster's count or the pin icon. */
export function MapBubble({ isSelected = false, children }: MapBubbleProps) {
  const styles = useStyles();

  return (
    <View style={styles.halo}>
      <View style={[styles.disc, isSelected && styles.selectedDisc]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  halo: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.accentGlow },
  disc: {
    minWidth: 40,
    height: 40,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  selectedDisc: { backgroundColor: colors.textPrimary },
}));
