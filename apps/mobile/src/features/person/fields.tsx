import { tidyName } from '@airline/domain/contact-details';
import { canBeTicketed } from '@airline/domain/names';
import { localDate } from '@airline/domain/time';
import { parseTypedDate } from '@airline/domain/typed-date';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { useFieldRules } from '@/features/account';
import { onDeviceClock } from '@/i18n';
import { FormField } from '@/ui/form-field';
import { useStrings } from './strings';

export interface PersonFieldProps<Values extends FieldValues> extends Pick<
  TextInputProps,
  'onSubmitEditing' | 'returnKeyType'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** Autofill is off, because it would give the phone's owner to every passenger. */
export function TicketNameField<Values extends FieldValues>({
  part,
  ...field
}: PersonFieldProps<Values> & { part: 'firstName' | 'lastName' }): ReactNode {
  const t = useStrings();
  const validate = {
    name: useFieldRules().name.validate,
    ticketable: (typed: string) => canBeTicketed(tidyName(typed)) || t('notTicketable'),
  };
  return (
    <FormField
      label={t(part)}
      rules={{ validate }}
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="next"
      submitBehavior="submit"
      {...field}
    />
  );
}

/** `objection` may refuse a date that is a possible birthday in itself. */
export function BirthDateField<Values extends FieldValues>({
  objection,
  ...field
}: PersonFieldProps<Values> & { objection?: (date: string) => string | null }): ReactNode {
  const t = useStrings();
  function validate(typed: string): string | true {
    const { date, problem } = parseTypedDate(typed);
    if (problem) return t(`date_${problem}`);
    return date > localDate(onDeviceClock(Date.now())) ? t('bornInFuture') : (objection?.(date) ?? true);
  }
  return (
    <FormField
      label={t('dateOfBirth')}
      placeholder={t('dateFormat')}
      inputMode="numeric"
      autoComplete="off"
      maxLength={40}
      rules={{ validate }}
      {...field}
    />
  );
}
