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

/** Of all the issues under one serial, the valid one, or else the last. */
export function latestPass(trip: Itinerary, walletSerial: string | null): Pass | undefined {
  const issues = trip.documents.filter((document) => document.walletSerial === walletSerial);
  return passOf(trip, (issues.find(({ valid }) => valid) ?? issues[issues.length - 1])?.id);
}

/** What its holder should be looking at today: the newest issue, or after a rebooking the new flight's pass. */
export function currentPass(trip: Itinerary, walletSerial: string | null): Pass | undefined {
  const latest = latestPass(trip, walletSerial);
  return passOf(trip, latest?.document.replacedBy) ?? latest;
}

/** Passes that ended without a reissue, because their flight was cancelled or changed. */
export function withdrawnPasses(trip: Itinerary): Pass[] {
  const serials = new Set(trip.documents.map(({ walletSerial }) => walletSerial));
  return [...serials]
    .flatMap((serial) => latestPass(trip, serial) ?? [])
    .filter(({ document }) => !document.valid);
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
