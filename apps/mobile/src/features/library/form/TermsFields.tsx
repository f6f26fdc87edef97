import { useController, useFormContext } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { ChipGroup } from '@/components/ChipGroup';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import {
  CONDITION_DESCRIPTIONS,
  CONDITION_OPTIONS,
  KIND_OPTIONS,
  MODE_OPTIONS,
} from '@/features/books/labels';

import type { ItemFormValues } from './itemForm';

/** The kind and, for an offered item, its condition and mode. */
export function TermsFields({ isLocked }: { isLocked: boolean }) {
  const { control } = useFormContext<ItemFormValues>();
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: condition } = useController({ control, name: 'condition' });
  const { field: mode } = useController({ control, name: 'mode' });

  if (isLocked) {
    return (
      <Banner
        tone="warning"
        title="Reserved."
        message="While this book is promised, you can change only its photos and note."
      />
    );
  }

  return (
    <>
      <SegmentedControl
        label="Shelf"
        role="radio"
        options={KIND_OPTIONS}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === 'offered' && (
        <>
          <Field label="Condition" hint={CONDITION_DESCRIPTIONS[condition.value]}>
            <ChipGroup
              label="Condition"
              options={CONDITION_OPTIONS}
              value={condition.value}
              onChange={condition.onChange}
            />
          </Field>
          <Field label="I want to">
            <SegmentedControl
              label="I want to"
              role="radio"
              options={MODE_OPTIONS}
              value={mode.value}
              onChange={mode.onChange}
            />
          </Field>
        </>
      )}
    </>
  );
}
