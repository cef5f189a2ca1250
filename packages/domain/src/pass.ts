import { expectedArrival, expectedDeparture, hasLeft } from './flight.ts';
import type { Instant } from './time.ts';
import {
  findSegment,
  validPass,
  type Itinerary,
  type Passenger,
  type Segment,
  type TripDocument,
} from './trip.ts';

/** A boarding pass with all that is printed on it. */
export interface Pass {
  bookingRef: string;
  document: TripDocument;
  passenger: Passenger;
  segment: Segment;
}

export function passOf(trip: Itinerary, documentId: string | null | undefined): Pass | undefined {
  const document = trip.documents.find(({ id, kind }) => id === documentId && kind === 'boarding_pass');
  const passenger = trip.passengers.find(({ id }) => id === document?.passengerId);
  const segment = document && findSegment(trip, document.segmentId);
  return passenger && segment && { bookingRef: trip.bookingRef, document, passenger, segment };
}

/** In order of travel, and for each flight in the booking's order of passengers. */
export function validPasses(trip: Itinerary): Pass[] {
  return trip.segments.flatMap((segment) =>
    trip.passengers.flatMap((passenger) => {
      const document = validPass(trip, passenger.id, segment.id);
      return document ? [{ bookingRef: trip.bookingRef, document, passenger, segment }] : [];
    }),
  );
}

/** One pass for each passenger and flight that has had any: the valid one, or else the last that was issued. */
export function latestPasses(trip: Itinerary): Pass[] {
  const latest = new Map<string, TripDocument>();
  for (const document of trip.documents.filter(({ kind }) => kind === 'boarding_pass')) {
    const holder = `${document.passengerId} ${document.segmentId}`;
    if (!latest.get(holder)?.valid) latest.set(holder, document);
  }
  return [...latest.values()].flatMap(({ id }) => passOf(trip, id) ?? []);
}

/** The pass that stands in this one's place today. That is the same one while it is valid, or if nothing has replaced it. */
export function currentPass(trip: Itinerary, documentId: string): Pass | undefined {
  const pass = passOf(trip, documentId);
  if (!pass || pass.document.valid) return pass;
  return (
    passOf(trip, pass.document.replacedBy) ??
    latestPasses(trip).find(({ document }) => document.walletSerial === pass.document.walletSerial)
  );
}

/** A phone with no signal hears of no departure, so a flight is also behind the traveller once it should have landed. */
export function isFlown(segment: Segment, now: Instant): boolean {
  return hasLeft(segment.flightStatus) || now > expectedArrival(segment);
}

/** Sorts the next flight first, then later ones, then those that have been flown. The clock orders passes and never hides one. */
export function nextFlightFirst(now: Instant): (first: Segment, second: Segment) => number {
  return (first, second) =>
    Number(isFlown(first, now)) - Number(isFlown(second, now)) ||
    expectedDeparture(first) - expectedDeparture(second);
}

export function ticketNumberOf(trip: Itinerary, passengerId: string): string | undefined {
  return trip.documents.find((document) => document.kind === 'ticket' && document.passengerId === passengerId)
    ?.barcodeData;
}
