/**
 * Rules for what people type about themselves. Each field has a `tidy…` function, which gives the form that is
 * stored, and an `…Error` function, which takes the text as typed and gives the code that form and server share.
 */
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_LENGTH = 30;
export const MAX_NAME_LENGTH = 100;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

export type EmailError = 'email_required' | 'email_invalid';
export type PhoneError = 'phone_invalid';
export type NameError = 'name_required' | 'name_too_long' | 'name_invalid';
export type PasswordError = 'password_too_short' | 'password_too_long';
export type ContactError = EmailError | PhoneError | NameError | PasswordError;

/** Zero-width spaces and direction marks, which address books and chat apps add to what is copied from them. */
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

const MAILBOX = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/;
const DOMAIN_LABEL = /^[\p{L}\d]([\p{L}\d-]{0,61}[\p{L}\d])?$/u;

export function tidyEmail(typed: string): string {
  return typed.replace(INVISIBLE, '').replace(/’/g, "'").normalize('NFKC').trim().toLowerCase();
}

export function emailError(typed: string): EmailError | null {
  const email = tidyEmail(typed);
  if (email === '') return 'email_required';
  const [mailbox = '', domain = '', ...rest] = email.split('@');
  const labels = domain.split('.');
  const valid =
    email.length <= MAX_EMAIL_LENGTH &&
    rest.length === 0 &&
    MAILBOX.test(mailbox) &&
    labels.length > 1 &&
    labels.every((label) => DOMAIN_LABEL.test(label));
  return valid ? null : 'email_invalid';
}

/** "0044 (0)20 7946-0000" is "+442079460000". A number with no country code stays national; nothing typed is null. */
export function tidyPhone(typed: string): string | null {
  const phone = typed
    .replace(INVISIBLE, '')
    .normalize('NFKC')
    .replace(/[\s./\p{Pd}]/gu, '')
    .replace(/^\(?00/, '+')
    .replace(/^(\(?\+\d+\)?)\(0\)/, '$1')
    .replace(/[()]/g, '');
  return phone === '' ? null : phone;
}

/** A phone number is optional. E.164 allows at most 15 digits. */
export function phoneError(typed: string): PhoneError | null {
  const phone = tidyPhone(typed);
  return phone === null || /^(\+[1-9]\d{6,14}|\d{6,15})$/.test(phone) ? null : 'phone_invalid';
}

export function tidyName(typed: string): string {
  return typed.replace(INVISIBLE, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Any script will do for an account. A passenger's name must also pass `canBeTicketed`. */
export function nameError(typed: string): NameError | null {
  const name = tidyName(typed);
  if (name === '') return 'name_required';
  if (name.length > MAX_NAME_LENGTH) return 'name_too_long';
  return /\p{L}/u.test(name) && !/[\p{Cc}\p{Cs}]/u.test(name) ? null : 'name_invalid';
}

/** Keyboards differ in whether "å" is one character or two. Spaces and case are part of a password. */
export function tidyPassword(typed: string): string {
  return typed.normalize('NFKC');
}

/** Length is the only rule: demands for digits and symbols make passwords harder to remember, not to guess. */
export function passwordError(typed: string): PasswordError | null {
  if (typed.length > MAX_PASSWORD_LENGTH) return 'password_too_long';
  return [...tidyPassword(typed)].length < MIN_PASSWORD_LENGTH ? 'password_too_short' : null;
}
