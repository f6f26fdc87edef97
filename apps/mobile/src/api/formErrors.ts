import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorResponse } from './errors';
import { getErrorText } from './errorText';

/** Shows the server's field errors on same-named fields, and any other error as `root.server`. */
export function applyServerErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): void {
  const formValues = form.getValues();
  const fieldErrors = Object.entries(getErrorResponse(error)?.fields ?? {})
    // The error of a list's element, such as `authors.0`, belongs to the list's field.
    .map(([path, [message]]) => ({ fieldName: path.replace(/\..*/, ''), message }))
    .filter(({ fieldName }) => fieldName in formValues);

  fieldErrors.forEach(({ fieldName, message }, index) => {
    form.setError(
      fieldName as Path<Values>,
      { type: 'server', message },
      { shouldFocus: index === 0 },
    );
  });
  if (fieldErrors.length === 0) {
    form.setError('root.server', { type: 'server', message: getErrorText(error) });
  }
}
