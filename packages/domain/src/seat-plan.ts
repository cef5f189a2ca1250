import { sumOf } from './money.ts';
import type { Seat } from './seat-map.ts';
import type { SeatPlace } from './seat-places.ts';

/** To the seating rules, travellers of one kind are interchangeable. `no_exit` is an adult who may not sit at an exit. */
export const SITTER_KINDS = ['child', 'with_infant', 'no_exit', 'adult'] as const;
export type SitterKind = (typeof SITTER_KINDS)[number];

export interface Placement {
  place: SeatPlace;
  kind: SitterKind;
}

export interface PlanRequest {
  /** The seats that can be given out. */
  open: readonly SeatPlace[];
  fixed: readonly Placement[];
  wanted: readonly SitterKind[];
  /** Decides between plans that seat as many, and leave as few children apart. It stays far below `APART`. */
  cost: (placement: Placement) => number;
}

const APART = 1e8;
const UNSEATED = 1e11;

/** One way to fill one block. `used` counts its sitters by kind. */
interface Filling {
  placements: Placement[];
  used: number[];
  cost: number;
}

function childrenApartIn(block: readonly Placement[]): number {
  return block.filter(
    ({ kind, place }) =>
      kind === 'child' &&
      !block.some((other) => other.kind !== 'child' && Math.abs(other.place.across - place.across) === 1),
  ).length;
}

/** The cheapest safe way to seat each mix of kinds in one block, at its cost beyond leaving the block alone. */
function fillingsOf(open: readonly SeatPlace[], request: PlanRequest, limits: readonly number[]): Filling[] {
  const block = open[0]?.block ?? [];
  const fixed = request.fixed.filter(({ place }) => place.block === block);
  const maskTaken = block.some((seat) => seat?.lapInfant) || fixed.some(({ kind }) => kind === 'with_infant');
  const room = SITTER_KINDS.map((kind, at) =>
    Math.min(limits[at] ?? 0, kind === 'with_infant' ? Number(!maskTaken) : Infinity),
  );

  let fillings: Filling[] = [{ placements: [], used: SITTER_KINDS.map(() => 0), cost: 0 }];
  for (const place of open) {
    const before = fillings;
    SITTER_KINDS.forEach((kind, at) => {
      if (!room[at] || (place.row.exit && kind !== 'adult')) return;
      const placement = { place, kind };
      const cost = request.cost(placement);
      const extended = before
        .filter(({ used }) => used[at] !== room[at])
        .map((filling) => ({
          placements: [...filling.placements, placement],
          used: filling.used.map((count, index) => (index === at ? count + 1 : count)),
          cost: filling.cost + cost,
        }));
      fillings = fillings.concat(extended);
    });
  }

  const cheapest = new Map<string, Filling>();
  for (const filling of fillings.slice(1)) {
    filling.cost += APART * (childrenApartIn([...fixed, ...filling.placements]) - childrenApartIn(fixed));
    const mix = filling.used.join();
    if (filling.cost < (cheapest.get(mix)?.cost ?? Infinity)) cheapest.set(mix, filling);
  }
  return [...cheapest.values()];
}

function inBlocks(places: readonly SeatPlace[]): SeatPlace[][] {
  const blocks = new Map<(Seat | null)[], SeatPlace[]>();
  for (const place of places) blocks.set(place.block, [...(blocks.get(place.block) ?? []), place]);
  return [...blocks.values()];
}

/**
 * The exact best plan: the most people seated, then the fewest children apart, then the lowest cost. No rule reaches
 * beyond a block, so this is a knapsack over blocks whose state is how many of each kind have been seated.
 */
export function planSeats(request: PlanRequest): Placement[] {
  const limits = SITTER_KINDS.map((kind) => request.wanted.filter((wanted) => wanted === kind).length);
  const states = limits.reduce<number[][]>(
    (shorter, limit) =>
      shorter.flatMap((state) => Array.from({ length: limit + 1 }, (_, n) => [...state, n])),
    [[]],
  );
  const indexOf = (used: readonly number[]): number =>
    used.reduce((index, count, at) => index * ((limits[at] ?? 0) + 1) + count, 0);

  const statesWithRoom = new Map<number, number[]>();
  const withRoomFor = (used: readonly number[]): number[] => {
    const found =
      statesWithRoom.get(indexOf(used)) ??
      states.filter((state) => state.every((n, at) => n + (used[at] ?? 0) <= (limits[at] ?? 0))).map(indexOf);
    statesWithRoom.set(indexOf(used), found);
    return found;
  };

  let costs = states.map((_, index) => (index === 0 ? 0 : Infinity));
  const steps = inBlocks(request.open).map((block) => {
    const next = [...costs];
    const chosen = new Array<Filling | undefined>(states.length);
    for (const filling of fillingsOf(block, request, limits)) {
      const step = indexOf(filling.used);
      for (const from of withRoomFor(filling.used)) {
        const cost = (costs[from] ?? Infinity) + filling.cost;
        if (cost >= (next[from + step] ?? Infinity)) continue;
        next[from + step] = cost;
        chosen[from + step] = filling;
      }
    }
    costs = next;
    return chosen;
  });

  const totals = states.map((state, index) => (costs[index] ?? Infinity) - UNSEATED * sumOf(state, (n) => n));
  let state = totals.reduce((best, total, index) => (total < (totals[best] ?? Infinity) ? index : best), 0);
  return steps.reduceRight<Placement[]>((plan, chosen) => {
    const filling = chosen[state];
    if (!filling) return plan;
    state -= indexOf(filling.used);
    return [...filling.placements, ...plan];
  }, []);
}
