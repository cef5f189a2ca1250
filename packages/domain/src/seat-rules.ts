import type { Traveller } from './ages.ts';
import type { SeatMap } from './seat-map.ts';
import { seatPlaces, type SeatPlace } from './seat-places.ts';

/** Seat codes by passenger id, on one flight. */
export type SeatAssignment = Readonly<Record<string, string>>;

/** One party on one flight. `travellers` includes the infants, because they decide where their adults may sit. */
export interface Seating {
  map: SeatMap;
  travellers: readonly Traveller[];
  seats: SeatAssignment;
}

export type SafetyRefusal = 'infant' | 'exit_row' | 'second_infant';
export type SeatRefusal = SafetyRefusal | 'no_such_seat' | 'taken' | 'blocked';

export function holdsInfant(travellers: readonly Traveller[], passengerId: string): boolean {
  return travellers.some(({ lapOf }) => lapOf === passengerId);
}

/** The rules that hold whoever owns the seat. A block of seats has one spare oxygen mask, so it takes one lap infant. */
export function safetyRefusal(
  { travellers, seats }: Seating,
  traveller: Traveller,
  { row, block }: SeatPlace,
): SafetyRefusal | null {
  if (traveller.type === 'infant') return 'infant';
  if (row.exit && !traveller.exitRowAllowed) return 'exit_row';
  if (!holdsInfant(travellers, traveller.passengerId)) return null;
  const otherLaps = travellers.flatMap(({ lapOf }) =>
    lapOf && lapOf !== traveller.passengerId ? [seats[lapOf]] : [],
  );
  return block.some((seat) => seat && (seat.lapInfant || otherLaps.includes(seat.code)))
    ? 'second_infant'
    : null;
}

/**
 * Why a traveller cannot have a seat, given where the rest of the party sits. Their own entry in `seats` is ignored,
 * so a whole request is checked by asking for each of its seats. Free the booking's own seats with `withSeatsFreed` first.
 */
export function seatRefusal(seating: Seating, traveller: Traveller, seatCode: string): SeatRefusal | null {
  if (traveller.type === 'infant') return 'infant';
  const place = seatPlaces(seating.map).get(seatCode);
  if (!place) return 'no_such_seat';
  if (place.seat.status !== 'free') return place.seat.status;
  const isCompanions = Object.entries(seating.seats).some(
    ([passengerId, code]) => code === seatCode && passengerId !== traveller.passengerId,
  );
  return isCompanions ? 'taken' : safetyRefusal(seating, traveller, place);
}
