import {
  airportAt,
  cancelled,
  delayed,
  DEPARTURE,
  ended,
  later,
  segmentOf,
  tripOf,
  type Place,
} from '@airline/testing/itineraries';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { announcementsBetween, describeAnnouncement } from './announcements.ts';
import { canClaim, rightsOf } from './rights.ts';
import { summariseRights } from './rights-words.ts';
import { instantOf } from './time.ts';
import type { Segment, Trip } from './trip.ts';

const DAY = 24 * 60;
const rights = (trip: Trip, homeCountry = 'NO') => rightsOf(trip, homeCountry)[0];

function outcome(trip: Trip, homeCountry?: string): string {
  const found = rights(trip, homeCountry);
  if (!found?.compensation) return found?.noCompensation ?? 'no law';
  return `${found.compensation.currency} ${found.compensation.amountMinor / 100}`;
}

/** A flight due south, of an exact length. */
function flightOf(km: number, from: string, to: string): Segment {
  const degrees = (km / 6371.0088) * (180 / Math.PI);
  const north = { ...airportAt('OSL'), country: from };
  return segmentOf('OSL', 'AGP', {
    originAirport: north,
    destinationAirport: { ...north, code: 'AGP', country: to, latitude: north.latitude - degrees },
  });
}

describe('a delay', () => {
  test.each([
    [1499.9, 'NO', 'MA', 179, 'delay_too_short'],
    [1499.9, 'NO', 'MA', 180, 'EUR 250'],
    [1500.1, 'NO', 'MA', 179, 'delay_too_short'],
    [1500.1, 'NO', 'MA', 180, 'EUR 400'],
    [3499.9, 'NO', 'MA', 240, 'EUR 400'],
    [3500.1, 'NO', 'MA', 179, 'delay_too_short'],
    [3500.1, 'NO', 'MA', 180, 'EUR 300'],
    [3500.1, 'NO', 'MA', 239, 'EUR 300'],
    [3500.1, 'NO', 'MA', 240, 'EUR 600'],
    [3500.1, 'NO', 'ES', 180, 'EUR 400'],
    [3500.1, 'NO', 'ES', 240, 'EUR 400'],
    [1499.9, 'GB', 'MA', 179, 'delay_too_short'],
    [1499.9, 'GB', 'MA', 180, 'GBP 220'],
    [1500.1, 'GB', 'MA', 180, 'GBP 350'],
    [3499.9, 'GB', 'MA', 240, 'GBP 350'],
    [3500.1, 'GB', 'MA', 239, 'GBP 260'],
    [3500.1, 'GB', 'MA', 240, 'GBP 520'],
  ])('%d km from %s to %s, %d minutes late: %s', (km, from, to, minutes, expected) => {
    expect(outcome(tripOf([delayed(flightOf(km, from, to), minutes)]))).toBe(expected);
  });

  test.each([
    [1499.9, 'MA', 120],
    [1500.1, 'MA', 180],
    [3499.9, 'MA', 180],
    [3500.1, 'MA', 240],
    [3500.1, 'ES', 180],
  ])('%d km to %s: meals from %d minutes, a refund from 300', (km, to, meals) => {
    const after = (minutes: number) => rights(tripOf([delayed(flightOf(km, 'NO', to), minutes)]))!;
    expect(after(meals - 1).meals).toEqual({ from: later(DEPARTURE, meals), due: false });
    expect(after(meals).meals.due).toBe(true);
    expect(after(299).refund).toEqual({ from: later(DEPARTURE, 300), due: false });
    expect(after(300).refund.due).toBe(true);
  });

  test.each<[Place, Place, string, string]>([
    ['OSL', 'LHR', 'NO', 'EUR 250'],
    ['LHR', 'OSL', 'NO', 'GBP 220'],
    ['OSL', 'LPA', 'NO', 'EUR 400'],
    ['OSL', 'EWR', 'US', 'EUR 600'],
    ['EWR', 'OSL', 'NO', 'EUR 600'],
    ['EWR', 'OSL', 'US', 'no law'],
    ['EWR', 'LHR', 'GB', 'GBP 520'],
    ['EWR', 'LHR', 'US', 'no law'],
    ['EWR', 'BKK', 'NO', 'no law'],
  ])('%s to %s on an airline of %s: %s', (origin, destination, homeCountry, expected) => {
    expect(outcome(tripOf([delayed(segmentOf(origin, destination), 300)]), homeCountry)).toBe(expected);
  });

  test("a partner's flight into Europe claims nothing, and one out of it does", () => {
    const operatedBy = { code: 'ZZ', name: 'Partner Air', checkInUrl: null };
    expect(outcome(tripOf([delayed(segmentOf('EWR', 'OSL', { operatedBy }), 300)]))).toBe('no law');
    expect(outcome(tripOf([delayed(segmentOf('OSL', 'EWR', { operatedBy }), 300)]))).toBe('EUR 600');
  });

  test('counts at arrival, whatever the departure did', () => {
    const flight = segmentOf('OSL', 'BGO');
    expect(outcome(tripOf([delayed(flight, 200, { estArr: later(flight.schedArr, 179) })]))).toBe(
      'delay_too_short',
    );
    expect(outcome(tripOf([delayed(flight, 100, { estArr: later(flight.schedArr, 180) })]))).toBe('EUR 250');
  });

  test('counts at the final destination, over the distance from end to end', () => {
    const [feeder, onward] = [
      segmentOf('BGO', 'OSL'),
      segmentOf('OSL', 'AGP', { schedDep: later(DEPARTURE, 480) }),
    ];
    expect(outcome(tripOf([delayed(feeder, 200), onward]))).toBe('delay_too_short');
    expect(outcome(tripOf([feeder, delayed(onward, 180)]))).toBe('EUR 400');
  });

  test('a missed connection counts against the arrival first promised, with the cause of the late flight', () => {
    const missed = segmentOf('OSL', 'TOS', { schedDep: later(DEPARTURE, 170) });
    const rebooked = (minutes: number, cause: Segment['cause']) =>
      tripOf(
        [
          delayed(segmentOf('BGO', 'OSL'), 60, { cause }),
          segmentOf('OSL', 'TOS', { schedDep: later(missed.schedDep, minutes) }),
        ],
        { formerSegments: [ended(missed)] },
      );
    expect(outcome(rebooked(179, 'airline'))).toBe('delay_too_short');
    expect(outcome(rebooked(180, 'airline'))).toBe('EUR 250');
    expect(outcome(rebooked(180, 'extraordinary'))).toBe('extraordinary');
  });

  test.each([
    ['unknown', 'landed', false],
    ['airline', 'delayed', false],
    ['airline', 'landed', true],
  ] as const)('with cause %s and the flight %s, certain is %s', (cause, flightStatus, certain) => {
    const trip = tripOf([delayed(segmentOf('OSL', 'BGO'), 200, { cause, flightStatus })]);
    expect(rights(trip)?.compensation?.certain).toBe(certain);
  });

  test('can be claimed from the arrival on', () => {
    const found = rights(tripOf([delayed(segmentOf('OSL', 'BGO'), 200)]))!;
    const arrival = instantOf(later(DEPARTURE, 320));
    expect([canClaim(found, arrival - 1), canClaim(found, arrival)]).toEqual([false, true]);
  });

  test('pays nothing to those who took a refund, changed by choice, or were moved two weeks ahead', () => {
    const flight = segmentOf('OSL', 'BGO');
    const next = segmentOf('OSL', 'BGO', { schedDep: later(DEPARTURE, DAY) });
    const movedWith = (notice: number) => ended(flight, { endedAt: later(DEPARTURE, -notice) });
    expect(
      outcome(tripOf([], { formerSegments: [ended(delayed(flight, 400), { outcome: 'refunded' })] })),
    ).toBe('not_travelled');
    expect(outcome(tripOf([next], { formerSegments: [ended(flight, { endedBy: 'choice' })] }))).toBe(
      'delay_too_short',
    );
    expect(outcome(tripOf([next], { formerSegments: [movedWith(14 * DAY)] }))).toBe('delay_too_short');
    expect(outcome(tripOf([next], { formerSegments: [movedWith(14 * DAY - 1)] }))).toBe('EUR 250');
  });

  test('a longer delay never pays less', async () => {
    const amount = (km: number, minutes: number) =>
      rights(tripOf([delayed(flightOf(km, 'NO', 'MA'), minutes)]))?.compensation?.amountMinor ?? 0;
    await fc.assert(
      fc.property(fc.integer({ min: 50, max: 12_000 }), fc.nat(600), fc.nat(600), (km, minutes, more) => {
        expect(amount(km, minutes + more)).toBeGreaterThanOrEqual(amount(km, minutes));
      }),
    );
  });
});

