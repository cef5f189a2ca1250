import { addDays, localClock, localDate, type AirportTime, type CalendarDate } from './time.ts';

/** Two hours at the airport and the way there put any earlier departure's start on the day before. */
const NIGHT_ENDS = '03:00';

/** People read "Saturday 00:30" as Saturday night and come a day late. This is the evening on which to set out. */
export function eveningBefore(departure: AirportTime): CalendarDate | null {
  return localClock(departure) < NIGHT_ENDS ? addDays(localDate(departure), -1) : null;
}
