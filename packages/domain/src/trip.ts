import type { PassengerType, Traveller } from './ages.ts';
import { expectedArrival, type Flight, type FlightStatus, type FlightTimes } from './flight.ts';
import type { DocumentRule } from './policy.ts';
import { DAY, instantOf, type AirportTime, type CalendarDate, type Instant } from './time.ts';

export const TITLES = ['mr', 'ms', 'mrs', 'miss', 'mx', 'dr'] as const;
export const ASSISTANCE_KINDS = ['wheelchair', 'sight', 'hearing'] as const;
export const ANCILLARY_KINDS = ['seat', 'bag', 'fast_track'] as const;
export const TRAVEL_DOCUMENT_KINDS = ['passport', 'identity_card'] as const;
export const TRIP_STATUSES = ['confirmed', 'changed', 'cancelled', 'completed'] as const;
export const TRIP_SOURCES = ['booked_in_app', 'added'] as const;
export const CLAIM_STATUSES = ['received', 'in_review', 'accepted', 'rejected', 'paid'] as const;
export const REFUND_REASONS = ['disruption', 'cancelled_by_choice', 'extra_not_delivered'] as const;

export type Title = (typeof TITLES)[number];
export type AssistanceKind = (typeof ASSISTANCE_KINDS)[number];
export type AncillaryKind = (typeof ANCILLARY_KINDS)[number];
export type TravelDocumentKind = (typeof TRAVEL_DOCUMENT_KINDS)[number];

export interface Fare {
  code: string;
  name: string;
  cabin: string;
  checkedBags: number;
  cabinBags: number;
  /** Whether choosing a standard seat is free. */
  seatIncluded: boolean;
  fastTrackIncluded: boolean;
  /** Per paying passenger; null where the fare does not allow it at all. */
  changeFeeMinor: number | null;
  refundFeeMinor: number | null;
}

/** One direction of travel, with its connections. */
export interface Slice {
  id: string;
  fare: Fare;
}

export interface Segment extends Flight {
  id: string;
  sliceId: string;
  checkInOpensAt: AirportTime;
  checkInClosesAt: AirportTime;
  bagDropClosesAt: AirportTime;
  documentRule: DocumentRule;
  travellers: Traveller[];
}

/** A flight that the booking no longer holds. It stays on record, because rights and old passes refer to it. */
export interface FormerSegment extends Segment {
  outcome: 'replaced' | 'refunded';
  endedBy: 'disruption' | 'choice';
  endedAt: string;
}

export interface Contact {
  email: string;
  phone: string | null;
}

export interface Passenger {
  id: string;
  title: Title | null;
  firstName: string;
  lastName: string;
  /** On the first flight. `Segment.travellers` has it for each. */
  type: PassengerType;
  /** Null unless the trip is verified. */
  dateOfBirth: CalendarDate | null;
  /** Empty unless the trip is verified. */
  assistance: AssistanceKind[];
  /** Set once a document has been given. Its details below are null unless the trip is verified. */
  documentKind: TravelDocumentKind | null;
  /** Masked to its last three characters. */
  passportNumber: string | null;
  passportExpiry: CalendarDate | null;
  passportIssuedOn: CalendarDate | null;
  nationality: string | null;
}

export interface Ancillary {
  id: string;
  passengerId: string;
  segmentId: string;
  kind: AncillaryKind;
  seatCode: string | null;
  quantity: number;
  /** For one; 0 for a seat that the airline assigned. */
  priceMinor: number;
  currency: string;
  status: 'paid' | 'refunded';
}

export interface TripDocument {
  id: string;
  passengerId: string;
  segmentId: string;
  kind: 'ticket' | 'boarding_pass';
  /** The IATA barcode of a pass, or the number of a ticket. */
  barcodeData: string;
  valid: boolean;
  invalidReason: 'reissued' | 'rebooked' | 'cancelled' | null;
  /** The valid pass that took this one's place. */
  replacedBy: string | null;
  seatCode: string | null;
  boardingTime: AirportTime | null;
  fastTrack: boolean;
  checkedBags: number;
  sequenceNumber: number | null;
  /** The same through every reissue of a passenger's pass for a segment. */
  walletSerial: string | null;
  walletPassUrl: string | null;
  issuedAt: string;
}

export interface Refund {
  id: string;
  amountMinor: number;
  reason: (typeof REFUND_REASONS)[number];
  refundedAt: string;
}

export interface Claim {
  id: string;
  sliceId: string;
  status: (typeof CLAIM_STATUSES)[number];
  amountMinor: number;
  currency: string;
  submittedAt: string;
}

/** A booking as travellers see it. Every account that holds the booking sees the same one. */
export interface Itinerary {
  bookingRef: string;
  currency: string;
  /** Whether the account has shown more than the reference and a surname, both of which are in every barcode. */
  verified: boolean;
  /** Null unless verified. */
  contact: Contact | null;
  slices: Slice[];
  /** In order of travel, a cancelled flight included until it is rebooked or refunded. */
  segments: Segment[];
  formerSegments: FormerSegment[];
  passengers: Passenger[];
  ancillaries: Ancillary[];
  documents: TripDocument[];
  /** Children whom the cabin could not seat beside an adult of the booking. */
  seatedApart: { passengerId: string; segmentId: string }[];
  refunds: Refund[];
  claims: Claim[];
}

/** One account's link to a booking. */
export interface Trip extends Itinerary {
  id: string;
  source: (typeof TRIP_SOURCES)[number];
  status: (typeof TRIP_STATUSES)[number];
  autoCheckIn: boolean;
  /** When the server's copy last changed. */
  lastSyncedAt: string;
}

/** A day after the last arrival. A cancelled flight never arrives, so its scheduled time counts. */
export function completesAt(flights: readonly (FlightTimes & { flightStatus: FlightStatus })[]): Instant {
  const arrivals = flights.map((flight) =>
    flight.flightStatus === 'cancelled' ? instantOf(flight.schedArr) : expectedArrival(flight),
  );
  return Math.max(...arrivals) + DAY;
}

/** The flights to show for a trip. A refunded booking holds none, and is shown by those it gave up. */
export function shownSegments(trip: Itinerary): Segment[] {
  return trip.segments.length > 0
    ? trip.segments
    : trip.formerSegments.filter((segment) => segment.outcome === 'refunded');
}

export function findSegment(trip: Itinerary, segmentId: string): Segment | undefined {
  return [...trip.segments, ...trip.formerSegments].find((segment) => segment.id === segmentId);
}

export function validPass(trip: Itinerary, passengerId: string, segmentId: string): TripDocument | undefined {
  return trip.documents.find(
    (document) =>
      document.kind === 'boarding_pass' &&
      document.valid &&
      document.passengerId === passengerId &&
      document.segmentId === segmentId,
  );
}

export function seatOf(trip: Itinerary, passengerId: string, segmentId: string): string | null {
  const seat = trip.ancillaries.find(
    (item) =>
      item.kind === 'seat' &&
      item.status === 'paid' &&
      item.passengerId === passengerId &&
      item.segmentId === segmentId,
  );
  return seat?.seatCode ?? null;
}

export function fullName(person: { firstName: string; lastName: string }): string {
  return `${person.firstName} ${person.lastName}`;
}
