import {
  emailError,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  nameError,
  passwordError,
  phoneError,
  type ContactError,
} from '@airline/domain/contact-details';
import { useStrings } from './strings';

type Refusal = 'email_taken' | 'wrong_password' | 'invalid_credentials' | 'code_wrong';

/** The sentence for each code, whether the form's own check or the server gave it. */
export function useSentences(): Record<ContactError | Refusal, string> {
  const t = useStrings();
  return {
    email_required: t('email_required'),
    email_invalid: t('email_invalid'),
    email_taken: t('email_taken'),
    phone_invalid: t('phone_invalid'),
    name_required: t('name_required'),
    name_too_long: t('too_long', { most: MAX_NAME_LENGTH }),
    name_invalid: t('name_invalid'),
    password_too_short: t('password_too_short', { least: MIN_PASSWORD_LENGTH }),
    password_too_long: t('too_long', { most: MAX_PASSWORD_LENGTH }),
    wrong_password: t('wrong_password'),
    invalid_credentials: t('invalid_credentials'),
    code_wrong: t('code_wrong'),
  };
}

interface Rule {
  validate: (typed: string) => string | true;
}

/** The domain's rules, in the form that `FormField` takes. */
export function useFieldRules(): Record<'email' | 'phone' | 'name' | 'newPassword', Rule> {
  const sentences = useSentences();
  const rule = (errorOf: (typed: string) => ContactError | null): Rule => ({
    validate(typed) {
      const error = errorOf(typed);
      return error ? sentences[error] : true;
    },
  });
  return {
    email: rule(emailError),
    phone: rule(phoneError),
    name: rule(nameError),
    newPassword: rule(passwordError),
  };
}
