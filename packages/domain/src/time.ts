/** Milliseconds since the epoch. Rules take `now` as one of these and never read a clock. */
export type Instant = number;

/** A calendar date, `YYYY-MM-DD`. It has no zone, so it reads the same on every phone. */
export type CalendarDate = string;

/** A moment written with its airport's offset, `2027-03-28T10:00:00+02:00`, so that no zone database is needed to show it. */
export type AirportTime = string;

export interface TimeWindow {
  opensAt: Instant;
  closesAt: Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function instantOf(time: string): Instant {
  return Date.parse(time);
}

export function utcTime(instant: Instant): string {
  return new Date(instant).toISOString();
}

export function minutesBefore(instant: Instant, minutes: number): Instant {
  return instant - minutes * MINUTE;
}

export function minutesBetween(from: string, to: string): number {
  return Math.round((instantOf(to) - instantOf(from)) / MINUTE);
}

/** The date on the airport's wall calendar. */
export function localDate(time: AirportTime): CalendarDate {
  return time.slice(0, 10);
}

/** The time on the airport's wall clock, `HH:mm`. */
export function localClock(time: AirportTime): string {
  return time.slice(11, 16);
}

/** Writes an instant as the wall clock of a place that is `offsetMinutes` ahead of UTC. */
export function withOffset(instant: Instant, offsetMinutes: number): AirportTime {
  const size = Math.abs(offsetMinutes);
  const [hours, minutes] = [Math.floor(size / 60), size % 60].map((part) => String(part).padStart(2, '0'));
  const wallClock = utcTime(instant + offsetMinutes * MINUTE).slice(0, 19);
  return `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

export function offsetMinutesOf(time: AirportTime): number {
  return minutesBetween(time, `${time.slice(0, 19)}Z`);
}

/** Writes an instant with the offset of a nearby known time at the same airport. */
export function atSameAirport(instant: Instant, reference: AirportTime): AirportTime {
  return withOffset(instant, offsetMinutesOf(reference));
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return utcTime(instantOf(date) + days * DAY).slice(0, 10);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return Math.round((instantOf(to) - instantOf(from)) / DAY);
}

/** The "+1" beside an arrival: calendar days between the two airports' dates, which the date line can make negative. */
export function dayShift(departure: AirportTime, arrival: AirportTime): number {
  return daysBetween(localDate(departure), localDate(arrival));
}

export function isCalendarDate(text: string): boolean {
  const instant = /^\d{4}-\d{2}-\d{2}$/.test(text) ? instantOf(text) : NaN;
  return !Number.isNaN(instant) && utcTime(instant).startsWith(text);
}
