import { checkInStateOf } from './check-in.ts';
import { disruptionsOf } from './disruption.ts';
import { expectedArrival, expectedDeparture } from './flight.ts';
import { isFlown } from './pass.ts';
import type { Policy } from './policy.ts';
import { HOUR, type Instant } from './time.ts';
import { shownSegments, validPass, type Itinerary, type Segment } from './trip.ts';

export type StepKind =
  | 'cancelled'
  | 'rebook'
  | 'wait_for_check_in'
  | 'check_in'
  | 'check_in_with_partner'
  | 'check_in_closed'
  | 'checked_in'
  | 'go_to_gate'
  | 'board'
  | 'in_flight'
  | 'diverted'
  | 'arrived';

/** What a party should do now. */
export interface NextStep {
  kind: StepKind;
  /** The flight that it is about. */
  segment: Segment;
  /** A valid pass for the next flight to board. */
  passId: string | null;
}

/** Earlier than this a gate is likely to change, and the traveller is not at the airport anyway. */
const GATE_MATTERS_FROM = 2 * HOUR;

function beforeFlight(trip: Itinerary, segment: Segment, hasPass: boolean, now: Instant): StepKind {
  const checkIn = checkInStateOf(trip, segment, now);
  if (checkIn === 'open') return 'check_in';
  if (hasPass) {
    if (segment.flightStatus === 'boarding') return 'board';
    return segment.gate && expectedDeparture(segment) - now <= GATE_MATTERS_FROM
      ? 'go_to_gate'
      : 'checked_in';
  }
  if (checkIn === 'with_partner') return 'check_in_with_partner';
  return checkIn === 'not_open' ? 'wait_for_check_in' : 'check_in_closed';
}

export function nextStep(trip: Itinerary, policy: Policy, now: Instant): NextStep | null {
  const shown = shownSegments(trip);
  const [first, last] = [shown[0], shown.at(-1)];
  if (!first || !last) return null;
  if (trip.segments.length === 0) return { kind: 'cancelled', segment: first, passId: null };

  const ahead = trip.segments.find(
    (segment) => segment.flightStatus === 'cancelled' || !isFlown(segment, now),
  );
  const passes = ahead ? trip.passengers.flatMap(({ id }) => validPass(trip, id, ahead.id) ?? []) : [];
  const passId = passes[0]?.id ?? null;

  // A long delay may be rebooked too, but that flight still leaves. Trouble on the way home waits until the way out is flown.
  const broken = disruptionsOf(trip, policy).find(
    ({ kind, flight }) => kind !== 'long_delay' && flight.sliceId === (ahead ?? last).sliceId,
  );
  if (broken) return { kind: 'rebook', segment: broken.flight, passId };

  const underWay = trip.segments.find(
    (segment) => ['departed', 'diverted'].includes(segment.flightStatus) && now < expectedArrival(segment),
  );
  if (underWay)
    return {
      kind: underWay.flightStatus === 'diverted' ? 'diverted' : 'in_flight',
      segment: underWay,
      passId,
    };
  if (!ahead)
    return { kind: last.flightStatus === 'diverted' ? 'diverted' : 'arrived', segment: last, passId };
  return { kind: beforeFlight(trip, ahead, passId !== null, now), segment: ahead, passId };
}

/** Soonest first by the flight that each is waiting for, so a short trip inside a long one comes before its return. Finished ones go last. */
export function byUrgency<Trip extends Itinerary>(
  trips: readonly Trip[],
  policy: Policy,
  now: Instant,
): { trip: Trip; step: NextStep }[] {
  const finished = ({ kind }: NextStep): number => Number(kind === 'arrived' || kind === 'cancelled');
  return trips
    .flatMap((trip) => {
      const step = nextStep(trip, policy, now);
      return step ? [{ trip, step }] : [];
    })
    .sort(
      ({ step: one }, { step: other }) =>
        finished(one) - finished(other) || expectedDeparture(one.segment) - expectedDeparture(other.segment),
    );
}
