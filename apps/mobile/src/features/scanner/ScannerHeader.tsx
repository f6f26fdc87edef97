import { useNavigation } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

export type ScanMode = 'single' | 'batch';

const MODE_OPTIONS: SegmentOption<ScanMode>[] = [
  { value: 'single', label: 'One book' },
  { value: 'batch', label: 'Whole shelf' },
];

interface ScannerHeaderProps {
  /** Null when scanning to search, which has no modes. */
  mode: ScanMode | null;
  onModeChange: (mode: ScanMode) => void;
  hasTorch: boolean;
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
}

export function ScannerHeader({
  mode,
  onModeChange,
  hasTorch,
  isTorchOn,
  onTorchChange,
}: ScannerHeaderProps) {
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + spacing.md;

  return (
    <View style={[styles.header, { paddingTop }]}>
      <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />
      {mode === null ? (
        <Text variant="subheading" role="heading" align="center" style={styles.center}>
          Scan to search
        </Text>
      ) : (
        <SegmentedControl
          label="Scan mode"
          options={MODE_OPTIONS}
          value={mode}
          onChange={onModeChange}
          style={styles.center}
        />
      )}
      <View style={styles.torchSlot}>
        {hasTorch && (
          <IconButton
            icon={Flashlight}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            variant={isTorchOn ? 'accent' : 'outline'}
            onPress={() => onTorchChange(!isTorchOn)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  center: { flex: 1 },
  torchSlot: { width: MIN_TARGET_SIZE },
});
