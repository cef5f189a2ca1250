import { expectedArrival } from '@airline/domain/flight';
import type { NextStep } from '@airline/domain/next-step';
import { eveningBefore } from '@airline/domain/night-departure';
import { atSameAirport, dayShift, localClock, type AirportTime } from '@airline/domain/time';
import { useNow } from '@/data';
import { useFormat } from '@/i18n';
import { useStrings } from './strings';

/** "tomorrow 08:30", by the calendar of the airport concerned. */
export function useWhen(): (time: AirportTime) => string {
  const t = useStrings();
  const format = useFormat();
  const now = useNow();
  return (time) => {
    const days = dayShift(atSameAirport(now, time), time);
    if (days !== 0 && days !== 1) return format.dateTime(time);
    return t(days === 0 ? 'today' : 'tomorrow', { time: localClock(time) });
  };
}

export function useStepWords({ kind, segment }: NextStep): { headline: string; detail?: string } {
  const t = useStrings();
  const format = useFormat();
  const when = useWhen();
  const { flightNumber: flight, gate, divertedTo } = segment;
  const city = segment.destinationAirport.city;
  const evening = eveningBefore(segment.schedDep);
  const nightNote = evening ? t('leaveEvening', { weekday: format.date(evening, 'weekday') }) : undefined;
  const boarding = t('boardingAt', { when: when(segment.boardingTime) });
  switch (kind) {
    case 'cancelled':
      return { headline: t('tripCancelled') };
    case 'rebook':
      return {
        headline: t(segment.flightStatus === 'cancelled' ? 'flightCancelled' : 'connectionBroken', {
          flight,
        }),
        detail: t('rebookHint'),
      };
    case 'wait_for_check_in':
      return { headline: t('checkInOpens', { when: when(segment.checkInOpensAt) }), detail: nightNote };
    case 'check_in':
      return {
        headline: t('checkInOpen'),
        detail: t('checkInCloses', { when: when(segment.checkInClosesAt) }),
      };
    case 'check_in_with_partner':
      return { headline: t('checkInWith', { airline: segment.operatedBy?.name ?? '' }), detail: nightNote };
    case 'check_in_closed':
      return { headline: t('checkInClosed'), detail: t('checkInClosedHint') };
    case 'checked_in':
      return { headline: t('youAreCheckedIn'), detail: nightNote ?? boarding };
    case 'go_to_gate':
      return { headline: t('goToGate', { gate: gate ?? '' }), detail: boarding };
    case 'board':
      return { headline: gate ? t('boardingNowAt', { gate }) : t('boardingNow') };
    case 'in_flight':
      return {
        headline: t('onTheWay', { city }),
        detail: t('landsAt', { when: when(atSameAirport(expectedArrival(segment), segment.schedArr)) }),
      };
    case 'diverted':
      return {
        headline: divertedTo ? t('divertedTo', { city: divertedTo.city }) : t('diverted', { flight }),
      };
    case 'arrived':
      return { headline: t('welcomeTo', { city }) };
  }
}
