import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { failureOf } from './api-failure.ts';
import { pathsOf } from './field-paths.ts';

/** Shows a refused save at the fields it names, or else as the form's `root` error. */
export function showFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const failure = failureOf(error);
  const paths = pathsOf(form.getValues());
  const fieldErrors = Object.entries(failure.fields ?? {}).filter(([field]) =>
    paths.includes(field),
  );

  for (const [field, message] of fieldErrors) {
    form.setError(field as Path<Values>, { message });
  }
  if (fieldErrors.length === 0) form.setError('root', { message: failure.message });
}
