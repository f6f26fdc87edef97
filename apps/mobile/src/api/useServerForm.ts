import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { getErrorCode } from './errors';
import { getErrorText } from './errorText';
import { applyServerErrors } from './formErrors';
import type { ErrorCode } from './generated';

interface ServerFormOptions<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<unknown>;
  /** Refusals without `fields` that belong beside one field. */
  fieldsByErrorCode?: Partial<Record<ErrorCode, Path<Values>>>;
}

export interface ServerForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submit: () => void;
  isSubmitting: boolean;
  /** The text of a failure that belongs to no field. */
  formError: string | undefined;
  errorCode: ErrorCode | undefined;
}

/** A validated form that sends one request and shows the server's refusal on itself. */
export function useServerForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  fieldsByErrorCode = {},
}: ServerFormOptions<Values>): ServerForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  // The keyboard's return key can fire again while the button is busy.
  const isSendingRef = useRef(false);

  const showError = (error: unknown) => {
    const code = getErrorCode(error);
    const fieldName = code && fieldsByErrorCode[code];
    setErrorCode(code);
    if (fieldName) {
      form.setError(fieldName, { type: 'server', message: getErrorText(error) });
    } else {
      applyServerErrors(error, form);
    }
  };

  const submit = () => {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    void form
      .handleSubmit((values) => onSubmit(values).catch(showError))()
      .finally(() => {
        isSendingRef.current = false;
      });
  };

  const { isSubmitting, errors } = form.formState;
  return { form, submit, isSubmitting, formError: errors.root?.server?.message, errorCode };
}
