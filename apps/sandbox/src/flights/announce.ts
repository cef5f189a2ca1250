import type { Sandbox } from '../sandbox.ts';
import type { Flight } from './flight.ts';
import { flightRecord } from './flight-record.ts';
import { findFlight, isStored, storeFlight } from './flights-table.ts';
import { progressOf } from './progress.ts';

const MOVES_AT_ONCE = 200;

/** From now on the flight's boarding, departure and landing are announced. Nobody hears of flights that nobody asked about. */
export function follow(sandbox: Sandbox, flight: Flight): void {
  const { nextMoveAt } = progressOf(sandbox, flight);
  if (nextMoveAt !== null)
    sandbox.db.run('INSERT OR IGNORE INTO next_moves VALUES (?, ?)', flight.id, nextMoveAt);
}

/** A flight that has been sold no longer changes with the timetable. */
export function keep(sandbox: Sandbox, flight: Flight): void {
  if (!isStored(sandbox, flight.id)) storeFlight(sandbox, flight);
  follow(sandbox, flight);
}

function announce(sandbox: Sandbox, flight: Flight): void {
  sandbox.outbox.add({ type: 'flight.changed', flight: flightRecord(sandbox, flight) });
  sandbox.db.run('DELETE FROM next_moves WHERE flight_id = ?', flight.id);
  follow(sandbox, flight);
}

export function changeFlight(sandbox: Sandbox, flight: Flight, changes: Partial<Flight>): Flight {
  const changedAt = Math.max(sandbox.now, progressOf(sandbox, flight).updatedAt + 1);
  const changed = { ...flight, ...changes, changedAt };
  storeFlight(sandbox, changed);
  announce(sandbox, changed);
  return changed;
}

/** Tells the server what the clock has done. */
export function announceMoves(sandbox: Sandbox): void {
  const due = sandbox.db.all<{ id: string }>(
    'DELETE FROM next_moves WHERE flight_id IN (SELECT flight_id FROM next_moves WHERE due_at <= ? LIMIT ?) RETURNING flight_id AS id',
    sandbox.now,
    MOVES_AT_ONCE,
  );
  for (const flight of due.flatMap(({ id }) => findFlight(sandbox, id) ?? [])) announce(sandbox, flight);
}
