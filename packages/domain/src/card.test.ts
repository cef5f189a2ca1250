import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { cardBrand, formatCardNumber, parseCard } from './card.ts';

const NOW = Date.parse('2027-04-15T12:00:00Z');
const visa = { number: '4242424242424242', expiry: '04/29', securityCode: '123' };
const parsed = {
  number: visa.number,
  expiryMonth: 4,
  expiryYear: 2029,
  securityCode: '123',
  holderName: null,
};

test.each(['4/29', '04 / 29', '0429', '429', '04/2029', '042029', '04-29', '04.29', '2029-04', ' 04 29 '])(
  'the expiry "%s" is April 2029',
  (expiry) => expect(parseCard({ ...visa, expiry }, NOW).card).toEqual(parsed),
);

test('separators anywhere in a number change nothing', async () => {
  const separators = fc.array(fc.constantFrom('', ' ', '-', '\u00a0', '–'), { minLength: 16, maxLength: 16 });
  await fc.assert(
    fc.property(separators, (between) => {
      const number = between.map((separator, at) => visa.number.charAt(at) + separator).join('');
      expect(parseCard({ ...visa, number }, NOW).card).toEqual(parsed);
      expect(formatCardNumber(number)).toBe('4242 4242 4242 4242');
    }),
  );
});

// Another first digit can make it a UnionPay number, some of which have no check digit.
test('a mistyped digit of a Visa number is always caught', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 15 }), fc.integer({ min: 1, max: 9 }), (at, shift) => {
      const number = [...visa.number].map((digit, i) => (i === at ? (+digit + shift) % 10 : digit)).join('');
      expect(parseCard({ ...visa, number }, NOW).problems).toMatchObject({ number: 'invalid' });
    }),
  );
});

test.each([
  [
    { number: ' ', expiry: '', securityCode: '' },
    { number: 'required', expiry: 'required', securityCode: 'required' },
  ],
  [{ expiry: '13/29' }, { expiry: 'invalid' }],
  [{ expiry: '03/27' }, { expiry: 'expired' }],
  [{ expiry: '04/27' }, null],
  [{ securityCode: '1234' }, { securityCode: 'invalid' }],
  [{ number: '378282246310005' }, { securityCode: 'invalid' }],
  [{ number: '378282246310005', securityCode: '1234' }, null],
])('%j gives %j', (typed, problems) => {
  expect(parseCard({ ...visa, ...typed }, NOW).problems).toEqual(problems);
});

test('a card still works on its last evening in the Americas', () => {
  expect(parseCard({ ...visa, expiry: '03/27' }, Date.parse('2027-04-01T05:00:00Z')).problems).toBeNull();
});

test('a number is grouped as its brand prints it', () => {
  expect(formatCardNumber('378282246310005')).toBe('3782 822463 10005');
  expect(formatCardNumber('42424')).toBe('4242 4');
  expect(cardBrand('3782')).toEqual({ name: 'American Express', securityCodeLength: 4 });
});