describe('a cancellation', () => {
  const rebooked = (destination: Place, notice: number, earlier: number, late: number) => {
    const flight = segmentOf('OSL', destination);
    const replacement = segmentOf('OSL', destination, {
      schedDep: later(DEPARTURE, -earlier),
      schedArr: later(flight.schedArr, late),
    });
    return tripOf([replacement], { formerSegments: [ended(cancelled(flight, notice))] });
  };

  test.each<[Place, number, number, number, string]>([
    ['BGO', 14 * DAY, 0, 600, 'ample_notice'],
    ['BGO', 14 * DAY - 1, 0, 600, 'EUR 250'],
    ['BGO', 7 * DAY, 120, 239, 'close_replacement'],
    ['BGO', 7 * DAY, 121, 239, 'EUR 250'],
    ['BGO', 7 * DAY, 120, 240, 'EUR 250'],
    ['BGO', 7 * DAY - 1, 120, 239, 'EUR 250'],
    ['BGO', 7 * DAY - 1, 60, 119, 'close_replacement'],
    ['BGO', 7 * DAY - 1, 61, 119, 'EUR 125'],
    ['BGO', 7 * DAY - 1, 60, 120, 'EUR 250'],
    ['AGP', 60, 0, 179, 'EUR 200'],
    ['AGP', 60, 0, 180, 'EUR 400'],
    ['EWR', 60, 0, 239, 'EUR 300'],
    ['EWR', 60, 0, 240, 'EUR 600'],
  ])(
    'to %s with %d minutes of notice, leaving %d earlier and arriving %d later: %s',
    (to, notice, earlier, late, expected) => {
      expect(outcome(rebooked(to, notice, earlier, late))).toBe(expected);
    },
  );

  test('before any rebooking, and after a refund, turns on the notice and the cause', () => {
    const flight = segmentOf('OSL', 'BGO');
    expect(outcome(tripOf([cancelled(flight, 14 * DAY)]))).toBe('ample_notice');
    expect(outcome(tripOf([cancelled(flight, 14 * DAY - 1)]))).toBe('EUR 250');
    expect(outcome(tripOf([{ ...cancelled(flight), cause: 'extraordinary' }]))).toBe('extraordinary');
    expect(outcome(tripOf([], { formerSegments: [ended(cancelled(flight), { outcome: 'refunded' })] }))).toBe(
      'EUR 250',
    );
  });

  test('that pays nothing leaves the right to a punctual replacement', () => {
    const trip = rebooked('BGO', 20 * DAY, 0, 600);
    const [replacement] = trip.segments;
    expect(outcome({ ...trip, segments: [delayed(replacement!, 180)] })).toBe('EUR 250');
  });

  test('on the way out leaves the way home alone', () => {
    const home = segmentOf('BGO', 'OSL', { sliceId: 'home', schedDep: later(DEPARTURE, 3 * DAY) });
    const found = rightsOf(tripOf([cancelled(segmentOf('OSL', 'BGO')), home]), 'NO');
    expect(found.map(({ compensation }) => compensation?.amountMinor)).toEqual([250_00, undefined]);
  });
});

