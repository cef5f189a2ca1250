import type { SeatMap } from '@airline/domain/seat-map';
import { chance } from '../flights/chance.ts';
import type { Flight } from '../flights/flight.ts';
import type { Sandbox } from '../sandbox.ts';
import { AIRCRAFT, saleableSeats } from './aircraft.ts';

const IN_FORCE = 'flight_id = ? AND (held_until IS NULL OR held_until > ?)';

export function placesLeft({ db, now }: Sandbox, flight: Flight): number {
  const sold = db.get<{ count: number }>(
    `SELECT total(count) AS count FROM places WHERE ${IN_FORCE}`,
    flight.id,
    now,
  );
  return saleableSeats(flight.aircraft).length - flight.strangers - (sold?.count ?? 0);
}

export function releaseInventory({ db }: Sandbox, ownerId: string): void {
  db.run('DELETE FROM places WHERE owner_id = ?', ownerId);
  db.run('DELETE FROM seats WHERE owner_id = ?', ownerId);
}

/** The seats of `ownerId` count as free, so that a party can be seated around its own. */
export function seatMapOf(
  { db, now }: Sandbox,
  flight: Flight,
  prices: { standard: number; legroom: number },
  ownerId = '',
): SeatMap {
  const aircraft = AIRCRAFT[flight.aircraft];
  const held = db.all<{ code: string; lap: number }>(
    `SELECT seat_code AS code, lap_infant AS lap FROM seats WHERE ${IN_FORCE} AND owner_id <> ?`,
    flight.id,
    now,
    ownerId,
  );
  const laps = new Map(held.map(({ code, lap }) => [code, lap === 1]));
  // Half of the strangers have chosen a seat.
  const chosen = flight.strangers / 2 / saleableSeats(flight.aircraft).length;
  const rows = Array.from({ length: aircraft.rows }, (_, index) => {
    const number = index + 1;
    const exit = aircraft.exitRows.includes(number);
    const extraLegroom = exit || number === 1;
    const blocks = aircraft.blocks.map((letters) =>
      [...letters].map((letter) => {
        const code = `${number}${letter}`;
        if (aircraft.gaps.includes(code)) return null;
        const taken = laps.has(code) || chance(flight.id + code) < chosen;
        const status = aircraft.blocked.includes(code)
          ? ('blocked' as const)
          : taken
            ? ('taken' as const)
            : ('free' as const);
        return {
          code,
          status,
          extraLegroom,
          priceMinor: extraLegroom ? prices.legroom : prices.standard,
          lapInfant: laps.get(code) ?? false,
        };
      }),
    );
    return { number, exit, overWing: number >= aircraft.wing[0] && number <= aircraft.wing[1], blocks };
  });
  return { aircraft: aircraft.name, cabins: [{ name: 'Economy', deck: 0, rows }] };
}
