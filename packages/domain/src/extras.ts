import type { PassengerType } from './ages.ts';
import { hasLeft, type FlightStatus } from './flight.ts';
import { sumOf } from './money.ts';
import type { Policy } from './policy.ts';
import type { Seat, SeatMap } from './seat-map.ts';
import { instantOf, type Instant } from './time.ts';
import type { AncillaryKind, Itinerary, Segment } from './trip.ts';

/** One extra that a passenger asks for on one flight. */
export interface ExtraChoice {
  kind: AncillaryKind;
  passengerId: string;
  flightId: string;
  seatCode: string | null;
  /** Bags to add to those already bought; otherwise 1. */
  quantity: number;
}

export interface OwnedExtra extends ExtraChoice {
  /** For one. For a seat, all that was paid across changes. */
  priceMinor: number;
}

/** What is on sale with one flight, at the prices of the fare in question. Null means that it is not. */
export interface FlightServices {
  flightId: string;
  seatMap: SeatMap | null;
  bagPriceMinor: number | null;
  fastTrackPriceMinor: number | null;
}

/** As much of a flight as decides whether it sells extras. */
export interface SellingFlight {
  flightId: string;
  flightStatus: FlightStatus;
  partnerOperated: boolean;
  checkInClosesAt: Instant;
  travellers: readonly { passengerId: string; type: PassengerType }[];
}

export interface ExtrasOnSale {
  flights: readonly SellingFlight[];
  services: readonly FlightServices[];
  owned: readonly OwnedExtra[];
}

export type NoExtrasReason = 'flight_cancelled' | 'partner_flight' | 'closed';

export interface ExtraProblem {
  /** The airline contract's name for the refusal. */
  code: 'extras_closed' | 'extra_unavailable' | 'too_many_bags' | 'seat_not_allowed' | 'invalid_request';
  /** For engineers. */
  detail: string;
  choice: ExtraChoice;
}

type Slot = Pick<ExtraChoice, 'kind' | 'passengerId' | 'flightId'>;

export function sellingFlightOf(segment: Segment): SellingFlight {
  return {
    flightId: segment.flightId,
    flightStatus: segment.flightStatus,
    partnerOperated: segment.operatedBy !== null,
    checkInClosesAt: instantOf(segment.checkInClosesAt),
    travellers: segment.travellers,
  };
}

export function ownedExtrasOf(trip: Itinerary): OwnedExtra[] {
  return trip.segments.flatMap(({ id, flightId }) =>
    trip.ancillaries
      .filter((item) => item.segmentId === id && item.status === 'paid')
      .map(({ kind, passengerId, seatCode, quantity, priceMinor }) => ({
        kind,
        passengerId,
        flightId,
        seatCode,
        quantity,
        priceMinor,
      })),
  );
}

/** Null while the flight sells extras, which it does until check-in closes, whoever has checked in. */
export function whyNoExtras(flight: Omit<SellingFlight, 'travellers'>, now: Instant): NoExtrasReason | null {
  if (flight.flightStatus === 'cancelled') return 'flight_cancelled';
  if (flight.partnerOperated) return 'partner_flight';
  return now >= flight.checkInClosesAt || hasLeft(flight.flightStatus) ? 'closed' : null;
}

export function inSlot<Extra extends Slot>(extras: readonly Extra[], slot: Slot): Extra[] {
  return extras.filter(
    (extra) =>
      extra.kind === slot.kind && extra.passengerId === slot.passengerId && extra.flightId === slot.flightId,
  );
}

export function quantityOf(extras: readonly ExtraChoice[], slot: Slot): number {
  return sumOf(inSlot(extras, slot), (extra) => extra.quantity);
}

/** The limit counts every purchase for the passenger and flight. */
export function bagsLeft(owned: readonly OwnedExtra[], slot: Omit<Slot, 'kind'>, policy: Policy): number {
  return Math.max(0, policy.maxExtraBags - quantityOf(owned, { ...slot, kind: 'bag' }));
}

function seatIn(seatMap: SeatMap | null, code: string | null): Seat | null | undefined {
  return seatMap?.cabins
    .flatMap((cabin) => cabin.rows)
    .filter((row) => row.number === Number.parseInt(code ?? '', 10))
    .flatMap((row) => row.blocks.flat())
    .find((seat) => seat?.code === code);
}

/** The price of one, or null when the flight does not sell it. */
export function listPriceOf(choice: ExtraChoice, services: readonly FlightServices[]): number | null {
  const onSale = services.find(({ flightId }) => flightId === choice.flightId);
  if (!onSale) return null;
  if (choice.kind === 'seat') return seatIn(onSale.seatMap, choice.seatCode)?.priceMinor ?? null;
  return choice.kind === 'bag' ? onSale.bagPriceMinor : onSale.fastTrackPriceMinor;
}

/**
 * The first reason why these extras cannot be bought together, or null.
 * Whether a seat is free, and who may sit in it, is for the seat rules to say.
 */
export function extrasProblem(
  choices: readonly ExtraChoice[],
  { flights, services, owned }: ExtrasOnSale,
  policy: Policy,
  now: Instant,
): ExtraProblem | null {
  function check(choice: ExtraChoice): [ExtraProblem['code'], string] | null {
    const flight = flights.find(({ flightId }) => flightId === choice.flightId);
    const traveller = flight?.travellers.find(({ passengerId }) => passengerId === choice.passengerId);
    if (!flight || !traveller) return ['invalid_request', 'The passenger is not on that flight.'];
    if ((choice.kind === 'seat') !== (choice.seatCode !== null))
      return ['invalid_request', 'A seat has a seatCode, and nothing else does.'];

    const closed = whyNoExtras(flight, now);
    if (closed === 'closed') return ['extras_closed', `Check-in for ${flight.flightId} has closed.`];
    if (closed || listPriceOf(choice, services) === null)
      return ['extra_unavailable', `${flight.flightId} does not sell ${choice.seatCode ?? choice.kind}.`];

    const asked = quantityOf(choices, choice);
    if (choice.kind === 'bag') {
      return asked > bagsLeft(owned, choice, policy)
        ? ['too_many_bags', `A passenger can have ${policy.maxExtraBags} extra bags on a flight.`]
        : null;
    }
    if (asked > 1) return ['invalid_request', `A passenger can have one ${choice.kind} on a flight.`];
    if (choice.kind === 'seat')
      return traveller.type === 'infant' ? ['seat_not_allowed', 'An infant travels on a lap.'] : null;
    return quantityOf(owned, choice) > 0 ? ['extra_unavailable', 'The passenger has fast track.'] : null;
  }

  for (const choice of choices) {
    const found = check(choice);
    if (found) return { code: found[0], detail: found[1], choice };
  }
  return null;
}
