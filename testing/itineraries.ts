import type { Airport } from '@airline/domain/airport';
import { atSameAirport, instantOf, MINUTE } from '@airline/domain/time';
import type { Fare, FormerSegment, Passenger, Segment, Trip } from '@airline/domain/trip';

const PLACES = {
  OSL: ['Oslo', 'NO', 60.1939, 11.1004],
  BGO: ['Bergen', 'NO', 60.2934, 5.2181],
  TOS: ['Tromsø', 'NO', 69.6833, 18.9189],
  LYR: ['Longyearbyen', 'NO', 78.2461, 15.4656],
  CPH: ['Copenhagen', 'DK', 55.6179, 12.656],
  AGP: ['Málaga', 'ES', 36.6749, -4.4991],
  LPA: ['Las Palmas', 'ES', 27.9319, -15.3866],
  LHR: ['London', 'GB', 51.4706, -0.4619],
  EWR: ['New York', 'US', 40.6925, -74.1687],
  BKK: ['Bangkok', 'TH', 13.6811, 100.747],
} as const;
export type Place = keyof typeof PLACES;

export function airportAt(code: Place): Airport {
  const [city, country, latitude, longitude] = PLACES[code];
  return { code, name: city, city, country, timeZone: 'Europe/Oslo', latitude, longitude };
}

export function later(time: string, minutes: number): string {
  return atSameAirport(instantOf(time) + minutes * MINUTE, time);
}

export const DEPARTURE = '2027-06-20T12:30:00+02:00';

/** A two-hour flight, for testing rules without an airline. */
export function segmentOf(origin: Place, destination: Place, changes: Partial<Segment> = {}): Segment {
  const [originAirport, destinationAirport] = [airportAt(origin), airportAt(destination)];
  const schedDep = changes.schedDep ?? DEPARTURE;
  return {
    id: `${origin}-${destination}-${schedDep}`,
    sliceId: 'out',
    flightId: `XY100-${origin}-${schedDep.slice(0, 10)}`,
    flightNumber: 'XY100',
    date: schedDep.slice(0, 10),
    origin,
    destination,
    originAirport,
    destinationAirport,
    schedDep,
    schedArr: later(schedDep, 120),
    estDep: null,
    estArr: null,
    boardingTime: later(schedDep, -30),
    checkInOpensAt: later(schedDep, -24 * 60),
    checkInClosesAt: later(schedDep, -45),
    bagDropClosesAt: later(schedDep, -45),
    gate: null,
    terminal: null,
    arrivalTerminal: null,
    flightStatus: 'scheduled',
    aircraft: null,
    operatedBy: null,
    divertedTo: null,
    cause: 'unknown',
    cancelledAt: null,
    documentRule: originAirport.country === destinationAirport.country ? 'none' : 'passport',
    travellers: [{ passengerId: 'kari', type: 'adult', lapOf: null, exitRowAllowed: true }],
    ...changes,
  };
}

export function delayed(segment: Segment, minutes: number, changes: Partial<Segment> = {}): Segment {
  return { ...segment, flightStatus: 'delayed', estDep: later(segment.schedDep, minutes), ...changes };
}

export function cancelled(segment: Segment, minutesOfNotice = 60): Segment {
  return { ...segment, flightStatus: 'cancelled', cancelledAt: later(segment.schedDep, -minutesOfNotice) };
}

export function ended(segment: Segment, changes: Partial<FormerSegment> = {}): FormerSegment {
  return { ...segment, outcome: 'replaced', endedBy: 'disruption', endedAt: segment.schedDep, ...changes };
}

export const FARE: Fare = {
  code: 'standard',
  name: 'Standard',
  cabin: 'Economy',
  checkedBags: 1,
  cabinBags: 1,
  seatIncluded: false,
  fastTrackIncluded: false,
  changeFeeMinor: 300_00,
  refundFeeMinor: null,
};

export const KARI: Passenger = {
  id: 'kari',
  title: 'ms',
  firstName: 'Kari',
  lastName: 'Nordmann',
  type: 'adult',
  dateOfBirth: '1985-04-12',
  assistance: [],
  documentKind: null,
  passportNumber: null,
  passportExpiry: null,
  passportIssuedOn: null,
  nationality: null,
};

export function tripOf(segments: Segment[], changes: Partial<Trip> = {}): Trip {
  const sliceIds = [...segments, ...(changes.formerSegments ?? [])].map((segment) => segment.sliceId);
  return {
    id: 'trip',
    source: 'booked_in_app',
    status: 'confirmed',
    autoCheckIn: false,
    lastSyncedAt: DEPARTURE,
    bookingRef: 'ABC234',
    currency: 'NOK',
    verified: true,
    contact: { email: 'kari@example.com', phone: null },
    slices: [...new Set(sliceIds)].map((id) => ({ id, fare: FARE })),
    segments,
    formerSegments: [],
    passengers: [KARI],
    ancillaries: [],
    documents: [],
    seatedApart: [],
    refunds: [],
    claims: [],
    ...changes,
  };
}
