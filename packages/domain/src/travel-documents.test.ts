import { segmentOf, type Place } from '@airline/testing/itineraries';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  documentProblem,
  documentWarnings,
  parseDocumentNumber,
  type DocumentDetails,
} from './travel-documents.ts';

const british: DocumentDetails = {
  kind: 'passport',
  expiry: '2031-01-01',
  issuedOn: '2021-01-01',
  nationality: 'GB',
};

function returnTrip(origin: Place, destination: Place, home = '2027-06-30') {
  return [
    segmentOf(origin, destination),
    segmentOf(destination, origin, { schedDep: `${home}T10:00:00+02:00` }),
  ];
}

function warnings(changes: Partial<DocumentDetails>, flights = returnTrip('LHR', 'AGP')) {
  return documentWarnings({ ...british, ...changes }, flights).map(({ kind, date }) => `${kind} ${date}`);
}

test('a number is read however it is typed, and never half read', async () => {
  await fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9]{5,20}$/), fc.constantFrom(' ', '-', ''), (number, gap) => {
      expect(parseDocumentNumber(` ${[...number.toLowerCase()].join(gap)} `)).toBe(number);
    }),
  );
  expect(['', '1234', 'Ø1234567', '12345<678', '1'.repeat(21)].map(parseDocumentNumber)).toEqual(
    Array(5).fill(null),
  );
});

test.each([
  [null, 'none', null],
  [null, 'passport', 'missing'],
  [{ kind: 'passport', expiry: '2027-06-20' }, 'passport', 'expired'],
  [{ kind: 'passport', expiry: '2027-06-21' }, 'passport', null],
  [{ kind: 'passport', expiry: '2020-01-01' }, 'none', null],
  [{ kind: 'identity_card', expiry: '2030-01-01' }, 'passport', 'passport_needed'],
  [{ kind: 'identity_card', expiry: '2030-01-01' }, 'passport_or_identity_card', null],
] as const)('%j where the rule is %s, arriving on 20 June 2027: %s', (document, rule, expected) => {
  expect(documentProblem(document, rule, '2027-06-20')).toBe(expected);
});

test('case 28: a UK passport to Spain, 9 years 11 months old and with 4 months left after the return, is fine', () => {
  expect(warnings({ issuedOn: '2017-07-20', expiry: '2027-10-30' })).toEqual([]);
});

test('case 28: one with 2 months left says how long it must last and when to renew by', () => {
  expect(documentWarnings({ ...british, expiry: '2027-08-30' }, returnTrip('LHR', 'AGP'))).toEqual([
    { kind: 'schengen_validity', date: '2027-09-30', renewBy: '2027-06-20', city: 'Málaga' },
  ]);
});

test('case 28: an EU identity card does for OSL to CPH', () => {
  const flights = [segmentOf('OSL', 'CPH', { documentRule: 'passport_or_identity_card' })];
  expect(warnings({ kind: 'identity_card', nationality: 'DE', expiry: '2027-06-21' }, flights)).toEqual([]);
  expect(warnings({ kind: 'identity_card', nationality: 'US' }, flights)).toEqual([
    'card_not_european 2027-06-20',
  ]);
});

test('the two tests of a visitor’s passport turn on their exact days, each by itself', () => {
  expect(warnings({ expiry: '2027-09-30', issuedOn: '2017-06-21' })).toEqual([]);
  expect(warnings({ expiry: '2027-09-29', issuedOn: '2017-06-20' })).toEqual([
    'schengen_validity 2027-09-30',
    'schengen_age 2017-06-20',
  ]);
  expect(warnings({ expiry: '2028-01-01' }, returnTrip('LHR', 'AGP', '2027-11-30'))).toEqual([
    'schengen_validity 2028-02-29',
  ]);
});

test('Europeans, domestic flights and flights outside Schengen get no such warning', () => {
  expect(warnings({ expiry: '2027-07-01', nationality: 'IE' })).toEqual([]);
  expect(warnings({ expiry: '2027-07-01' }, returnTrip('OSL', 'BGO'))).toEqual([]);
  expect(warnings({ expiry: '2027-07-01' }, returnTrip('LHR', 'EWR'))).toEqual([]);
});

test('a passport that runs out before the way home is caught before the way out', () => {
  expect(warnings({ expiry: '2027-06-25', nationality: 'NO' })).toEqual(['expired 2027-06-30']);
});
