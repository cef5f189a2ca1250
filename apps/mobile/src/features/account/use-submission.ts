import { useMutation } from '@tanstack/react-query';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { showFieldErrors, useErrorMessage } from '@/data';
import { useSentences } from './field-rules';

type KeyboardProps = Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing' | 'submitBehavior'>;

export interface Submission<Values extends FieldValues> {
  submit: () => void;
  sending: boolean;
  /** A failure that belongs to no one field. */
  failure: string | undefined;
  /** Props for a field whose Return key leads to another, or with no name sends the form. */
  onReturn: (next?: FieldPath<Values>) => KeyboardProps;
}

/** Checks a form and sends it, and puts each refusal beside its field. */
export function useSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => Promise<unknown>,
  moreSentences: Record<string, string> = {},
): Submission<Values> {
  const sentences = { ...useSentences(), ...moreSentences };
  const messageOf = useErrorMessage(sentences);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: Values) =>
      send(values).catch((refusal: unknown) => {
        if (!showFieldErrors(refusal, form, sentences)) throw refusal;
      }),
    // The cache would otherwise hold the password.
    gcTime: 0,
  });
  const submit = (): void => void (isPending || form.handleSubmit((values) => mutate(values))());
  return {
    submit,
    sending: isPending,
    failure: error ? messageOf(error) : undefined,
    onReturn: (next) =>
      next
        ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(next) }
        : { returnKeyType: 'go', onSubmitEditing: submit },
  };
}
