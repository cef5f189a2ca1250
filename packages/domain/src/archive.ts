import { distanceKm, type Airport } from './airport.ts';
import { expectedArrival, expectedDeparture } from './flight.ts';
import { sumOf } from './money.ts';
import { HOUR, instantOf } from './time.ts';
import { shownSegments, type Segment, type Trip } from './trip.ts';

export interface PastFlight {
  tripId: string;
  segment: Segment;
  /** False for a flight that was cancelled, or given up for a refund. It is listed, and adds to no total. */
  flown: boolean;
}

export interface ArchiveYear {
  year: string;
  flights: PastFlight[];
}

/** Newest first. A flight belongs to the year on its departure airport's calendar. */
export function archiveByYear(trips: readonly Trip[]): ArchiveYear[] {
  const dated = trips.flatMap((trip) =>
    shownSegments(trip).map((segment) => ({
      at: instantOf(segment.schedDep),
      flight: {
        tripId: trip.id,
        segment,
        flown: trip.segments.length > 0 && segment.flightStatus !== 'cancelled',
      },
    })),
  );
  const years = new Map<string, ArchiveYear>();
  for (const { flight } of dated.sort((one, other) => other.at - one.at)) {
    const year = flight.segment.schedDep.slice(0, 4);
    const group = years.get(year) ?? { year, flights: [] };
    group.flights.push(flight);
    years.set(year, group);
  }
  return [...years.values()].sort((one, other) => Number(other.year) - Number(one.year));
}

export type Route = [Airport, Airport];

export interface Travels {
  flights: number;
  kilometres: number;
  hours: number;
  airports: Airport[];
  /** Each pair of airports once, whichever way it was flown. */
  routes: Route[];
}

export function travelsOf(past: readonly PastFlight[]): Travels {
  const segments = past.filter(({ flown }) => flown).map(({ segment }) => segment);
  const legs = segments.map((segment): Route => [
    segment.originAirport,
    segment.divertedTo ?? segment.destinationAirport,
  ]);
  const pairs = legs.map(
    (leg) =>
      [
        leg
          .map(({ code }) => code)
          .sort()
          .join(),
        leg,
      ] as const,
  );
  return {
    flights: segments.length,
    kilometres: Math.round(sumOf(legs, ([from, to]) => distanceKm(from, to))),
    hours: Math.round(
      sumOf(segments, (segment) => expectedArrival(segment) - expectedDeparture(segment)) / HOUR,
    ),
    airports: [...new Map(legs.flat().map((airport) => [airport.code, airport])).values()],
    routes: [...new Map(pairs).values()],
  };
}
