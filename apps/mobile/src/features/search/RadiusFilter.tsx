import Slider from '@react-native-community/slider';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { FilterSheetFooter } from './FilterSheetFooter';
import {
  DEFAULT_RADIUS_KM,
  MAX_RADIUS_KM,
  MIN_RADIUS_KM,
  RADIUS_PRESETS_KM,
} from './searchFilters';

const PRESET_OPTIONS = RADIUS_PRESETS_KM.map((value) => ({ value, label: `${value} km` }));

interface RadiusFilterProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

export function RadiusFilter({ radiusKm, onChange }: RadiusFilterProps) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  // Committed when the sheet closes, so that dragging the slider sends no requests.
  const [draftRadiusKm, setDraftRadiusKm] = useState(radiusKm);

  const openSheet = () => {
    setDraftRadiusKm(radiusKm);
    setIsOpen(true);
  };
  const closeSheet = () => {
    onChange(draftRadiusKm);
    setIsOpen(false);
  };

  return (
    <>
      <Chip
        label={`${radiusKm} km`}
        accessibilityLabel={`Distance: ${radiusKm} km`}
        isSelected
        trailingIcon={ChevronDown}
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title="Distance"
        footer={
          <FilterSheetFooter
            canReset={draftRadiusKm !== DEFAULT_RADIUS_KM}
            onReset={() => setDraftRadiusKm(DEFAULT_RADIUS_KM)}
            onDone={closeSheet}
          />
        }
      >
        <Text color="textSecondary">Show books within {draftRadiusKm} km</Text>
        <Slider
          accessibilityLabel="Distance in kilometres"
          value={draftRadiusKm}
          onValueChange={setDraftRadiusKm}
          minimumValue={MIN_RADIUS_KM}
          maximumValue={MAX_RADIUS_KM}
          step={1}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <ChipGroup
          label="Distance"
          options={PRESET_OPTIONS}
          value={draftRadiusKm}
          onChange={setDraftRadiusKm}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE },
});
