import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/metrics';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
}));
