import type { LibraryItemMode } from '@/api/generated';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { MODE_OPTIONS } from '@/features/books/labels';

interface ModeFieldProps {
  value: LibraryItemMode;
  onChange: (mode: LibraryItemMode) => void;
}

export function ModeField(props: ModeFieldProps) {
  return (
    <Field label="I want to">
      <SegmentedControl label="I want to" role="radio" options={MODE_OPTIONS} {...props} />
    </Field>
  );
}
