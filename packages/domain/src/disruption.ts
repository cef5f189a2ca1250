import { connectionsOf, type ConnectionPolicy, type FlightProgress } from './connections.ts';
import { departureDelayMinutes, hasLeft } from './flight.ts';
import type { Itinerary, Segment } from './trip.ts';

const FREE_REBOOKING_FROM_MINUTES = 3 * 60;
export const REFUND_FROM_MINUTES = 5 * 60;

/** Any disruption entitles the party to another flight for free. */
export interface Disruption<Leg = Segment> {
  kind: 'cancelled' | 'broken_connection' | 'long_delay';
  /** The flight that is cancelled, will be missed or is late. */
  flight: Leg;
  /** Whether the party may give the journey up for a full refund instead. */
  refundable: boolean;
}

/** The flights of one slice that are still to be taken. One that left before the party could reach it is among them. */
export function unflownFlights<Leg extends FlightProgress>(
  flights: readonly Leg[],
  policy: ConnectionPolicy,
): Leg[] {
  const missed = connectionsOf(flights, policy).find(({ minutesLeft }) => minutesLeft < 0)?.outbound;
  const first = flights.findIndex((flight) => flight === missed || !hasLeft(flight.flightStatus));
  return first < 0 ? [] : flights.slice(first);
}

/** What has gone wrong with one slice's flights, given in order of travel. */
export function disruptionOf<Leg extends FlightProgress>(
  flights: readonly Leg[],
  policy: ConnectionPolicy,
): Disruption<Leg> | null {
  const unflown = unflownFlights(flights, policy);
  const cancelled = unflown.find((flight) => flight.flightStatus === 'cancelled');
  if (cancelled) return { kind: 'cancelled', flight: cancelled, refundable: true };

  const broken = connectionsOf(flights, policy).find(
    ({ state, outbound }) => state === 'broken' && unflown.includes(outbound),
  );
  if (broken) return { kind: 'broken_connection', flight: broken.outbound, refundable: true };

  const [latest] = [...unflown].sort((a, b) => departureDelayMinutes(b) - departureDelayMinutes(a));
  if (!latest || departureDelayMinutes(latest) < FREE_REBOOKING_FROM_MINUTES) return null;
  return {
    kind: 'long_delay',
    flight: latest,
    refundable: departureDelayMinutes(latest) >= REFUND_FROM_MINUTES,
  };
}

export function segmentsOfSlice(trip: Pick<Itinerary, 'segments'>, sliceId: string): Segment[] {
  return trip.segments.filter((segment) => segment.sliceId === sliceId);
}

/** At most one for each slice, in order of travel. */
export function disruptionsOf(trip: Itinerary, policy: ConnectionPolicy): Disruption[] {
  return trip.slices.flatMap((slice) => disruptionOf(segmentsOfSlice(trip, slice.id), policy) ?? []);
}
