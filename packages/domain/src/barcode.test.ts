import { decode } from 'bcbp';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readBoardingPass } from './barcode-reader.ts';
import { encodeBoardingPass, type BoardingPassFacts } from './barcode.ts';
import { lastNameMatches } from './names.ts';

const facts: BoardingPassFacts = {
  bookingRef: 'ABC234',
  firstName: 'Bjørn',
  lastName: 'Ås',
  passengerType: 'adult',
  holdsInfant: false,
  flightNumber: 'XY12',
  origin: 'OSL',
  destination: 'LHR',
  date: '2027-01-01',
  issuedOn: '2026-12-31',
  issuer: 'XY',
  compartment: 'Y',
  seatCode: '7C',
  sequenceNumber: 25,
  ticketNumber: '999-2100000042',
  checkedBags: 2,
  fastTrack: true,
};

const decoded = (changes: Partial<BoardingPassFacts>) => {
  const { data } = decode(encodeBoardingPass({ ...facts, ...changes }), 2027);
  return { ...data, ...data?.legs?.[0] };
};

test('case 10: a pass issued on 31 December for 1 January carries day 001 and its fast-track flag', () => {
  expect(encodeBoardingPass(facts)).toBe(
    'M1AAS/BJOERN          EABC234 OSLLHRXY 0012 001Y007C0025 13B' +
      '>60B0MM6365BXY ' +
      '2A9992100000042  XY                     2PCY',
  );
  expect(decoded({})).toMatchObject({ flightDate: new Date('2027-01-01'), fastTrack: true });
  expect(decoded({ fastTrack: false }).fastTrack).toBe(false);
});

test('a pass reissued after midnight for a late flight still reads as that flight', () => {
  expect(decoded({ date: '2027-07-02', issuedOn: '2027-07-03' }).flightDate).toEqual(new Date('2027-07-02'));
});

test('infants, their adults and children are described as IATA asks', () => {
  expect(decoded({ passengerType: 'infant', seatCode: null, sequenceNumber: null })).toMatchObject({
    passengerDescription: '4',
    seatNumber: 'INF',
    checkInSequenceNumber: undefined,
  });
  expect(decoded({ holdsInfant: true }).passengerDescription).toBe('6');
  expect(decoded({ passengerType: 'child' }).passengerDescription).toBe('3');
});

test('case 3: the barcode cuts a 40-character name, keeping the slash and an initial', () => {
  const lastName = 'Featherstonehaugh-Cholmondeley-Marjoriba';
  expect(decoded({ lastName, firstName: 'Alexandra' }).passengerName).toBe('FEATHERSTONEHAUGH/AL');
  expect(decoded({ lastName: 'Wolfeschlegelsteinhausen' }).passengerName).toBe('WOLFESCHLEGELSTEIN/B');
});

test('any name gives a barcode of one length, and scanning it finds the booking again', async () => {
  const name = fc.stringMatching(/^[A-Za-zÆØÅæøåßéДмΩ][A-Za-zÆØÅæøåßéДмΩ' -]{0,39}$/);
  await fc.assert(
    fc.property(name, name, (firstName, lastName) => {
      const barcode = encodeBoardingPass({ ...facts, firstName, lastName });
      expect(barcode).toMatch(/^[ -~]{119}$/);
      const scanned = readBoardingPass(barcode)!;
      expect(scanned.bookingRef).toBe('ABC234');
      expect(lastNameMatches(scanned.lastName, lastName)).toBe(true);
    }),
  );
});

test.each([
  ['M1Berg/Ida            EQ7RT2M TRDOSLDY 0751 040', ['Q7RT2M', 'Berg', 'Ida']],
  ['M2VAN DER MEER/JAN MR  K2P9XW7AMSOSLKL 1143 112M', ['K2P9XW7', 'VAN DER MEER', 'JAN MR']],
  ['M1SUHARTO             EQ7RT2M CGKSINGA 0824 001Y', ['Q7RT2M', 'SUHARTO', '']],
])('the reader takes the reference and names from other issuers’ %s', (text, expected) => {
  const [bookingRef, lastName, firstName] = expected;
  expect(readBoardingPass(text)).toEqual({ bookingRef, lastName, firstName });
});

test.each([
  '',
  'https://borealis.example/offers/summer-in-the-north',
  'M1 motorway closed between junctions 4 and 5 until Monday',
  'M1BERG/IDA',
  `M1${' '.repeat(20)}EABC234 OSLLHRXY 0012 001`,
])('the reader refuses %j', (text) => {
  expect(readBoardingPass(text)).toBeNull();
});
