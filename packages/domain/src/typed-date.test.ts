import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDate } from './format.ts';
import { addDays, isCalendarDate } from './time.ts';
import { asTypedDate, parseTypedDate } from './typed-date.ts';

test.each([
  '10.07.2025',
  ' 10.7.2025 ',
  '10-07-2025',
  '10 07 2025',
  '10072025',
  '20250710',
  '2025-07-10',
  '2025/7/10',
  '10 July 2025',
  '10. juli 2025',
  '10JUL2025',
  'July 10th, 2025',
  '10th of July 2025',
  '10 JUL/JUIL 2025',
  '１０.０７.２０２５',
])('"%s" is 10 July 2025', (typed) => {
  expect(parseTypedDate(typed).date).toBe('2025-07-10');
});

test.each([
  ['25/07/2025', '2025-07-25'],
  ['07/25/2025', '2025-07-25'],
  ['07/07/2025', '2025-07-07'],
  ['20121985', '1985-12-20'],
  ['19101010', '1910-10-10'],
  ['29.02.2024', '2024-02-29'],
])('"%s" can only be %s', (typed, date) => {
  expect(parseTypedDate(typed).date).toBe(date);
});

test.each([
  ['  ', 'empty'],
  ['10/07/2025', 'ambiguous'],
  ['10.07.25', 'short_year'],
  ['100725', 'short_year'],
  ['10 JUL 25', 'short_year'],
  ['29.02.2025', 'no_such_date'],
  ['07.25.2025', 'no_such_date'],
  ['July 2025', 'unreadable'],
  ['10 ju 2025', 'unreadable'],
  ['10 jui 2025', 'unreadable'],
  ['1072025', 'unreadable'],
  ['10.07.0225', 'unreadable'],
  ['10.07.2025?', 'unreadable'],
])('"%s" is refused as %s', (typed, problem) => {
  expect(parseTypedDate(typed)).toEqual({ date: null, problem });
});

test('every way in which the app writes a date reads back as that date', async () => {
  await fc.assert(
    fc.property(fc.nat(55_000), (days) => {
      const date = addDays('1900-01-01', days);
      const spellings = [
        date,
        asTypedDate(date),
        formatDate(date, 'en', 'medium'),
        formatDate(date, 'nb', 'medium'),
      ];
      for (const typed of [...spellings, date.replaceAll('-', ''), asTypedDate(date).replaceAll('.', '')])
        expect(parseTypedDate(typed).date, typed).toBe(date);
    }),
  );
});

test('any text gives a real date or a reason', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0112029./- ', 'mai', '20', 'é') }), (typed) => {
      const { date, problem } = parseTypedDate(typed);
      expect(date === null ? problem !== null : isCalendarDate(date)).toBe(true);
    }),
  );
});
