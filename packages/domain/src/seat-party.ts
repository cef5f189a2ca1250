import type { Traveller } from './ages.ts';
import { sumOf } from './money.ts';
import type { SeatMap } from './seat-map.ts';
import { areBeside, cabinDistance, seatPlaces, type CabinPoint, type SeatPlace } from './seat-places.ts';
import { planSeats, type Placement, type SitterKind } from './seat-plan.ts';
import { holdsInfant, safetyRefusal, type SeatAssignment, type Seating } from './seat-rules.ts';

export interface SeatPartyRequest {
  map: SeatMap;
  /** Everyone to be seated or seated already, with their infants. */
  travellers: readonly Traveller[];
  /** Seats that stay, whatever the map says of them, unless they do not exist or break a safety rule. */
  fixed?: SeatAssignment;
  /** Seats on another flight or aircraft, to come as near to as the rules allow. */
  former?: SeatAssignment;
}

export interface SeatedParty {
  /** The fixed seats and the new ones. */
  seats: SeatAssignment;
  /** Children with no adult of the party directly beside them. */
  apart: string[];
  /** Those for whom the cabin has no safe seat. */
  unseated: string[];
}

/** The seated children who have no adult of the party directly beside them. */
export function childrenApart({ map, travellers, seats }: Seating): string[] {
  const placeOf = ({ passengerId }: Traveller): SeatPlace | undefined =>
    seatPlaces(map).get(seats[passengerId] ?? '');
  const adults = travellers.flatMap((traveller) => (traveller.type === 'adult' && placeOf(traveller)) || []);
  return travellers
    .filter((traveller) => {
      const place = traveller.type === 'child' && placeOf(traveller);
      return place && !adults.some((adult) => areBeside(adult, place));
    })
    .map(({ passengerId }) => passengerId);
}

function distanceToNearest(point: CabinPoint, others: readonly CabinPoint[]): number {
  return others.reduce(
    (least, other) => Math.min(least, cabinDistance(point, other)),
    others[0] ? Infinity : 0,
  );
}

function lowest<Item>(items: readonly Item[], score: (item: Item) => number): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.min(...scores))];
}

function spreadOf(points: readonly CabinPoint[]): number {
  return sumOf(points, (one) => sumOf(points, (other) => cabinDistance(one, other)));
}

/** The `size` seats in a run that lie closest together. */
function tightestRun(places: readonly SeatPlace[], size: number): SeatPlace[] {
  const runs = places.slice(size - 1).map((_, start) => places.slice(start, start + size));
  return lowest(runs, spreadOf) ?? [];
}

/** Where a seat of another aircraft would be in this one: in its row, under the nearest letter. */
function pointOf(seatCode: string, places: readonly SeatPlace[]): CabinPoint[] {
  const rowNumber = parseInt(seatCode, 10);
  const letter = (code: string): number => code.charCodeAt(code.length - 1);
  const twin = lowest(
    places,
    (place) =>
      100 * Math.abs(place.rowNumber - rowNumber) + Math.abs(letter(place.seat.code) - letter(seatCode)),
  );
  return twin ? [twin] : [];
}

/** Moves each child who is apart to the open seat nearest to an adult, and gives how far they remain in all. */
function drawChildrenIn(plan: Placement[], fixed: readonly Placement[], open: readonly SeatPlace[]): number {
  const adults = [...fixed, ...plan].filter(({ kind }) => kind !== 'child').map(({ place }) => place);
  const gap = (place: SeatPlace): number => Math.max(0, distanceToNearest(place, adults) - 1);
  plan.forEach(({ kind, place }, at) => {
    if (kind !== 'child' || gap(place) === 0) return;
    const spare = open.filter((seat) => !seat.row.exit && !plan.some((other) => other.place === seat));
    plan[at] = { kind, place: lowest([place, ...spare], gap) ?? place };
  });
  return sumOf([...fixed, ...plan], ({ kind, place }) => (kind === 'child' ? gap(place) : 0));
}

function kindOf(traveller: Traveller, travellers: readonly Traveller[]): SitterKind {
  if (traveller.type === 'child') return 'child';
  if (holdsInfant(travellers, traveller.passengerId)) return 'with_infant';
  return traveller.exitRowAllowed ? 'adult' : 'no_exit';
}

interface Sitter {
  passengerId: string;
  kind: SitterKind;
  former: CabinPoint[];
}

