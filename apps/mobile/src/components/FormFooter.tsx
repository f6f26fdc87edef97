import { Banner } from './Banner';
import { Button } from './Button';

export interface FormFooterProps {
  submitLabel: string;
  submit: () => void;
  isSubmitting: boolean;
  isDisabled?: boolean;
  /** A failure that belongs to no field. It sits by the button, where the user is looking. */
  formError: string | undefined;
  formErrorAction?: { label: string; onPress: () => void };
}

export function FormFooter({
  submitLabel,
  submit,
  isSubmitting,
  isDisabled,
  formError,
  formErrorAction,
}: FormFooterProps) {
  return (
    <>
      {formError ? <Banner tone="danger" message={formError} action={formErrorAction} /> : null}
      <Button label={submitLabel} isBusy={isSubmitting} isDisabled={isDisabled} onPress={submit} />
    </>
  );
}
