import { DAY, HOUR, instantOf, localClock, type AirportTime, type Instant } from './time.ts';

/** In the order of the settings screen. */
export const ALERT_TYPES = [
  'cancellation',
  'delay',
  'leaving_earlier',
  'schedule_change',
  'gate_change',
  'boarding',
  'diversion',
  'connection_at_risk',
  'checkin_open',
  'auto_check_in',
  'auto_check_in_failed',
  'seat_change',
  'rebooked',
  'refund',
  'claim',
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

/** A silent alert waits on the lock screen. An urgent one may break through a phone's focus modes. */
export const URGENCIES = ['silent', 'normal', 'urgent'] as const;
export type Urgency = (typeof URGENCIES)[number];

export const PUSH_PLATFORMS = ['ios', 'android', 'web'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** Sleeping through one of these can cost the traveller the journey. */
const ALWAYS_URGENT: readonly AlertType[] = [
  'cancellation',
  'leaving_earlier',
  'diversion',
  'connection_at_risk',
  'boarding',
];
const NIGHT = { from: '22:00', until: '07:00' };
/** This close to departure the traveller is up, whatever the hour. */
const ON_THE_WAY = 4 * HOUR;

/** `now` is on the clock of the airport that the traveller leaves from, the best guess at where they sleep. */
export function urgencyOf(type: AlertType, now: AirportTime, departure: Instant | null): Urgency {
  const timeLeft = (departure ?? Infinity) - instantOf(now);
  if (ALWAYS_URGENT.includes(type)) return 'urgent';
  // New flights or times can mean an earlier start than the alarm clock is set for.
  if ((type === 'rebooked' || type === 'schedule_change') && timeLeft < DAY) return 'urgent';
  if (type === 'gate_change' && timeLeft < ON_THE_WAY) return 'urgent';
  if (type === 'delay' && timeLeft < ON_THE_WAY) return 'normal';
  const clock = localClock(now);
  return clock >= NIGHT.from || clock < NIGHT.until ? 'silent' : 'normal';
}