/** One step up in price outweighs any distance, unless there are former seats to return to or a child would be apart. */
const PRICE_STEP = { decisive: 1000, tieBreak: 0.01 };

function bestPlan(open: SeatPlace[], fixed: Placement[], sitters: Sitter[]): Placement[] {
  const prices = open.map(({ seat }) => seat.priceMinor).sort((a, b) => a - b);
  const tiers = [...new Set(prices)];
  const wanted = sitters.map(({ kind }) => kind);
  const planNear = (targets: (kind: SitterKind) => CabinPoint[], priceStep: number): Placement[] =>
    planSeats({
      open,
      fixed,
      wanted,
      cost: ({ place, kind }) =>
        distanceToNearest(place, targets(kind)) + priceStep * tiers.indexOf(place.seat.priceMinor),
    });

  const former = sitters.flatMap((sitter) => sitter.former);
  const anchors = [...former, ...fixed.map(({ place }) => place)];
  const around = (places: SeatPlace[]): CabinPoint[] =>
    anchors[0] ? anchors : tightestRun(places, wanted.length);
  const cheap = around(open.filter(({ seat }) => seat.priceMinor <= (prices[wanted.length - 1] ?? Infinity)));
  const first = planNear(
    (kind) => {
      const own = sitters.flatMap((sitter) => (sitter.kind === kind ? sitter.former : []));
      return own[0] ? own : cheap;
    },
    former[0] ? PRICE_STEP.tieBreak : PRICE_STEP.decisive,
  );

  const gap = drawChildrenIn(first, fixed, open);
  const placesOf = (plan: Placement[]): SeatPlace[] => plan.map(({ place }) => place);
  if (gap > 0) {
    const anywhere = around(open.filter(({ row }) => !row.exit));
    const closer = planNear(() => anywhere, PRICE_STEP.tieBreak);
    return drawChildrenIn(closer, fixed, open) < gap ? closer : first;
  }
  // The seats that suit the children may lie far from the run that was aimed at: bring the rest of the party there.
  const children = placesOf(first.filter(({ kind }) => kind === 'child'));
  if (anchors[0] || children.every((place) => cheap.includes(place))) return first;
  const gathered = planNear(() => children, PRICE_STEP.decisive);
  return spreadOf(placesOf(gathered)) < spreadOf(placesOf(first)) ? gathered : first;
}

/**
 * Seats a party safely, with as many children directly beside an adult as the cabin allows and the others as near as
 * can be. Within that it takes the cheapest seats and keeps the party together.
 */
export function seatParty({ map, travellers, fixed = {}, former = {} }: SeatPartyRequest): SeatedParty {
  const places = [...seatPlaces(map).values()];
  const seats: Record<string, string> = {};
  const kept: Placement[] = [];
  const sitters: Sitter[] = [];
  for (const traveller of travellers.filter(({ type }) => type !== 'infant')) {
    const { passengerId } = traveller;
    const kind = kindOf(traveller, travellers);
    const place = seatPlaces(map).get(fixed[passengerId] ?? '');
    if (place && !safetyRefusal({ map, travellers, seats }, traveller, place)) {
      seats[passengerId] = place.seat.code;
      kept.push({ place, kind });
    } else {
      const last = fixed[passengerId] ?? former[passengerId];
      sitters.push({ passengerId, kind, former: last ? pointOf(last, places) : [] });
    }
  }

  const open = places.filter(
    (place) => place.seat.status === 'free' && !kept.some((own) => own.place === place),
  );
  const plan = sitters[0] ? bestPlan(open, kept, sitters) : [];
  const pairs = sitters.flatMap(({ passengerId, kind, former: points }) =>
    plan
      .filter((placement) => placement.kind === kind)
      .map(({ place }) => ({
        passengerId,
        place,
        moved: points[0] ? distanceToNearest(place, points) : 1e6,
      })),
  );
  for (const { passengerId, place } of pairs.sort((a, b) => a.moved - b.moved)) {
    if (!seats[passengerId] && !Object.values(seats).includes(place.seat.code))
      seats[passengerId] = place.seat.code;
  }
  return {
    seats,
    apart: childrenApart({ map, travellers, seats }),
    unseated: sitters.map(({ passengerId }) => passengerId).filter((passengerId) => !seats[passengerId]),
  };
}
