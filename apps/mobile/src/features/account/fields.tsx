import { MIN_PASSWORD_LENGTH } from '@airline/domain/contact-details';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { FormField } from '@/ui/form-field';
import { useFieldRules } from './field-rules';
import { useStrings } from './strings';

interface FieldProps<Values extends FieldValues> extends Pick<
  TextInputProps,
  'onSubmitEditing' | 'returnKeyType'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label?: string;
  hint?: string;
}

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const t = useStrings();
  const rules = useFieldRules().email;
  return (
    <FormField
      label={t('email')}
      rules={rules}
      inputMode="email"
      autoComplete="email"
      {...verbatim}
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const t = useStrings();
  const rules = useFieldRules().phone;
  return (
    <FormField
      label={t('phone')}
      hint={t('phoneHint')}
      rules={rules}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const t = useStrings();
  const rules = { required: t('password_required') };
  return (
    <FormField
      label={t('password')}
      rules={rules}
      secureTextEntry
      autoComplete="current-password"
      {...verbatim}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const t = useStrings();
  return (
    <FormField
      label={t('newPassword')}
      hint={t('newPasswordHint', { least: MIN_PASSWORD_LENGTH })}
      rules={useFieldRules().newPassword}
      secureTextEntry
      autoComplete="new-password"
      {...verbatim}
      {...props}
    />
  );
}

/** The account holder's own first or last name. */
export function NameField<Values extends FieldValues>(
  props: FieldProps<Values> & { name: 'firstName' | 'lastName' },
): ReactNode {
  const t = useStrings();
  const first = props.name === 'firstName';
  return (
    <FormField
      label={t(first ? 'firstName' : 'lastName')}
      rules={useFieldRules().name}
      autoComplete={first ? 'given-name' : 'family-name'}
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
