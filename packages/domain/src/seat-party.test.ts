import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Traveller } from './ages.ts';
import type { Seat, SeatMap } from './seat-map.ts';
import { childrenApart, seatParty } from './seat-party.ts';
import { withSeatsFreed } from './seat-places.ts';
import { seatRefusal, type SeatAssignment } from './seat-rules.ts';

const MARKS: Record<string, Partial<Seat>> = {
  '.': {},
  $: { priceMinor: 9900 },
  x: { status: 'taken' },
  i: { status: 'taken', lapInfant: true },
  '#': { status: 'blocked' },
};

/** A row is drawn like "..x .$_", with "_" for a gap, a space for an aisle, and a leading "!" for an exit. */
function cabin(...drawn: string[]): SeatMap {
  const rows = drawn.map((line, index) => {
    const letters = [...'ABCDEFGHJK'];
    const seat = (mark: string): Seat | null => {
      const code = `${index + 1}${letters.shift()}`;
      const plain = { code, status: 'free', extraLegroom: false, priceMinor: 0, lapInfant: false } as const;
      return mark === '_' ? null : { ...plain, ...MARKS[mark] };
    };
    const blocks = line
      .replace('!', '')
      .split(' ')
      .map((block) => [...block].map(seat));
    return { number: index + 1, exit: line.startsWith('!'), overWing: false, blocks };
  });
  return { aircraft: 'Test', cabins: [{ name: 'Economy', deck: 0, rows }] };
}

/** "a" is an adult, "t" a teenager, "c" a child and "l" an adult with an infant. Ids are letter and position: a0, c1. */
function party(letters: string): Traveller[] {
  return [...letters].flatMap((letter, index): Traveller[] => {
    const passengerId = letter + index;
    const type = letter === 'c' ? 'child' : 'adult';
    const sitter = { passengerId, type, lapOf: null, exitRowAllowed: letter === 'a' } as const;
    const infant = {
      passengerId: `i${index}`,
      type: 'infant',
      lapOf: passengerId,
      exitRowAllowed: false,
    } as const;
    return letter === 'l' ? [sitter, infant] : [sitter];
  });
}

describe('why a seat is refused', () => {
  const map = cabin('.x# ..i', '!... ...', '... ...');
  const travellers = party('altcl');
  test.each([
    ['a0', '1A', null],
    ['a0', '2A', null],
    ['a0', '1B', 'taken'],
    ['a0', '3A', 'taken'],
    ['a0', '1C', 'blocked'],
    ['a0', '9A', 'no_such_seat'],
    ['i1', '1A', 'infant'],
    ['c3', '2A', 'exit_row'],
    ['t2', '2A', 'exit_row'],
    ['l1', '2A', 'exit_row'],
    ['l1', '1D', 'second_infant'],
    ['l1', '3C', 'second_infant'],
    ['l1', '3D', null],
    ['l4', '3B', null],
  ])('%s in %s: %s', (id, code, refusal) => {
    const traveller = travellers.find(({ passengerId }) => passengerId === id)!;
    expect(seatRefusal({ map, travellers, seats: { l4: '3A' } }, traveller, code)).toBe(refusal);
  });

  test("a booking's own seats are free to it", () => {
    const seating = { map: withSeatsFreed(map, ['1B']), travellers, seats: {} };
    expect(seatRefusal(seating, travellers[0]!, '1B')).toBeNull();
  });
});

describe('seating a party', () => {
  test('case 26: a four-year-old sits beside an adult for free, also after a change of aircraft', () => {
    const travellers = party('ac');
    const before = seatParty({ map: cabin('$$$ $$$', 'x.x .x.', 'xx. .xx', 'x.x x..'), travellers });
    expect(Object.values(before.seats).sort()).toEqual(['4E', '4F']);

    const map = cabin('.. ..', 'xx xx', 'x. ..', '!.. ..', '.x x.');
    const after = seatParty({ map, travellers, former: before.seats });
    expect(Object.values(after.seats).sort()).toEqual(['3C', '3D']);
    expect(after.apart).toEqual([]);
  });

  test('case 27: two lap infants never share a block, whoever they belong to', () => {
    const { seats } = seatParty({ map: cabin('..i ...', 'xxx xx.'), travellers: party('ll') });
    expect(Object.values(seats).sort()).toEqual([expect.stringMatching(/^1[DEF]$/), '2F']);
    expect(seatParty({ map: cabin('..i ...'), travellers: party('ll') }).unseated).toHaveLength(1);
  });

  test('a child who cannot be beside an adult is across the aisle, and is reported', () => {
    const map = cabin('x.x xxx', 'xxx xxx', 'xxx x.x', 'xxx xxx', 'xx$ $xx');
    const { seats, apart } = seatParty({ map, travellers: party('ac') });
    expect(Object.values(seats).sort()).toEqual(['5C', '5D']);
    expect(apart).toEqual(['c1']);
  });

  test('a priced pair is used when no free one is left', () => {
    const { seats } = seatParty({ map: cabin('$$x xxx', '.x. .x.'), travellers: party('ac') });
    expect(Object.values(seats).sort()).toEqual(['1A', '1B']);
  });

  test('an adult joins a child whose seat was bought', () => {
    const map = cabin('... ...', '... ...', '... .$x');
    expect(seatParty({ map, travellers: party('ac'), fixed: { c1: '3F' } }).seats).toEqual({
      a0: '3E',
      c1: '3F',
    });
  });

  test('everyone keeps a former seat that is still there, whatever it costs', () => {
    const former = { a0: '1F', c1: '1E', a2: '3A', a3: '1A' };
    const map = cabin('$$$ $$$', '... ...', '... ...');
    expect(seatParty({ map, travellers: party('acaa'), former }).seats).toEqual(former);
  });

  test('a fixed seat that has become an exit is given up for one nearby', () => {
    const map = cabin('... ...', 'xxx xxx', '!... ...', '... ...');
    expect(seatParty({ map, travellers: party('t'), fixed: { t0: '3A' } }).seats).toEqual({ t0: '4A' });
  });

  test('17 passengers with 9 infants sit within a few rows of a wide-body', () => {
    const map = cabin(...Array<string>(45).fill('... ... ...'));
    const { seats, apart, unseated } = seatParty({ map, travellers: party('lllllllllcccccccc') });
    expect([apart, unseated]).toEqual([[], []]);
    const rows = Object.values(seats).map((code) => parseInt(code, 10));
    expect(Math.max(...rows) - Math.min(...rows)).toBeLessThanOrEqual(3);
  });
});

