import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ageOn, passengerTypeOn } from './ages.ts';
import { checkInStatus, checkInWindow } from './check-in-window.ts';
import { formatDate, formatDayShift, formatDuration, formatMoney } from './format.ts';
import { DEFAULT_POLICY } from './policy.ts';
import {
  addDays,
  DAY,
  dayShift,
  daysBetween,
  HOUR,
  instantOf,
  isCalendarDate,
  MINUTE,
  minutesBetween,
  offsetMinutesOf,
  withOffset,
} from './time.ts';
import { completesAt } from './trip.ts';

test('case 5: Tokyo 19:53 to Newark 18:59 on the same day lasts 13 h 06', () => {
  const times = ['2027-11-09T19:53:00+09:00', '2027-11-09T18:59:00-05:00'] as const;
  expect(formatDuration(minutesBetween(...times), 'en')).toBe('13 h 06');
  expect(formatDayShift(dayShift(...times))).toBe('');
});

test('case 7: 23:10 to 05:10 is +1', () => {
  expect(formatDayShift(dayShift('2027-05-01T23:10:00+02:00', '2027-05-02T05:10:00+02:00'))).toBe('+1');
});

test('an instant survives being written with any offset', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 0, max: 4e9 }), fc.integer({ min: -48, max: 56 }), (seconds, quarters) => {
      const time = withOffset(seconds * 1000, quarters * 15);
      expect([instantOf(time), offsetMinutesOf(time)]).toEqual([seconds * 1000, quarters * 15]);
    }),
  );
});

test('adding days and counting them agree', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: -40_000, max: 40_000 }), (days) => {
      const date = addDays('2027-03-28', days);
      expect([isCalendarDate(date), daysBetween('2027-03-28', date)]).toEqual([true, days]);
    }),
  );
  expect(['2027-02-29', '2027-13-01', '2027-1-1', ''].filter(isCalendarDate)).toEqual([]);
});

test.each([
  [24 * HOUR + 1, 'not_open'],
  [24 * HOUR, 'open'],
  [45 * MINUTE + 1, 'open'],
  [45 * MINUTE, 'closed'],
])('%i ms before departure, check-in is %s', (before, status) => {
  const departure = instantOf('2027-06-01T10:00:00Z');
  const window = checkInWindow(departure, DEFAULT_POLICY.checkIn);
  expect(checkInStatus(window, false, departure - before)).toBe(status);
  expect(checkInStatus(window, true, departure - before)).toBe('checked_in');
});

test.each([
  ['2025-07-10', '2027-07-09', 'infant'],
  ['2025-07-10', '2027-07-10', 'child'],
  ['2015-07-10', '2027-07-09', 'child'],
  ['2015-07-10', '2027-07-10', 'adult'],
  ['2024-02-29', '2026-02-28', 'infant'],
  ['2024-02-29', '2026-03-01', 'child'],
])('born %s, on %s a passenger is an %s', (born, date, type) => {
  expect(passengerTypeOn(born, date, DEFAULT_POLICY.ages)).toBe(type);
  expect(ageOn(born, born)).toBe(0);
});

test('a trip completes a day after its last arrival, the scheduled one if that flight was cancelled', () => {
  const flight = {
    schedDep: '2027-06-01T10:00:00Z',
    schedArr: '2027-06-01T12:00:00Z',
    estDep: '2027-06-01T13:00:00Z',
    estArr: null,
  };
  expect(completesAt([{ ...flight, flightStatus: 'delayed' }])).toBe(instantOf('2027-06-01T15:00:00Z') + DAY);
  expect(completesAt([{ ...flight, flightStatus: 'cancelled' }])).toBe(instantOf(flight.schedArr) + DAY);
});

test("dates and money take the locale's form, and the currency's number of decimals", () => {
  const plain = (text: string) => text.replace(/\s/g, ' ');
  expect(formatDate('2027-01-01T00:30:00+01:00', 'en', 'medium')).toBe('1 Jan 2027');
  expect(plain(formatDate('2027-01-01', 'nb', 'long'))).toBe('fredag 1. januar 2027');
  expect([
    formatMoney(40_000, 'EUR', 'en'),
    formatMoney(1250, 'EUR', 'en'),
    formatMoney(1250, 'JPY', 'en'),
  ]).toEqual(['€400', '€12.50', 'JP¥1,250']);
  expect(plain(formatMoney(129_950, 'NOK', 'nb'))).toBe('1 299,50 kr');
});
