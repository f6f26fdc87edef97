import { Chip, type ChipOption } from './Chip';
import { ChipRow } from './ChipRow';

interface ChipGroupProps<Value extends string | number> {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isScrollable?: boolean;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>) {
  return (
    <ChipRow role="radiogroup" aria-label={label} isScrollable={isScrollable}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
