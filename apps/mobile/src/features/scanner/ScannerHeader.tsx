import Flashlight from 'lucide-react-native/icons/flashlight';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';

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
  const paddingTop = useSafeAreaInsets().top;

  return (
    <View style={{ paddingTop }}>
      <ScreenHeader
        variant="modal"
        title="Scan to search"
        headerContent={
          mode && (
            <SegmentedControl
              label="Scan mode"
              options={MODE_OPTIONS}
              value={mode}
              onChange={onModeChange}
            />
          )
        }
        actions={
          hasTorch && (
            <IconButton
              icon={Flashlight}
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              variant={isTorchOn ? 'accent' : 'outline'}
              onPress={() => onTorchChange(!isTorchOn)}
            />
          )
        }
      />
    </View>
  );
}
