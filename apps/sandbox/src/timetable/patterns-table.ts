import { DAY, addDays, instantOf, type CalendarDate } from '@airline/domain/time';
import type { Flight } from '../flights/flight.ts';
import type { Sandbox } from '../sandbox.ts';
import type { Database } from '../storage/database.ts';
import { flightOn, type Pattern } from './pattern.ts';

export interface FlightFilter {
  date: CalendarDate;
  flightNumber?: string | undefined;
  origin?: string | undefined;
  destination?: string | undefined;
}

interface Route {
  origin: string;
  destination: string;
}

/** The built-in timetable repeats for ever, and is published this far ahead. */
const HORIZON = 366 * DAY;

export function filterSql(filter: FlightFilter): { conditions: string; values: string[] } {
  const columns = {
    flight_number: filter.flightNumber,
    origin: filter.origin,
    destination: filter.destination,
  };
  const given = Object.entries(columns).filter((entry): entry is [string, string] => entry[1] !== undefined);
  return {
    conditions: given.map(([column]) => `AND ${column} = ?`).join(' '),
    values: given.map(([, value]) => value),
  };
}

/** Where two patterns give the same flight, an imported one wins, and then the newer. */
export function timetabledFlights({ db, airports, now }: Sandbox, filter: FlightFilter): Flight[] {
  const { date } = filter;
  const { conditions, values } = filterSql(filter);
  const patterns = db.documents<Pattern>(
    `SELECT doc FROM patterns WHERE +imported >= ? AND first_date <= ? AND last_date >= ? ${conditions}
     ORDER BY +imported, rowid`,
    Number(instantOf(date) > now + HORIZON),
    // A pattern in UTC can be a day away from the date at its origin.
    addDays(date, 1),
    addDays(date, -1),
    ...values,
  );
  const flights = patterns.flatMap((pattern) => flightOn(pattern, date, airports) ?? []);
  return [...new Map(flights.map((flight) => [flight.id, flight])).values()];
}

export function addRoute(db: Database, { origin, destination }: Route): void {
  db.run('INSERT OR IGNORE INTO routes VALUES (?, ?)', origin, destination);
}

function addPatterns(db: Database, patterns: Pattern[], imported: boolean): void {
  for (const pattern of patterns) {
    const { flightNumber, origin, destination, firstDate, lastDate } = pattern;
    const columns = [flightNumber, origin, destination, firstDate, lastDate, JSON.stringify(pattern)];
    db.run('INSERT INTO patterns VALUES (?, ?, ?, ?, ?, ?, ?)', Number(imported), ...columns);
    addRoute(db, pattern);
  }
}

export function replaceBuiltInPatterns(db: Database, patterns: Pattern[]): void {
  db.run('DELETE FROM patterns WHERE imported = 0');
  addPatterns(db, patterns, false);
}

/** A leg that is imported again for the same period takes the place of the earlier one. */
export function addImportedPatterns(db: Database, patterns: Pattern[]): void {
  for (const { flightNumber, origin, firstDate, lastDate } of patterns) {
    db.run(
      'DELETE FROM patterns WHERE +imported = 1 AND flight_number = ? AND origin = ? AND last_date = ? AND first_date = ?',
      flightNumber,
      origin,
      lastDate,
      firstDate,
    );
  }
  addPatterns(db, patterns, true);
}

/** The airports at which one can change planes between two others. */
export function connectingAirports(db: Database, { origin, destination }: Route): string[] {
  const sql = `SELECT a.destination AS code FROM routes a JOIN routes b ON b.origin = a.destination
               WHERE a.origin = ? AND b.destination = ?`;
  return db.all<{ code: string }>(sql, origin, destination).map((row) => row.code);
}

export function servedAirports(db: Database): string[] {
  const sql = 'SELECT origin AS code FROM routes UNION SELECT destination FROM routes';
  return db.all<{ code: string }>(sql).map((row) => row.code);
}
