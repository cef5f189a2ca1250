import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { canBeTicketed, lastNameMatches, ticketSpelling } from './names.ts';

test.each(['JOERGENSEN', 'JORGENSEN', 'Jørgensen'])(
  'case 1: %s is found however Jørgensen is typed, and by no other name',
  (held) => {
    for (const typed of [
      'Jørgensen',
      'joergensen',
      'Jorgensen',
      ' JØRGENSEN ',
      'Jörgensen'.normalize('NFD'),
    ]) {
      expect(lastNameMatches(typed, held), typed).toBe(true);
    }
    for (const typed of ['Jensen', 'Jorg', 'Jorgensens', '', '-', '李'])
      expect(lastNameMatches(typed, held), typed).toBe(false);
  },
);

test.each([
  [['Smith-Jones', 'SMITH JONES', 'smithjones', 'Smith – Jones']],
  [["O'Brien", 'O’Brien', 'OBRIEN', 'o brien']],
  [['Ås', 'AAS', 'as']],
  [['Straße', 'STRASSE']],
])('case 2: %j all match each other', (names) => {
  for (const typed of names) for (const held of names) expect(lastNameMatches(typed, held)).toBe(true);
});

test('all that a barcode keeps of a long surname matches it, and a letter less does not', () => {
  expect(lastNameMatches('WOLFESCHLEGELSTEIN', 'Wolfeschlegelsteinhausen')).toBe(true);
  expect(lastNameMatches('WOLFESCHLEGELSTEI', 'Wolfeschlegelsteinhausen')).toBe(false);
});

test.each([
  ['Bjørn Smith-Ås', 'BJOERN SMITH AAS'],
  ['Müller', 'MUELLER'],
  ['Þórður', 'THORDUR'],
  ['Łukasz', 'LUKASZ'],
  ['Nguyễn', 'NGUYEN'],
  ['Işık', 'ISIK'],
  ["D'Arcy", 'DARCY'],
  ['Щербакова', 'SHCHERBAKOVA'],
  ['Παπαδοπούλου', 'PAPADOPOULOU'],
])('%s is ticketed as %s', (name, spelling) => {
  expect(ticketSpelling(name)).toBe(spelling);
  expect(canBeTicketed(name)).toBe(true);
});

test.each(['李', 'R2D2', '', "'", '<b>'])('%j cannot be ticketed', (name) =>
  expect(canBeTicketed(name)).toBe(false),
);

test("a name matches itself and its ticket's spelling, in any case", async () => {
  const name = fc.stringMatching(/^[a-zæøåäöüßéñłж][a-zæøåäöüßéñłж' -]{0,39}$/);
  await fc.assert(
    fc.property(name, (held) => {
      expect(ticketSpelling(held)).toMatch(/^[A-Z]+( [A-Z]+)*$/);
      expect(
        [held, held.toUpperCase(), ticketSpelling(held)].map((typed) => lastNameMatches(typed, held)),
      ).toEqual([true, true, true]);
      expect(lastNameMatches(`${held}q`, held)).toBe(false);
    }),
  );
});
