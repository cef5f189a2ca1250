import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError, errorCode } from './api-error';
import { hasSentence, translate, useStrings } from './strings';

/** A feature's own sentences, by problem code. */
type Sentences = Partial<Record<string, string>>;

/** Turns any error into a sentence that says what to do next. */
export function useErrorMessage(own: Sentences = {}): (error: unknown) => string {
  const t = useStrings();
  return (error) => {
    const code = errorCode(error) ?? 'unexpected';
    return own[code] ?? t(hasSentence(code) ? code : 'unexpected');
  };
}

/** Puts the server's field errors beside the form's fields of the same name, and tells whether there were any. */
export function showFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  own: Sentences = {},
): boolean {
  const reported = error instanceof ApiError ? (error.problem.errors ?? []) : [];
  const shown = reported.filter(({ path }) => form.getValues(path as FieldPath<Values>) !== undefined);
  shown.forEach(({ path, code }, at) =>
    form.setError(
      path as FieldPath<Values>,
      { message: own[code] ?? translate('invalid_field') },
      { shouldFocus: at === 0 },
    ),
  );
  return shown.length > 0;
}
