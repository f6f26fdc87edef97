import Keyboard from 'lucide-react-native/icons/keyboard';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import type { ScanFeedback } from './useScanFeedback';

interface ViewfinderProps {
  feedback: ScanFeedback | null;
  onTypeIsbn: () => void;
}

export function Viewfinder({ feedback, onTypeIsbn }: ViewfinderProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <View style={[styles.frame, { borderColor: colors[feedback?.color ?? 'white'] }]} />
      <View style={styles.caption}>
        <Text color="white" align="center" maxFontSizeMultiplier={1.4} style={styles.captionText}>
          {feedback?.text ?? 'Point at the barcode on the back.'}
        </Text>
      </View>
      <Chip label="Type the ISBN" icon={Keyboard} onPress={onTypeIsbn} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    // Taps reach the camera below, which focuses on them.
    pointerEvents: 'box-none',
  },
  frame: {
    width: '86%',
    maxWidth: 360,
    height: 168,
    flexShrink: 1,
    borderWidth: 3,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  // Room for two lines keeps the frame still when the text changes.
  caption: { minHeight: 52, justifyContent: 'center' },
  captionText: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
}));
