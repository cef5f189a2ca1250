import { distanceKm } from './airport.ts';
import { payingPassengers } from './fare-rules.ts';
import { departureDelayMinutes, expectedArrival, expectedDeparture, hasLeft } from './flight.ts';
import type { Money } from './money.ts';
import { compensationFor, type Compensation, type NoCompensation } from './rights-compensation.ts';
import { journeyOf, type Journey } from './rights-journey.ts';
import { bandFor, lawFor, type Law } from './rights-laws.ts';
import { atSameAirport, instantOf, MINUTE, type AirportTime, type Instant } from './time.ts';
import type { Claim, Itinerary, Passenger, Segment } from './trip.ts';

/** Something that becomes due once the party has waited until `from`. */
export interface Entitlement {
  /** Null after a cancellation, when it is due at once. */
  from: AirportTime | null;
  /** Whether the wait that has been announced reaches that far. */
  due: boolean;
}

/** What the law gives for one direction of travel. */
export interface SliceRights {
  sliceId: string;
  law: Law['name'];
  origin: string;
  destination: string;
  distanceKm: number;
  /** At the final destination, against the arrival first promised. Null while no flight will get the party there. */
  arrivalDelayMinutes: number | null;
  /** Whether the party is waiting for a late or cancelled flight, which is when meals and refunds matter. */
  waiting: boolean;
  meals: Entitlement;
  refund: Entitlement;
  /** For each paying passenger. */
  compensation: Compensation | null;
  noCompensation: NoCompensation | null;
  /** What a long delay on this journey pays, for telling travellers beforehand. */
  fullCompensation: Money;
  /** When the facts will be settled enough to claim: at once after a cancellation, otherwise on arrival. */
  claimableFrom: AirportTime | null;
}

/** Less than this counts as on time. */
const LATE_FROM_MINUTES = 15;

/** The flight that the party waits for: the worst off of those that have not left. */
function awaitedFlight({ flights, first }: Journey): Segment {
  const lateness = (flight: Segment): number =>
    flight.flightStatus === 'cancelled' ? Number.MAX_SAFE_INTEGER : departureDelayMinutes(flight);
  const ahead = flights.filter((flight) => !hasLeft(flight.flightStatus));
  return [...(ahead.length > 0 ? ahead : flights)].sort((a, b) => lateness(b) - lateness(a))[0] ?? first;
}

function afterWaiting(flight: Segment, minutes: number): Entitlement {
  const from = instantOf(flight.schedDep) + minutes * MINUTE;
  return { from: atSameAirport(from, flight.schedDep), due: expectedDeparture(flight) >= from };
}

function sliceRights(sliceId: string, journey: Journey, homeCountry: string): SliceRights | null {
  const { first, final } = journey;
  const [origin, destination] = [first.originAirport, final.destinationAirport];
  // A partner's nationality is not known, so its flights count only where the place of departure settles it.
  const law = lawFor(origin, destination, first.date, final.operatedBy ? null : homeCountry);
  if (!law) return null;

  const km = distanceKm(origin, destination);
  const band = bandFor(law, origin, destination, km);
  const outcome = compensationFor(journey, law, band);
  const awaited = awaitedFlight(journey);
  const { originAirport: from, destinationAirport: to } = awaited;
  const atOnce = awaited.flightStatus === 'cancelled' ? { from: null, due: true } : null;
  const owed = typeof outcome === 'string' ? null : outcome;
  return {
    sliceId,
    law: law.name,
    origin: origin.code,
    destination: destination.code,
    distanceKm: Math.round(km),
    arrivalDelayMinutes: journey.arrivalDelayMinutes,
    waiting:
      !journey.refunded &&
      !hasLeft(awaited.flightStatus) &&
      (atOnce !== null || departureDelayMinutes(awaited) >= LATE_FROM_MINUTES),
    meals: atOnce ?? afterWaiting(awaited, bandFor(law, from, to, distanceKm(from, to)).mealsFromMinutes),
    refund: atOnce ?? afterWaiting(awaited, law.refundFromMinutes),
    compensation: owed,
    noCompensation: typeof outcome === 'string' ? outcome : null,
    fullCompensation: { amountMinor: band.amountMinor, currency: law.currency },
    claimableFrom:
      owed?.ground === 'delay' && final.flightStatus !== 'landed'
        ? atSameAirport(expectedArrival(final), final.schedArr)
        : null,
  };
}

/** The rights for each direction that EU261 or UK261 covers. `homeCountry` is the airline's. */
export function rightsOf(trip: Itinerary, homeCountry: string): SliceRights[] {
  return trip.slices.flatMap(({ id }) => {
    const journey = journeyOf(trip, id);
    return (journey && sliceRights(id, journey, homeCountry)) ?? [];
  });
}

export function canClaim(rights: SliceRights, now: Instant): boolean {
  return (
    rights.compensation !== null && (rights.claimableFrom === null || instantOf(rights.claimableFrom) <= now)
  );
}

export function latestClaim(trip: Pick<Itinerary, 'claims'>, sliceId: string): Claim | undefined {
  const claims = trip.claims.filter((claim) => claim.sliceId === sliceId);
  return claims.find((claim) => claim.status !== 'rejected') ?? claims.at(-1);
}

/** Who a claim is for, and what it comes to for them all. */
export function claimOf(
  trip: Itinerary,
  { sliceId, compensation }: SliceRights,
): (Money & { passengers: Passenger[] }) | null {
  const journey = journeyOf(trip, sliceId);
  if (!journey || !compensation) return null;
  const paying = payingPassengers(journey.first.travellers).map(({ passengerId }) => passengerId);
  const passengers = trip.passengers.filter(({ id }) => paying.includes(id));
  return {
    passengers,
    amountMinor: compensation.amountMinor * passengers.length,
    currency: compensation.currency,
  };
}
