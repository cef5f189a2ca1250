import { segmentsOfSlice } from './disruption.ts';
import { expectedArrival } from './flight.ts';
import { instantOf, MINUTE } from './time.ts';
import type { FormerSegment, Itinerary, Segment } from './trip.ts';

/** One direction of travel as the law sees it: what was promised, beside what the party ends up with. */
export interface Journey {
  /** The flights that the party holds, or held last before taking a refund. */
  flights: Segment[];
  first: Segment;
  final: Segment;
  /** The flights that the airline had to replace, earliest replacement first. */
  replaced: FormerSegment[];
  /** The flights that the party was to leave and arrive on before any was replaced. */
  promisedFirst: Segment | FormerSegment;
  promisedFinal: Segment | FormerSegment;
  /** The first flight to have been cancelled, whether or not it has been replaced since. */
  cancelled: Segment | undefined;
  refunded: boolean;
  /** Null while no flight will get the party there. */
  arrivesAt: number | null;
  arrivalDelayMinutes: number | null;
}

/** Null for a direction that the party gave up by choice. A change by choice makes a new promise, so it leaves no trace here. */
export function journeyOf(trip: Itinerary, sliceId: string): Journey | null {
  const ended = trip.formerSegments
    .filter((segment) => segment.sliceId === sliceId && segment.endedBy === 'disruption')
    .sort(
      (a, b) => instantOf(a.endedAt) - instantOf(b.endedAt) || instantOf(a.schedDep) - instantOf(b.schedDep),
    );
  const replaced = ended.filter((segment) => segment.outcome === 'replaced');
  const givenUp = ended.filter((segment) => segment.outcome === 'refunded');
  const flights = [...segmentsOfSlice(trip, sliceId), ...givenUp];
  const [first, final] = [flights[0], flights.at(-1)];
  if (!first || !final) return null;

  const isCancelled = (segment: Segment): boolean => segment.flightStatus === 'cancelled';
  const promisedFinal = replaced.find((segment) => segment.destination === final.destination) ?? final;
  // Nobody reaches the end before each of their flights has landed, whatever the last one's estimate says.
  const arrivesAt =
    givenUp.length > 0 || flights.some(isCancelled) ? null : Math.max(...flights.map(expectedArrival));
  return {
    flights,
    first,
    final,
    replaced,
    promisedFirst: replaced.find((segment) => segment.origin === first.origin) ?? first,
    promisedFinal,
    cancelled: [...replaced, ...flights].find(isCancelled),
    refunded: givenUp.length > 0,
    arrivesAt,
    arrivalDelayMinutes:
      arrivesAt === null
        ? null
        : Math.max(0, Math.floor((arrivesAt - instantOf(promisedFinal.schedArr)) / MINUTE)),
  };
}
