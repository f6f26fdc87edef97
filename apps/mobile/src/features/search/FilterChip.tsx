import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { Chip } from '@/components/Chip';

interface FilterChipProps {
  label: string;
  selectedLabels: string[];
  onPress: () => void;
}

export function FilterChip({ label, selectedLabels, onPress }: FilterChipProps) {
  const selectedCount = selectedLabels.length;
  const selectionText = selectedLabels.join(', ');

  return (
    <Chip
      label={selectedCount === 1 ? selectionText : label}
      count={selectedCount > 1 ? selectedCount : undefined}
      accessibilityLabel={`${label}: ${selectionText || 'any'}`}
      isSelected={selectedCount > 0}
      trailingIcon={ChevronDown}
      onPress={onPress}
    />
  );
}
