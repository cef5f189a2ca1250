import { expectedArrival } from './flight.ts';
import type { Money } from './money.ts';
import type { Journey } from './rights-journey.ts';
import type { Band, Law } from './rights-laws.ts';
import { DAY, instantOf, MINUTE, minutesBetween } from './time.ts';
import type { Segment } from './trip.ts';

export interface Compensation extends Money {
  ground: 'cancellation' | 'delay';
  /** True once the airline has owned the cause and the journey has ended. Until then it only may be owed. */
  certain: boolean;
  halved: boolean;
}

export const NO_COMPENSATION_REASONS = [
  'delay_too_short',
  'extraordinary',
  'ample_notice',
  'close_replacement',
  'not_travelled',
] as const;
export type NoCompensation = (typeof NO_COMPENSATION_REASONS)[number];

type Outcome = Compensation | NoCompensation;

function noticeDays(flight: Segment, announcedAt: string | null): number {
  return announcedAt === null ? 0 : (instantOf(flight.schedDep) - instantOf(announcedAt)) / DAY;
}

function owed(
  ground: Compensation['ground'],
  { culprit, lateMinutes }: { culprit: Segment; lateMinutes: number | null },
  { final }: Journey,
  law: Law,
  band: Band,
): Outcome {
  if (culprit.cause === 'extraordinary') return 'extraordinary';
  const halved = lateMinutes !== null && lateMinutes < band.halvedUnderMinutes;
  return {
    amountMinor: halved ? band.amountMinor / 2 : band.amountMinor,
    currency: law.currency,
    ground,
    certain: culprit.cause === 'airline' && final.flightStatus === 'landed' && lateMinutes !== null,
    halved,
  };
}

function forCancellation(culprit: Segment, journey: Journey, law: Law, band: Band): Outcome {
  const notice = noticeDays(culprit, culprit.cancelledAt);
  if (notice >= law.ampleNoticeDays) return 'ample_notice';
  const lateMinutes = journey.arrivalDelayMinutes;
  const earlyMinutes = minutesBetween(journey.first.schedDep, journey.promisedFirst.schedDep);
  const limits = law.shortNotice.find(({ fromDays }) => notice >= fromDays);
  const close =
    limits &&
    lateMinutes !== null &&
    earlyMinutes <= limits.leavesAtMostMinutesEarlier &&
    lateMinutes < limits.arrivesUnderMinutesLater;
  return close ? 'close_replacement' : owed('cancellation', { culprit, lateMinutes }, journey, law, band);
}

function forDelay(journey: Journey, law: Law, band: Band): Outcome {
  const { arrivesAt, promisedFinal, final, replaced, flights, cancelled } = journey;
  if (arrivesAt === null) return 'not_travelled';
  // A cancellation is judged on its own, and a move announced well ahead is a new timetable. Both make a new promise.
  const movedWellAhead =
    'endedAt' in promisedFinal && noticeDays(promisedFinal, promisedFinal.endedAt) >= law.ampleNoticeDays;
  const renewed = cancelled !== undefined || movedWellAhead;
  const lateMinutes = (arrivesAt - instantOf((renewed ? final : promisedFinal).schedArr)) / MINUTE;
  if (lateMinutes < law.compensationFromMinutes) return 'delay_too_short';

  const lateness = (flight: Segment): number => expectedArrival(flight) - instantOf(flight.schedArr);
  const [culprit = final] = [...(renewed ? [] : replaced), ...flights].sort(
    (a, b) => lateness(b) - lateness(a),
  );
  return owed('delay', { culprit, lateMinutes }, journey, law, band);
}

/** For each paying passenger, or the reason why there is none. A late replacement can pay where the cancellation did not. */
export function compensationFor(journey: Journey, law: Law, band: Band): Outcome {
  const delay = forDelay(journey, law, band);
  if (!journey.cancelled) return delay;
  const cancellation = forCancellation(journey.cancelled, journey, law, band);
  const amount = (outcome: Outcome): number => (typeof outcome === 'string' ? 0 : outcome.amountMinor);
  return amount(delay) > amount(cancellation) ? delay : cancellation;
}
