import { AirlineRefusal } from '@airline/airline-contract/errors';
import { flightKeyOf } from '@airline/domain/flight';
import { isCalendarDate } from '@airline/domain/time';
import type { Sandbox } from '../sandbox.ts';
import { addRoute, filterSql, timetabledFlights, type FlightFilter } from '../timetable/patterns-table.ts';
import type { Flight } from './flight.ts';

/** The flights of one day, in order of departure. One that has been stored takes the place of the timetable's. */
export function flightsOn(sandbox: Sandbox, filter: FlightFilter): Flight[] {
  const { conditions, values } = filterSql(filter);
  const stored = sandbox.db.documents<Flight>(
    `SELECT doc FROM flights WHERE date = ? ${conditions}`,
    filter.date,
    ...values,
  );
  const untouched = timetabledFlights(sandbox, filter).filter((flight) => !isStored(sandbox, flight.id));
  return [...stored, ...untouched].sort((a, b) => a.schedDep - b.schedDep || a.id.localeCompare(b.id));
}

export function isStored({ db }: Sandbox, id: string): boolean {
  return db.get('SELECT 1 FROM flights WHERE id = ?', id) !== undefined;
}

export function findFlight(sandbox: Sandbox, id: string): Flight | undefined {
  const [stored] = sandbox.db.documents<Flight>('SELECT doc FROM flights WHERE id = ?', id);
  const key = flightKeyOf(id);
  return stored ?? (key && isCalendarDate(key.date) ? timetabledFlights(sandbox, key)[0] : undefined);
}

export function getFlight(sandbox: Sandbox, id: string): Flight {
  const flight = findFlight(sandbox, id);
  if (!flight) throw new AirlineRefusal('not_found', `There is no flight ${id}.`);
  return flight;
}

export function storeFlight({ db }: Sandbox, flight: Flight): void {
  const { id, date, flightNumber, origin, destination } = flight;
  const sql = 'INSERT OR REPLACE INTO flights VALUES (?, ?, ?, ?, ?, ?)';
  db.run(sql, id, date, flightNumber, origin, destination, JSON.stringify(flight));
  addRoute(db, flight);
}
