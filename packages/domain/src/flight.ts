import type { Airport } from './airport.ts';
import { instantOf, minutesBetween, type AirportTime, type CalendarDate, type Instant } from './time.ts';

export const FLIGHT_STATUSES = [
  'scheduled',
  'on_time',
  'delayed',
  'boarding',
  'departed',
  'landed',
  'cancelled',
  'diverted',
] as const;
export type FlightStatus = (typeof FLIGHT_STATUSES)[number];

/** Who is to blame for a delay or cancellation, which decides whether compensation is owed. */
export const DISRUPTION_CAUSES = ['unknown', 'airline', 'extraordinary'] as const;
export type DisruptionCause = (typeof DISRUPTION_CAUSES)[number];

/** One number can fly two legs in a day, so the origin is part of a flight's identity. So is its scheduled date there. */
export interface FlightKey {
  flightNumber: string;
  origin: string;
  date: CalendarDate;
}

export interface Operator {
  code: string;
  name: string;
  checkInUrl: string | null;
}

/** A flight as travellers see it. */
export interface Flight extends FlightKey {
  flightId: string;
  destination: string;
  originAirport: Airport;
  destinationAirport: Airport;
  schedDep: AirportTime;
  schedArr: AirportTime;
  estDep: AirportTime | null;
  estArr: AirportTime | null;
  boardingTime: AirportTime;
  gate: string | null;
  terminal: string | null;
  arrivalTerminal: string | null;
  flightStatus: FlightStatus;
  aircraft: string | null;
  /** Set when a partner flies it. */
  operatedBy: Operator | null;
  divertedTo: Airport | null;
  cause: DisruptionCause;
  cancelledAt: AirportTime | null;
}

export function flightIdOf({ flightNumber, origin, date }: FlightKey): string {
  return `${flightNumber}-${origin}-${date}`;
}

export function flightKeyOf(flightId: string): FlightKey | null {
  const [, flightNumber, origin, date] = /^(\w+)-([A-Z]{3})-(\d{4}-\d{2}-\d{2})$/.exec(flightId) ?? [];
  return flightNumber && origin && date ? { flightNumber, origin, date } : null;
}

/** "xy 002" is XY2. Digits alone belong to `ownCarrier`. */
export function parseFlightNumber(typed: string, ownCarrier: string): string | null {
  const compact = typed.toUpperCase().replace(/[\s-]/g, '');
  const full = /^\d{1,4}$/.test(compact) ? ownCarrier + compact : compact;
  const [, carrier, number] = /^([A-Z][A-Z\d]|\d[A-Z])0{0,3}([1-9]\d{0,3}[A-Z]?)$/.exec(full) ?? [];
  return carrier && number ? carrier + number : null;
}

export function splitFlightNumber(flightNumber: string): { carrier: string; number: string } {
  return { carrier: flightNumber.slice(0, 2), number: flightNumber.slice(2) };
}

export interface FlightTimes {
  schedDep: string;
  schedArr: string;
  estDep: string | null;
  estArr: string | null;
}

export function expectedDeparture(flight: FlightTimes): Instant {
  return instantOf(flight.estDep ?? flight.schedDep);
}

/** With no estimate for the arrival, a late departure is taken to arrive as late. */
export function expectedArrival(flight: FlightTimes): Instant {
  if (flight.estArr) return instantOf(flight.estArr);
  return instantOf(flight.schedArr) + expectedDeparture(flight) - instantOf(flight.schedDep);
}

export function departureDelayMinutes(flight: FlightTimes): number {
  return minutesBetween(flight.schedDep, flight.estDep ?? flight.schedDep);
}

export function hasLeft(status: FlightStatus): boolean {
  return status === 'departed' || status === 'landed' || status === 'diverted';
}