test('rights are summed up in a line', () => {
  const summary = (segment: Segment) => summariseRights(rights(tripOf([segment]))!, 'en');
  expect(summary(delayed(segmentOf('OSL', 'AGP'), 200))).toBe(
    'Meals from 15:30. Refund from 17:30. Possibly €400 each.',
  );
  expect(summary(cancelled(segmentOf('OSL', 'BGO')))).toBe(
    'Meals while you wait. A new flight or a refund. Possibly €250 each.',
  );
  expect(summary(delayed(segmentOf('OSL', 'BGO'), 200, { flightStatus: 'landed', cause: 'airline' }))).toBe(
    '€250 each is owed.',
  );
  expect(summary(segmentOf('OSL', 'BGO'))).toBe('');
});

test('the record holds what bears on a right, and nothing else', () => {
  const flight = segmentOf('OSL', 'BGO');
  const said = (before: Segment, after: Segment) =>
    announcementsBetween(before, after).map((item) => describeAnnouncement(item, 'en'));
  expect(said(flight, { ...flight, gate: 'A2', estDep: flight.schedDep, flightStatus: 'boarding' })).toEqual(
    [],
  );
  expect(said(flight, delayed(flight, 90))).toEqual(['Expected to leave 20 Jun 14:00']);
  expect(said(delayed(flight, 90), { ...cancelled(flight), cause: 'airline' })).toEqual([
    'Cancelled',
    'Cause given: within the airline’s control',
  ]);
});
