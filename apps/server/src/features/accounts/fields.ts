import {
  emailError,
  MAX_PASSWORD_LENGTH,
  nameError,
  passwordError,
  phoneError,
  tidyEmail,
  tidyName,
  tidyPhone,
} from '@airline/domain/contact-details';
import { z } from 'zod';

/** Wide enough that the rule, with its exact code, is what refuses a long value. */
const MAX_TYPED_LENGTH = 1000;

function ruledBy(errorOf: (typed: string) => string | null): z.ZodString {
  return z
    .string()
    .max(MAX_TYPED_LENGTH, { abort: true })
    .check(({ value, issues }) => {
      const message = errorOf(value);
      if (message) issues.push({ code: 'custom', input: value, message });
    });
}

export const emailField = ruledBy(emailError)
  .transform(tidyEmail)
  .describe('In any case, 254 characters at most.');
export const nameField = ruledBy(nameError).transform(tidyName).describe('100 characters at most.');
export const phoneField = ruledBy(phoneError)
  .transform(tidyPhone)
  .nullable()
  .describe('Empty or null for none.');
export const newPasswordField = ruledBy(passwordError).describe('8 to 256 characters.');
export const passwordField = z.string().min(1, 'required').max(MAX_PASSWORD_LENGTH);
