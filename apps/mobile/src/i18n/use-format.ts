import {
  formatDate,
  formatDuration,
  formatMoney,
  formatNumber,
  type DateStyle,
} from '@airline/domain/format';
import type { Language } from '@airline/domain/language';
import { localClock, withOffset, type AirportTime, type Instant } from '@airline/domain/time';
import { useLanguage } from './language';

export interface Format {
  date: (date: string, style?: DateStyle) => string;
  /** "Tue 12 Jan, 08:30". */
  dateTime: (time: AirportTime) => string;
  money: (amountMinor: number, currency: string) => string;
  number: (value: number) => string;
  duration: (minutes: number) => string;
}

function formatFor(language: Language): Format {
  return {
    date: (date, style) => formatDate(date, language, style),
    dateTime: (time) => `${formatDate(time, language)}, ${localClock(time)}`,
    money: (amountMinor, currency) => formatMoney(amountMinor, currency, language),
    number: (value) => formatNumber(value, language),
    duration: (minutes) => formatDuration(minutes, language),
  };
}

const formats = { en: formatFor('en'), nb: formatFor('nb') };

export function useFormat(): Format {
  return formats[useLanguage()];
}

/** An instant on the device's own wall clock, for what happens at no airport: a sync, a receipt, "today". */
export function onDeviceClock(instant: Instant): AirportTime {
  return withOffset(instant, -new Date(instant).getTimezoneOffset());
}
