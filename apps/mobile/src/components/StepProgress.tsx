import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/metrics';

import { Text } from './Text';

interface StepProgressProps {
  steps: readonly string[];
  currentIndex: number;
}

export function StepProgress({ steps, currentIndex }: StepProgressProps) {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${currentIndex + 1} of ${steps.length}: ${steps[currentIndex] ?? ''}`}
      style={styles.row}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <Text
            variant="caption"
            color={index === currentIndex ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, gap: 5 },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.raised },
  reachedBar: { backgroundColor: colors.accent },
  label: { fontSize: 12, lineHeight: 16 },
}));
