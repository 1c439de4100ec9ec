import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '../api/errors';

/** Marks the form's fields that a 422 response names. */
export function applyServerFieldErrors<Input extends FieldValues>(
  form: Pick<UseFormReturn<Input>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  for (const { field, code } of fieldErrors) {
    if (field in form.getValues()) {
      form.setError(field as Path<Input>, { type: code });
    }
  }
}
