import { isCalendarDate, type CalendarDate } from './time.ts';

export type TypedDateProblem = 'empty' | 'unreadable' | 'short_year' | 'ambiguous' | 'no_such_date';
export type TypedDate = { date: CalendarDate; problem: null } | { date: null; problem: TypedDateProblem };

/** English, Norwegian, and the French that passports print beside their own language. */
const MONTH_NAMES = [
  'january januar janvier',
  'february februar fevrier',
  'march mars',
  'april avril',
  'may mai',
  'june juni juin',
  'july juli juillet',
  'august aout',
  'september septembre',
  'october oktober octobre',
  'november novembre',
  'december desember decembre',
].map((names) => names.split(' '));

function refused(problem: TypedDateProblem): TypedDate {
  return { date: null, problem };
}

function dateFrom(year: string, month: string, day: string): TypedDate {
  if (year.length === 2) return refused('short_year');
  if (!/^(19|20|21)\d\d$/.test(year) || month.length > 2 || day.length > 2) return refused('unreadable');
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? { date, problem: null } : refused('no_such_date');
}

function withMonthName(words: string[], [first = '', second = '', ...rest]: string[]): TypedDate {
  const months = MONTH_NAMES.flatMap((names, index) =>
    words.every((word) => word.length >= 3 && names.some((name) => name.startsWith(word))) ? [index + 1] : [],
  );
  if (months.length !== 1 || !second || rest.length > 0) return refused('unreadable');
  const month = String(months[0]);
  return first.length === 4 ? dateFrom(first, month, second) : dateFrom(second, month, first);
}

/** A keypad has no separators. No month is numbered 19 or 20, so eight digits never read both ways. */
function fromDigits(digits: string): TypedDate {
  if (digits.length !== 8) return refused(digits.length === 6 ? 'short_year' : 'unreadable');
  return /^\d{4}(19|20|21)/.test(digits)
    ? dateFrom(digits.slice(4), digits.slice(2, 4), digits.slice(0, 2))
    : dateFrom(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
}

/**
 * Reads "10.07.2025", "10072025", "2025-07-10", "10 July 2025", "July 10th, 2025" and "10 JUL/JUIL 2025". The day
 * comes first, as the fields ask. Slashes are also how Americans write the month first, so "10/07/2025" is refused,
 * and so is a year of two digits: a wrong guess would only come to light at the airport.
 */
export function parseTypedDate(typed: string): TypedDate {
  const text = typed
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b|\bof\b/g, '$1')
    .trim();
  if (text === '') return refused('empty');
  if (/[^a-z\d\s.,/\p{Pd}]/u.test(text)) return refused('unreadable');
  const numbers = text.match(/\d+/g) ?? [];
  const words = text.match(/[a-z]+/g);
  if (words) return withMonthName(words, numbers);

  const [first = '', second = '', third = ''] = numbers;
  if (numbers.length === 1) return fromDigits(first);
  if (numbers.length !== 3) return refused('unreadable');
  if (first.length === 4) return dateFrom(first, second, third);
  const dayFirst = dateFrom(third, second, first);
  const monthFirst = dateFrom(third, first, second);
  if (!text.includes('/') || !monthFirst.date) return dayFirst;
  return dayFirst.date && dayFirst.date !== monthFirst.date ? refused('ambiguous') : monthFirst;
}

/** A date as its field shows it, "10.07.2025", which `parseTypedDate` reads back. */
export function asTypedDate(date: CalendarDate): string {
  return date.split('-').reverse().join('.');
}
