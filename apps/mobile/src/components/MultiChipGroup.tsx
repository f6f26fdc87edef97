import { toggleValue } from '@/lib/toggleValue';

import { Chip, type ChipOption } from './Chip';
import { ChipRow } from './ChipRow';

interface MultiChipGroupProps<Value extends string | number> {
  label: string;
  options: readonly ChipOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChipGroup<Value extends string | number>({
  label,
  options,
  values,
  onChange,
}: MultiChipGroupProps<Value>) {
  return (
    <ChipRow role="group" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="checkbox"
          label={option.label}
          count={option.count}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(toggleValue(values, option.value))}
        />
      ))}
    </ChipRow>
  );
}
