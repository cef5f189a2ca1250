import type { Order } from '@airline/domain/order';
import { isFlown, nextFlightFirst, validPasses, withdrawnPasses, type Pass } from '@airline/domain/pass';
import type { Instant } from '@airline/domain/time';
import { shownSegments, type Segment, type Trip } from '@airline/domain/trip';

export interface TripFolder {
  trip: Trip;
  /** The next flight, or the first if all have been flown. */
  next: Segment;
  /** Whether that flight is still to come and nobody has a pass for it. */
  awaitsPass: boolean;
  /** Flights with valid passes, the next first, and then those whose passes were withdrawn. */
  flights: { segment: Segment; passes: Pass[] }[];
  receipts: Order[];
}

/** Each trip's documents, with the trip whose flight is next on top. */
export function foldersOf(trips: Trip[], receipts: Order[], now: Instant): TripFolder[] {
  const sooner = nextFlightFirst(now);
  const folders = trips.flatMap((trip): TripFolder[] => {
    const [next] = [...shownSegments(trip)].sort(sooner);
    if (!next) return [];
    const valid = validPasses(trip).sort((one, other) => sooner(one.segment, other.segment));
    const passes = [...valid, ...withdrawnPasses(trip)];
    const flights = [...new Set(passes.map(({ segment }) => segment))].map((segment) => ({
      segment,
      passes: passes.filter((pass) => pass.segment === segment),
    }));
    const toCome = trip.segments.includes(next) && next.flightStatus !== 'cancelled' && !isFlown(next, now);
    const awaitsPass = toCome && !valid.some(({ segment }) => segment === next);
    return [
      { trip, next, awaitsPass, flights, receipts: receipts.filter(({ tripId }) => tripId === trip.id) },
    ];
  });
  const cancelled = ({ trip }: TripFolder): number => Number(trip.status === 'cancelled');
  return folders.sort((one, other) => cancelled(one) - cancelled(other) || sooner(one.next, other.next));
}
