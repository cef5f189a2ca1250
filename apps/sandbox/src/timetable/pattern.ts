import type { Airports } from '@airline/config/airports';
import type { Operator } from '@airline/domain/flight';
import {
  addDays,
  daysBetween,
  instantOf,
  localDate,
  MINUTE,
  type CalendarDate,
  type Instant,
} from '@airline/domain/time';
import { saleableSeats, type AircraftType } from '../cabins/aircraft.ts';
import { chance } from '../flights/chance.ts';
import { newFlight, type Flight } from '../flights/flight.ts';

/** One leg that repeats through a period. */
export interface Pattern {
  flightNumber: string;
  origin: string;
  destination: string;
  /** Whether the dates and the clock below are the origin's or UTC. */
  times: 'local' | 'utc';
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  /** Monday is 1. */
  weekdays: number[];
  everyWeeks: number;
  /** `HH:mm`. */
  departs: string;
  blockMinutes: number;
  /** Where the timetable promises a time on the destination's wall clock. */
  arrives: { clock: string; daysLater: number } | null;
  aircraft: AircraftType;
  operatedBy: Operator | null;
  terminal: string | null;
  arrivalTerminal: string | null;
  publishedAt: Instant;
}

const GATE_PIERS = 'ABDEF';

function runsOn(pattern: Pattern, date: CalendarDate): boolean {
  return (
    date >= pattern.firstDate &&
    date <= pattern.lastDate &&
    pattern.weekdays.includes(new Date(date).getUTCDay() || 7) &&
    Math.floor(daysBetween(pattern.firstDate, date) / 7) % pattern.everyWeeks === 0
  );
}

function departureOn(pattern: Pattern, date: CalendarDate, airports: Airports): Instant | undefined {
  if (pattern.times === 'local') {
    return runsOn(pattern, date) ? airports.instantAt(pattern.origin, date, pattern.departs) : undefined;
  }
  return [addDays(date, -1), date, addDays(date, 1)]
    .filter((utcDate) => runsOn(pattern, utcDate))
    .map((utcDate) => instantOf(`${utcDate}T${pattern.departs}:00Z`))
    .find((instant) => localDate(airports.timeAt(pattern.origin, instant)) === date);
}

/** The pattern's flight on a date at its origin, if it has one. */
export function flightOn(pattern: Pattern, date: CalendarDate, airports: Airports): Flight | undefined {
  const { flightNumber, origin, destination, arrives, aircraft, operatedBy, terminal, arrivalTerminal } =
    pattern;
  const schedDep = departureOn(pattern, date, airports);
  if (schedDep === undefined) return undefined;
  const promised =
    arrives && airports.instantAt(destination, addDays(date, arrives.daysLater), arrives.clock);
  const stand = Math.floor(chance(flightNumber + origin) * 24 * GATE_PIERS.length);
  const load = 0.2 + 0.4 * chance(flightNumber + origin + date);
  return newFlight({
    flightNumber,
    origin,
    date,
    destination,
    schedDep,
    schedArr: promised && promised > schedDep ? promised : schedDep + pattern.blockMinutes * MINUTE,
    usualGate: `${GATE_PIERS.charAt(stand % GATE_PIERS.length)}${1 + Math.floor(stand / GATE_PIERS.length)}`,
    terminal,
    arrivalTerminal,
    aircraft,
    operatedBy,
    strangers: Math.round(load * saleableSeats(aircraft).length),
    changedAt: pattern.publishedAt,
  });
}
