import { addDays, type CalendarDate } from './time.ts';

export const MAX_SAVED_PASSENGERS = 100;

export type BirthDateError = 'born_in_future' | 'born_too_long_ago';

/** `today` is UTC's, and it is already tomorrow where some are born. */
export function birthDateError(dateOfBirth: CalendarDate, today: CalendarDate): BirthDateError | null {
  if (dateOfBirth > addDays(today, 1)) return 'born_in_future';
  return dateOfBirth < '1900-01-01' ? 'born_too_long_ago' : null;
}
