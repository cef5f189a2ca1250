import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseBookingRef } from './booking-reference.ts';
import { flightIdOf, flightKeyOf, parseFlightNumber } from './flight.ts';
import { DEFAULT_POLICY, documentRuleFor } from './policy.ts';

test.each([
  ['xy 002', 'XY2'],
  ['XY20', 'XY20'],
  [' xy-0020 ', 'XY20'],
  ['002', 'XY2'],
  ['d8 123', 'D8123'],
  ['4u0007a', '4U7A'],
  ['XY', null],
  ['XY0', null],
  ['XY12345', null],
])('case 23: %j is flight %s', (typed, number) => expect(parseFlightNumber(typed, 'XY')).toBe(number));

test("padding never changes a flight's number, and its id gives its key back", async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 9999 }), (number) => {
      const key = { flightNumber: `XY${number}`, origin: 'OSL', date: '2027-03-28' };
      expect(parseFlightNumber(`xy ${String(number).padStart(4, '0')}`, 'ZZ')).toBe(key.flightNumber);
      expect(flightKeyOf(flightIdOf(key))).toEqual(key);
    }),
  );
});

test('a booking reference is taken in lower case and with spaces, and stored in upper case', () => {
  expect(['abc234', ' ABC 234 ', 'abc-234'].map(parseBookingRef)).toEqual(['ABC234', 'ABC234', 'ABC234']);
  expect(['ABC23', 'ABC2345', 'ÅBC234'].map(parseBookingRef)).toEqual([null, null, null]);
});

test("a route's documents follow the airline's settings in both directions, and otherwise the border", () => {
  const [oslo, bergen, svalbard, london] = [
    ['OSL', 'NO'],
    ['BGO', 'NO'],
    ['LYR', 'NO'],
    ['LHR', 'GB'],
  ].map(([code, country]) => ({ code: code!, country: country! }));
  const policy = {
    ...DEFAULT_POLICY,
    travelDocuments: [{ between: ['LYR'], and: ['NO'], document: 'passport_or_identity_card' as const }],
  };
  expect(documentRuleFor(oslo!, bergen!, policy)).toBe('none');
  expect(documentRuleFor(london!, oslo!, policy)).toBe('passport');
  expect(documentRuleFor(oslo!, svalbard!, policy)).toBe('passport_or_identity_card');
  expect(documentRuleFor(svalbard!, oslo!, policy)).toBe('passport_or_identity_card');
});
