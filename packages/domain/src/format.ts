import type { Language } from './language.ts';
import { minorDigits } from './money.ts';
import { instantOf, type AirportTime, type CalendarDate } from './time.ts';

const LOCALES: Record<Language, string> = { en: 'en-GB', nb: 'nb-NO' };

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Building an `Intl` formatter costs a hundred times what using it does. */
function remembered<Formatter>(
  store: Map<string, Formatter>,
  key: string,
  build: () => Formatter,
): Formatter {
  const formatter = store.get(key) ?? build();
  store.set(key, formatter);
  return formatter;
}

const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

/** The date as written, whatever the device's own zone. */
export function formatDate(
  date: CalendarDate | AirportTime,
  language: Language,
  style: DateStyle = 'short',
): string {
  return remembered(
    dateFormats,
    language + style,
    () => new Intl.DateTimeFormat(LOCALES[language], { ...DATE_STYLES[style], timeZone: 'UTC' }),
  ).format(instantOf(date.slice(0, 10)));
}

/** Whole amounts drop their decimals: "€400", but "€12.50". */
export function formatMoney(amountMinor: number, currency: string, language: Language): string {
  const unit = 10 ** minorDigits(currency);
  const digits = amountMinor % unit === 0 ? 0 : minorDigits(currency);
  return remembered(
    numberFormats,
    language + currency + digits,
    () =>
      new Intl.NumberFormat(LOCALES[language], {
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  ).format(amountMinor / unit);
}

export function formatNumber(value: number, language: Language): string {
  return remembered(numberFormats, language, () => new Intl.NumberFormat(LOCALES[language])).format(value);
}

/** "45 min", "2 h", "13 h 06". */
export function formatDuration(minutes: number, language: Language): string {
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} ${language === 'nb' ? 't' : 'h'}`;
  return minutes % 60 === 0 ? hours : `${hours} ${String(minutes % 60).padStart(2, '0')}`;
}

/** "+1", "−1", or nothing on the same day. */
export function formatDayShift(days: number): string {
  if (days === 0) return '';
  return days > 0 ? `+${days}` : `−${-days}`;
}
