import { cancelled, delayed, DEPARTURE, later, segmentOf, tripOf } from '@airline/testing/itineraries';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkInStateOf, segmentForCheckIn, segmentsCheckedInWith } from './check-in.ts';
import { connectionBetween } from './connections.ts';
import { disruptionOf, unflownFlights } from './disruption.ts';
import { changeCostMinor, refundByChoiceMinor } from './fare-rules.ts';
import { DEFAULT_POLICY as policy } from './policy.ts';
import { instantOf } from './time.ts';

const feeder = segmentOf('BGO', 'OSL');
const onwardAfter = (minutes: number) =>
  segmentOf('OSL', 'TOS', { schedDep: later(feeder.schedArr, minutes) });
const onward = onwardAfter(70);

test.each([
  [0, 70, 'safe'],
  [20, 50, 'safe'],
  [21, 49, 'at_risk'],
  [35, 35, 'at_risk'],
  [36, 34, 'broken'],
  [100, -30, 'broken'],
])('a 70-minute connection with the first flight %d late leaves %d and is %s', (late, minutesLeft, state) => {
  expect(connectionBetween(delayed(feeder, late), onward, policy)).toMatchObject({ minutesLeft, state });
});

test('a connection mends when the next flight is late too, and a short one is safe as sold', () => {
  expect(connectionBetween(delayed(feeder, 60), delayed(onward, 45), policy).state).toBe('safe');
  expect(connectionBetween(feeder, onwardAfter(30), policy).state).toBe('safe');
});

test.each([
  [179, null],
  [180, { kind: 'long_delay', refundable: false }],
  [299, { kind: 'long_delay', refundable: false }],
  [300, { kind: 'long_delay', refundable: true }],
])('a delay of %d minutes gives %j', (minutes, expected) => {
  const flight = delayed(feeder, minutes);
  expect(disruptionOf([flight], policy)).toEqual(expected && { ...expected, flight });
});

test('a cancellation comes before a broken connection, and a flight that has left entitles to nothing', () => {
  expect(disruptionOf([delayed(feeder, 60), cancelled(onward)], policy)).toMatchObject({ kind: 'cancelled' });
  expect(disruptionOf([delayed(feeder, 60), onward], policy)).toMatchObject({
    kind: 'broken_connection',
    flight: onward,
  });
  expect(disruptionOf([delayed(feeder, 400, { flightStatus: 'departed' })], policy)).toBeNull();
});

test('a connection that left before the party landed is still to be flown', () => {
  const gone = { ...onward, flightStatus: 'departed' as const };
  const landed = (late: number) => delayed(feeder, late, { flightStatus: 'landed' });
  expect(unflownFlights([landed(71), gone], policy)).toEqual([gone]);
  expect(disruptionOf([landed(71), gone], policy)?.kind).toBe('broken_connection');
  expect(disruptionOf([landed(40), gone], policy)).toBeNull();
});

const party = [{ type: 'adult' }, { type: 'child' }, { type: 'infant' }] as const;

test('a change costs a fee for each seat and any rise in fare', () => {
  const slice = { fare: { changeFeeMinor: 300, refundFeeMinor: null }, party, paidMinor: 2000 };
  expect([changeCostMinor(slice, 2500), changeCostMinor(slice, 1500)]).toEqual([1100, 600]);
  expect(changeCostMinor({ ...slice, fare: { changeFeeMinor: null, refundFeeMinor: 0 } }, 2500)).toBeNull();
});

test('a refund by choice is what was paid less a fee for each seat, and never below nothing', async () => {
  const refund = (refundFeeMinor: number | null, paidMinor: number) =>
    refundByChoiceMinor({ fare: { changeFeeMinor: 0, refundFeeMinor }, party, paidMinor });
  expect([refund(300, 2000), refund(0, 2000), refund(null, 2000)]).toEqual([1400, 2000, 0]);
  await fc.assert(
    fc.property(fc.nat(), fc.nat(), (fee, paid) => refund(fee, paid) >= 0 && refund(fee, paid) <= paid),
  );
});

test("connections are checked in together, as far as a partner's flight", () => {
  const partner = { ...onward, operatedBy: { code: 'ZZ', name: 'Partner Air', checkInUrl: null } };
  const home = segmentOf('TOS', 'BGO', { sliceId: 'home', schedDep: later(DEPARTURE, 600) });
  expect(segmentsCheckedInWith(tripOf([feeder, onward, home]), feeder)).toEqual([feeder, onward]);
  expect(segmentsCheckedInWith(tripOf([feeder, partner]), feeder)).toEqual([feeder]);
  expect(checkInStateOf(tripOf([feeder, partner]), partner, instantOf(DEPARTURE))).toBe('with_partner');
});

test('check-in turns to the way home once the way out has closed', () => {
  const home = segmentOf('OSL', 'BGO', { sliceId: 'home', schedDep: later(DEPARTURE, 600) });
  const at = (minutes: number) =>
    segmentForCheckIn(tripOf([feeder, home]), instantOf(later(DEPARTURE, minutes)));
  expect([at(-3000), at(-46), at(-45)]).toEqual([feeder, feeder, home]);
});
