import type { LibraryItemCondition } from '@/api/generated';
import { ChipGroup } from '@/components/ChipGroup';
import { Field } from '@/components/Field';
import { CONDITION_DESCRIPTIONS, CONDITION_OPTIONS } from '@/features/books/labels';

interface ConditionFieldProps {
  value: LibraryItemCondition;
  onChange: (condition: LibraryItemCondition) => void;
  /** Replaces the description of the selected condition. */
  hint?: string;
}

export function ConditionField({ value, onChange, hint }: ConditionFieldProps) {
  return (
    <Field label="Condition" hint={hint ?? CONDITION_DESCRIPTIONS[value]}>
      <ChipGroup label="Condition" options={CONDITION_OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