/** Judges an assignment from the drawing alone, with none of the code under test. */
function judge(map: SeatMap, seats: SeatAssignment): { safe: boolean; apart: number } {
  const sitterOf = new Map(Object.entries(seats).map(([id, code]) => [code, id.charAt(0)]));
  let safe = sitterOf.size === Object.keys(seats).length;
  let apart = 0;
  for (const row of map.cabins[0]!.rows) {
    for (const block of row.blocks) {
      const sitters = block.map((seat) => (seat && sitterOf.get(seat.code)) ?? '-');
      const ownLaps = sitters.filter((sitter) => sitter === 'l').length;
      if (ownLaps > (block.some((seat) => seat?.lapInfant) ? 0 : 1)) safe = false;
      sitters.forEach((sitter, at) => {
        if (sitter === '-') return;
        if (sitter === 'i' || block[at]!.status !== 'free' || (row.exit && sitter !== 'a')) safe = false;
        if (sitter === 'c' && !/[alt]/.test(`${sitters[at - 1] ?? ''}${sitters[at + 1] ?? ''}`)) apart += 1;
      });
    }
  }
  return { safe, apart };
}

/** Tries every assignment. Infinity when none is safe. */
function fewestApart(map: SeatMap, ids: string[], seats: SeatAssignment): number {
  const { safe, apart } = judge(map, seats);
  const [id, ...rest] = ids;
  if (!safe) return Infinity;
  if (!id) return apart;
  const twin = Object.keys(seats).find((other) => other === `${id[0]}${Number(id.slice(1)) - 1}`);
  return Math.min(
    ...freeCodes(map)
      .filter((code) => !twin || twin.endsWith('0') || code > seats[twin]!)
      .map((code) => fewestApart(map, rest, { ...seats, [id]: code })),
  );
}

function freeCodes(map: SeatMap): string[] {
  const seats = map.cabins[0]!.rows.flatMap((row) => row.blocks.flat());
  return seats.flatMap((seat) => (seat?.status === 'free' ? seat.code : []));
}

test('seating is always safe, and leaves no more children apart than the best of all assignments', async () => {
  const block = fc.string({ unit: fc.constantFrom(...'...$$xxi#_'), minLength: 2, maxLength: 4 });
  const row = fc
    .tuple(fc.constantFrom('', '', '', '!'), block, block)
    .map(([exit, a, b]) => `${exit}${a} ${b}`);
  const cabins = fc
    .array(row, { minLength: 2, maxLength: 3 })
    .filter((rows) => freeCodes(cabin(...rows)).length <= 10);
  const parties = fc
    .tuple(fc.constantFrom(...'alc'), fc.array(fc.constantFrom(...'altccc'), { minLength: 1, maxLength: 4 }))
    .map(([first, rest]) => first + rest.sort().join(''));

  await fc.assert(
    fc.property(cabins, parties, fc.nat(20), fc.boolean(), (rows, letters, pick, moved) => {
      const map = cabin(...rows);
      const travellers = party(letters);
      const [firstId, ...otherIds] = [...letters].map((letter, index) => letter + index);
      const picked = freeCodes(map)[pick];
      const fixed = picked && judge(map, { [firstId!]: picked }).safe ? { [firstId!]: picked } : {};
      const former = moved ? { [otherIds[0]!]: '2B' } : {};

      const { seats, apart, unseated } = seatParty({ map, travellers, fixed, former });
      const best = fewestApart(map, firstId! in fixed ? otherIds : [firstId!, ...otherIds], fixed);

      expect(judge(map, seats)).toEqual({ safe: true, apart: apart.length });
      expect(seats).toMatchObject(fixed);
      expect(Object.keys(seats).length + unseated.length).toBe(letters.length);
      expect(unseated.length > 0 ? Infinity : apart.length).toBe(best);
      expect(childrenApart({ map, travellers, seats })).toEqual(apart);
    }),
    { numRuns: 300 },
  );
});
