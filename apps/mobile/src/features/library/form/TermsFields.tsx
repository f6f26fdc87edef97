import { useController, useFormContext } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { SegmentedControl } from '@/components/SegmentedControl';
import { KIND_OPTIONS } from '@/features/books/labels';

import { ConditionField } from './ConditionField';
import type { ItemFormValues } from './itemForm';
import { ModeField } from './ModeField';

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
          <ConditionField value={condition.value} onChange={condition.onChange} />
          <ModeField value={mode.value} onChange={mode.onChange} />
        </>
      )}
    </>
  );
}
