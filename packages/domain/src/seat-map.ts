export const SEAT_STATUSES = ['free', 'taken', 'blocked'] as const;

export interface Seat {
  /** Row and letter, "12A". */
  code: string;
  status: (typeof SEAT_STATUSES)[number];
  extraLegroom: boolean;
  priceMinor: number;
  /** Another booking's lap infant sits here, so this block's spare oxygen mask is spoken for. */
  lapInfant: boolean;
}

export interface SeatRow {
  number: number;
  exit: boolean;
  overWing: boolean;
  /** The runs of seats between aisles, from the left window. Null is a gap: a galley, a lavatory, no seat. */
  blocks: (Seat | null)[][];
}

export interface SeatMap {
  aircraft: string;
  cabins: { name: string; deck: number; rows: SeatRow[] }[];
}
