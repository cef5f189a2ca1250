import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  extrasProblem,
  type ExtraChoice,
  type FlightServices,
  type OwnedExtra,
  type SellingFlight,
} from './extras.ts';
import { canMove, PAYMENT_MOVES, PAYMENT_STATUSES } from './order.ts';
import { DEFAULT_POLICY as policy } from './policy.ts';
import { partyPrice, priceBasket } from './pricing.ts';

const flightId = 'XY2-OSL-2027-07-03';
const seat = (code: string, priceMinor: number) =>
  ({ code, priceMinor, status: 'free', extraLegroom: false, lapInfant: false }) as const;
const row = {
  number: 1,
  exit: false,
  overWing: false,
  blocks: [[seat('1A', 25_000), null, seat('1C', 9_000)]],
};
const onSale: FlightServices = {
  flightId,
  seatMap: { aircraft: 'A320', cabins: [{ name: 'Economy', deck: 0, rows: [row] }] },
  bagPriceMinor: 35_000,
  fastTrackPriceMinor: 12_000,
};
const extra = (kind: ExtraChoice['kind'], more: Partial<OwnedExtra> = {}): OwnedExtra => ({
  kind,
  passengerId: 'mother',
  flightId,
  seatCode: null,
  quantity: 1,
  priceMinor: 0,
  ...more,
});

describe('prices', () => {
  const prices = { adult: 100_000, child: 75_000, infant: 10_000 };
  const offerOn = (...dates: string[]) => ({
    prices,
    slices: [
      {
        fare: { name: 'Light' },
        flights: dates.map((date) => ({ flightNumber: 'XY2', origin: 'OSL', date })),
      },
    ],
  });
  const passengers = [
    { id: 'mother', dateOfBirth: '1990-01-01' },
    { id: 'baby', dateOfBirth: '2025-07-10' },
  ];
  const price = (basket: Partial<Parameters<typeof priceBasket>[0]>) =>
    priceBasket({ extras: [], services: [onSale], ...basket }, policy.ages);

  test("the total is each passenger's fare plus each extra times its quantity", () => {
    const extras = [extra('seat', { seatCode: '1A' }), extra('bag', { quantity: 2 }), extra('fast_track')];
    expect(price({ offers: [offerOn('2027-07-03')], passengers, extras }).totalMinor).toBe(217_000);
    expect(partyPrice(prices, { adults: 2, children: 1, infants: 1 })).toBe(285_000);
  });

  test("case 25: an infant who turns two pays a child's fare on the way home", () => {
    const { lines } = price({ offers: [offerOn('2027-07-03'), offerOn('2027-07-10')], passengers });
    expect(lines.map((line) => line.priceMinor)).toEqual([100_000, 10_000, 100_000, 75_000]);
    expect(price({ offers: [offerOn('2027-07-09', '2027-07-10')], passengers }).totalMinor).toBe(175_000);
  });

  test.each([
    ['1A', 9_000, 16_000],
    ['1C', 25_000, 0],
    ['1C', 0, 9_000],
  ])('moving to %s after paying %i costs %i', (seatCode, paid, cost) => {
    const owned = [extra('seat', { seatCode: '9F', priceMinor: paid }), extra('bag', { priceMinor: 35_000 })];
    expect(price({ extras: [extra('seat', { seatCode })], owned }).totalMinor).toBe(cost);
  });
});

describe('extras', () => {
  const CLOSES = Date.parse('2027-07-03T08:00:00Z');
  const flight: SellingFlight = {
    flightId,
    flightStatus: 'delayed',
    partnerOperated: false,
    checkInClosesAt: CLOSES,
    travellers: [
      { passengerId: 'mother', type: 'adult' },
      { passengerId: 'baby', type: 'infant' },
    ],
  };
  interface Setting {
    flight?: Partial<SellingFlight>;
    services?: Partial<FlightServices>;
    owned?: OwnedExtra[];
    now?: number;
  }
  const refusal = (choices: ExtraChoice[], { owned = [], now = CLOSES - 1, ...changes }: Setting) =>
    extrasProblem(
      choices,
      { flights: [{ ...flight, ...changes.flight }], services: [{ ...onSale, ...changes.services }], owned },
      policy,
      now,
    )?.code;

  test.each<[string, ExtraChoice[], Setting, string | undefined]>([
    ['a bag in the last moment', [extra('bag')], {}, undefined],
    ['a bag once check-in has closed', [extra('bag')], { now: CLOSES }, 'extras_closed'],
    ['a cancelled flight', [extra('bag')], { flight: { flightStatus: 'cancelled' } }, 'extra_unavailable'],
    [
      "case 24: a partner's flight",
      [extra('bag')],
      { flight: { partnerOperated: true } },
      'extra_unavailable',
    ],
    [
      'fast track where there is none',
      [extra('fast_track')],
      { services: { fastTrackPriceMinor: null } },
      'extra_unavailable',
    ],
    ['fast track again', [extra('fast_track')], { owned: [extra('fast_track')] }, 'extra_unavailable'],
    ['fast track twice at once', [extra('fast_track'), extra('fast_track')], {}, 'invalid_request'],
    [
      'a seat for an infant',
      [extra('seat', { passengerId: 'baby', seatCode: '1A' })],
      {},
      'seat_not_allowed',
    ],
    ['a seat that is not there', [extra('seat', { seatCode: '1B' })], {}, 'extra_unavailable'],
    ['a stranger', [extra('bag', { passengerId: 'other' })], {}, 'invalid_request'],
  ])('%s', (_, choices, setting, code) => expect(refusal(choices, setting)).toBe(code));

  test('bags count across purchases, however they are split', async () => {
    const counts = fc.array(fc.integer({ min: 1, max: 3 }), { maxLength: 3 });
    const bags = (split: number[]) => split.map((quantity) => extra('bag', { quantity }));
    await fc.assert(
      fc.property(counts, counts, (before, more) => {
        const all = [...before, ...more, 1].reduce((sum, count) => sum + count);
        expect(refusal(bags([...more, 1]), { owned: bags(before) })).toBe(
          all > 3 ? 'too_many_bags' : undefined,
        );
      }),
    );
  });
});

test('a payment only ever moves forward, so no card is sent twice', () => {
  PAYMENT_STATUSES.forEach((later, at) => {
    for (const earlier of PAYMENT_STATUSES.slice(0, at + 1))
      expect(canMove(PAYMENT_MOVES, later, earlier)).toBe(false);
  });
});
