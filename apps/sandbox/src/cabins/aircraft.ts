export const AIRCRAFT_TYPES = ['A320', 'B737', 'E195', 'B787'] as const;
export type AircraftType = (typeof AIRCRAFT_TYPES)[number];

export interface Aircraft {
  name: string;
  rows: number;
  /** The seat letters of each run between aisles. */
  blocks: string[];
  exitRows: number[];
  wing: [first: number, last: number];
  /** Where a galley or a lavatory stands. */
  gaps: string[];
  /** Kept for the crew. */
  blocked: string[];
}

export const AIRCRAFT: Record<AircraftType, Aircraft> = {
  A320: {
    name: 'Airbus A320neo',
    rows: 30,
    blocks: ['ABC', 'DEF'],
    exitRows: [14, 15],
    wing: [11, 18],
    gaps: [],
    blocked: [],
  },
  B737: {
    name: 'Boeing 737-800',
    rows: 32,
    blocks: ['ABC', 'DEF'],
    exitRows: [16, 17],
    wing: [13, 20],
    gaps: ['1D', '1E', '1F'],
    blocked: [],
  },
  E195: {
    name: 'Embraer 195',
    rows: 28,
    blocks: ['AC', 'DF'],
    exitRows: [12],
    wing: [10, 16],
    gaps: [],
    blocked: [],
  },
  B787: {
    name: 'Boeing 787-9',
    rows: 38,
    blocks: ['ABC', 'DEF', 'GHJ'],
    exitRows: [10, 26],
    wing: [12, 24],
    gaps: ['10D', '10E', '10F', '25D', '25E', '25F', '26D', '26E', '26F', '38A', '38J'],
    blocked: ['38D', '38E', '38F'],
  },
};

function saleableSeatsOf({ rows, blocks, gaps, blocked }: Aircraft): string[] {
  return Array.from({ length: rows }, (_, row) => [...blocks.join('')].map((letter) => `${row + 1}${letter}`))
    .flat()
    .filter((code) => !gaps.includes(code) && !blocked.includes(code));
}

const saleable = new Map(AIRCRAFT_TYPES.map((type) => [type, saleableSeatsOf(AIRCRAFT[type])]));

export function saleableSeats(type: AircraftType): string[] {
  return saleable.get(type) ?? [];
}
