import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  emailError,
  nameError,
  passwordError,
  phoneError,
  tidyEmail,
  tidyName,
  tidyPassword,
  tidyPhone,
} from './contact-details.ts';

test.each([
  [' Kari.Nordmann@Example.NO ', 'kari.nordmann@example.no'],
  ['o’brien+trips@mail.example.ie', "o'brien+trips@mail.example.ie"],
  ['\u200bpost@BLÅBÆR.no', 'post@blåbær.no'],
])('the e-mail address %j is taken as %s', (typed, stored) => {
  expect(emailError(typed)).toBeNull();
  expect(tidyEmail(typed)).toBe(stored);
});

test.each([
  'kari',
  'kari@example',
  'kari@@example.no',
  'kari@example..no',
  'kari@example,no',
  'kari nordmann@example.no',
  'kari@example.no,ola@example.no',
  'kari@example.no\r\nBcc: ola',
  'Kari <kari@example.no>',
  `${'k'.repeat(250)}@example.no`,
])('%j is not one e-mail address', (typed) => {
  expect(emailError(typed)).toBe('email_invalid');
});

test('any well-formed e-mail address is accepted, in any case', async () => {
  await fc.assert(
    fc.property(fc.emailAddress(), (email) => {
      fc.pre(email.length <= 254);
      expect(emailError(email.toUpperCase())).toBeNull();
      expect(tidyEmail(` ${email.toUpperCase()} `)).toBe(email.toLowerCase());
    }),
  );
});

test.each([
  ['+47 912 34 567', '+4791234567'],
  ['0047 912 34 567', '+4791234567'],
  ['(+47) 912-34-567', '+4791234567'],
  ['+44 (0)20 7946 0000', '+442079460000'],
  ['\u202a+1 (212) 555‑0100\u202c', '+12125550100'],
  ['912 34 567', '91234567'],
  ['  ', null],
])('the phone number %j is taken as %s', (typed, stored) => {
  expect(phoneError(typed)).toBeNull();
  expect(tidyPhone(typed)).toBe(stored);
});

test.each(['12345', '+47', 'call me', '+47 912 34 567 890 123', '47+91234567'])(
  '%j is not a phone number',
  (typed) => expect(phoneError(typed)).toBe('phone_invalid'),
);

test.each([
  ["  Seán   O'Brien ", null],
  ['李', null],
  ['A'.repeat(100), null],
  ['A'.repeat(101), 'name_too_long'],
  [' \u200b ', 'name_required'],
  ['123', 'name_invalid'],
  ['Kari\0', 'name_invalid'],
  ['Kari\ud800', 'name_invalid'],
])('the name %j gives %s', (typed, error) => {
  expect(nameError(typed)).toBe(error);
});

test('tidying a name or an address twice changes nothing more', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (typed) => {
      expect(tidyName(tidyName(typed))).toBe(tidyName(typed));
      if (!emailError(typed)) expect(tidyEmail(tidyEmail(typed))).toBe(tidyEmail(typed));
    }),
  );
});

test('a password is judged by its length in characters, however the keyboard composes them', () => {
  expect(passwordError('1234567')).toBe('password_too_short');
  expect(passwordError('✈️🛫🛬🧳')).toBe('password_too_short');
  expect(passwordError('blå himmel')).toBeNull();
  expect(passwordError('x'.repeat(257))).toBe('password_too_long');
  expect(tidyPassword('bla\u030a himmel')).toBe(tidyPassword('blå himmel'));
});
