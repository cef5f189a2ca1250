import type { Seat, SeatMap, SeatRow } from './seat-map.ts';

/** Where something is in an aircraft. `across` counts seat widths from the left window, and an aisle as one. */
export interface CabinPoint {
  deck: number;
  rowNumber: number;
  across: number;
}

export interface SeatPlace extends CabinPoint {
  seat: Seat;
  row: SeatRow;
  block: (Seat | null)[];
}

const placesByMap = new WeakMap<SeatMap, Map<string, SeatPlace>>();

/** Every seat by its code, from the front left to the back right. */
export function seatPlaces(map: SeatMap): ReadonlyMap<string, SeatPlace> {
  const known = placesByMap.get(map);
  if (known) return known;
  const places = new Map<string, SeatPlace>();
  for (const { deck, rows } of map.cabins) {
    for (const row of rows) {
      let across = 0;
      for (const block of row.blocks) {
        for (const seat of block) {
          if (seat) places.set(seat.code, { seat, row, block, deck, rowNumber: row.number, across });
          across += 1;
        }
        across += 1;
      }
    }
  }
  placesByMap.set(map, places);
  return places;
}

/** Side by side, with no aisle or gap between. */
export function areBeside(one: SeatPlace, other: SeatPlace): boolean {
  return one.block === other.block && Math.abs(one.across - other.across) === 1;
}

/** In seat widths. Across the aisle is nearer than the row behind, where a child can be neither seen nor reached. */
export function cabinDistance(one: CabinPoint, other: CabinPoint): number {
  return (
    Math.abs(one.across - other.across) +
    3 * Math.abs(one.rowNumber - other.rowNumber) +
    300 * Math.abs(one.deck - other.deck)
  );
}

/** An airline shows a booking's own seats as taken. They are free to that booking. */
export function withSeatsFreed(map: SeatMap, seatCodes: readonly string[]): SeatMap {
  const freed = (seat: Seat | null): Seat | null =>
    seat && seatCodes.includes(seat.code) ? { ...seat, status: 'free', lapInfant: false } : seat;
  return {
    ...map,
    cabins: map.cabins.map((cabin) => ({
      ...cabin,
      rows: cabin.rows.map((row) => ({ ...row, blocks: row.blocks.map((block) => block.map(freed)) })),
    })),
  };
}
