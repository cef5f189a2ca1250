import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { travellersOn } from './ages.ts';
import { countsOn, countsProblem, outgrowsLapOn, partyProblems, withLaps } from './party.ts';
import { DEFAULT_POLICY as policy } from './policy.ts';
import { addDays } from './time.ts';

const member = (id: string, dateOfBirth: string, lapOf: string | null = null) => ({
  id,
  dateOfBirth,
  lapOf,
  assistance: [],
});
const mother = member('mother', '1990-01-01');
const father = member('father', '1989-01-01');
const dates = ['2027-07-03', '2027-07-10'] as const;

test.each([
  [2, 0, 2, null],
  [9, 8, 9, null],
  [1, 0, 2, 'too_many_infants'],
  [0, 1, 0, 'no_adult'],
  [10, 0, 0, 'too_many_adults'],
  [1, 9, 0, 'too_many_children'],
])(
  'check 3: a search for %i adults, %i children and %i infants: %s',
  (adults, children, infants, problem) => {
    expect(countsProblem({ adults, children, infants }, policy)).toBe(problem);
  },
);

test('case 25: born 10 July 2025, out on 3 July 2027 and back on the 10th, needs a seat on the way home', () => {
  const party = [mother, member('baby', '2025-07-10', 'mother')];
  expect(outgrowsLapOn('2025-07-10', dates, policy.ages)).toBe('2027-07-10');
  expect(partyProblems(party, dates, policy)).toEqual([]);
  expect(countsOn(party, dates[0], policy.ages)).toEqual({ adults: 1, children: 0, infants: 1 });
  expect(countsOn(party, dates[1], policy.ages)).toEqual({ adults: 1, children: 1, infants: 0 });
  expect(travellersOn(party, dates[1], policy.ages)[1]).toMatchObject({ type: 'child', lapOf: null });
});

test.each(['2025-07-11', '2025-07-03', '1990-07-05'])(
  'someone born %s does not outgrow a lap on the way',
  (born) => {
    expect(outgrowsLapOn(born, dates, policy.ages)).toBeNull();
  },
);

test.each([
  ['no_adult', null, [member('turns twelve on the way', '2015-07-05')]],
  ['born_after_departure', 'a', [mother, member('a', '2027-07-04', 'mother')]],
  ['infant_needs_lap', 'a', [mother, member('a', '2026-05-05')]],
  ['infant_needs_lap', 'a', [mother, member('sister', '2020-01-01'), member('a', '2026-05-05', 'sister')]],
  [
    'lap_shared',
    'b',
    [mother, father, member('a', '2026-05-05', 'father'), member('b', '2026-05-05', 'father')],
  ],
  ['too_many_infants', null, [mother, member('a', '2026-05-05', 'mother'), member('b', '2026-05-05')]],
])('a party is refused with %s', (code, passengerId, party) => {
  expect(partyProblems(party, [...dates].reverse(), policy)).toEqual([{ code, passengerId }]);
});

test('a chosen lap is kept, and the other infant goes to the adult who is free', () => {
  const party = [mother, father, member('a', '2026-05-05'), member('b', '2026-05-05', 'mother')];
  expect(withLaps(party, dates[0], policy.ages).map(({ lapOf }) => lapOf)).toEqual([
    null,
    null,
    'father',
    'mother',
  ]);
});

test('any party whose numbers are allowed is valid once it has been given laps', async () => {
  const daysOld = fc.oneof(fc.nat(800), fc.nat(30_000));
  await fc.assert(
    fc.property(fc.array(fc.tuple(daysOld, fc.option(fc.nat(8))), { maxLength: 9 }), (people) => {
      const party = people.map(([days, lap], id) =>
        member(String(id), addDays(dates[0], -days), lap === null ? null : String(lap)),
      );
      const code = countsProblem(countsOn(party, dates[0], policy.ages), policy);
      expect(partyProblems(withLaps(party, dates[0], policy.ages), dates, policy)).toEqual(
        code ? [{ code, passengerId: null }] : [],
      );
    }),
  );
});
