import { addDays, localDate, type CalendarDate } from '@airline/domain/time';
import { useNow } from '@/data';
import { onDeviceClock } from '@/i18n';

const DAYS_ON_SALE = 365;

export function useSaleWindow(): { first: CalendarDate; last: CalendarDate } {
  const first = localDate(onDeviceClock(useNow()));
  return { first, last: addDays(first, DAYS_ON_SALE) };
}
