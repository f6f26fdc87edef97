import { useState } from 'react';

import type { ChipOption } from '@/components/Chip';
import { MultiChipGroup } from '@/components/MultiChipGroup';
import { Sheet } from '@/components/Sheet';

import { FilterChip } from './FilterChip';
import { FilterSheetFooter } from './FilterSheetFooter';

interface ValueFilterProps<Value extends string> {
  label: string;
  options: readonly ChipOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function ValueFilter<Value extends string>({
  label,
  options,
  values,
  onChange,
}: ValueFilterProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const selectedOptions = options.filter((option) => values.includes(option.value));

  return (
    <>
      <FilterChip
        label={label}
        selectedLabels={selectedOptions.map((option) => option.label)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={label}
        footer={
          <FilterSheetFooter
            canReset={values.length > 0}
            onReset={() => onChange([])}
            onDone={closeSheet}
          />
        }
      >
        <MultiChipGroup label={label} options={options} values={values} onChange={onChange} />
      </Sheet>
    </>
  );
}
