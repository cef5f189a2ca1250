import { addDays, instantOf, type CalendarDate } from './time.ts';

export function firstOfMonth(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

/** The same day of the next or the previous month, or that month's last day when it is shorter. */
export function stepMonth(date: CalendarDate, step: 1 | -1): CalendarDate {
  const first = firstOfMonth(addDays(firstOfMonth(date), step > 0 ? 31 : -1));
  const last = addDays(firstOfMonth(addDays(first, 31)), -1);
  const sameDay = first.slice(0, 8) + date.slice(8);
  return sameDay < last ? sameDay : last;
}

/** Six weeks from the Monday on or before the first of the month, so that every month is as tall. */
export function weeksAround(date: CalendarDate): CalendarDate[][] {
  const first = firstOfMonth(date);
  const monday = addDays(first, -((new Date(instantOf(first)).getUTCDay() + 6) % 7));
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => addDays(monday, week * 7 + day)),
  );
}
