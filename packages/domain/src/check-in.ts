import { checkInStatus, windowOf } from './check-in-window.ts';
import { segmentsOfSlice } from './disruption.ts';
import { hasLeft } from './flight.ts';
import type { Instant } from './time.ts';
import { validPass, type Itinerary, type Passenger, type Segment } from './trip.ts';

/** A segment and the connections that are checked in with it. A partner checks its own passengers in, so the run stops there. */
export function segmentsCheckedInWith(trip: Itinerary, segment: Segment): Segment[] {
  const slice = segmentsOfSlice(trip, segment.sliceId);
  const onward = slice.slice(slice.findIndex(({ id }) => id === segment.id) + 1);
  const stop = onward.findIndex((next) => next.operatedBy !== null || next.flightStatus === 'cancelled');
  return [segment, ...(stop < 0 ? onward : onward.slice(0, stop))];
}

/** Whoever lacks a pass for any of the segments. */
export function passengersToCheckIn(trip: Itinerary, segments: readonly Segment[]): Passenger[] {
  return trip.passengers.filter(({ id }) => segments.some((segment) => !validPass(trip, id, segment.id)));
}

/** The passengers chosen, and the infants on their laps. */
export function withLapInfants(segment: Segment, passengerIds: readonly string[]): string[] {
  return segment.travellers
    .filter(
      ({ passengerId, lapOf }) => passengerIds.includes(passengerId) || passengerIds.includes(lapOf ?? ''),
    )
    .map(({ passengerId }) => passengerId);
}

export type CheckInState = 'not_open' | 'open' | 'closed' | 'checked_in' | 'cancelled' | 'with_partner';

/** Where the party stands with one segment and its connections. It is checked in only once everyone is. */
export function checkInStateOf(trip: Itinerary, segment: Segment, now: Instant): CheckInState {
  if (segment.flightStatus === 'cancelled') return 'cancelled';
  if (passengersToCheckIn(trip, segmentsCheckedInWith(trip, segment)).length === 0) return 'checked_in';
  if (segment.operatedBy) return 'with_partner';
  return hasLeft(segment.flightStatus) ? 'closed' : checkInStatus(windowOf(segment), false, now);
}

/** The segment that check-in is about just now: one that is open, or else the next that has not left. */
export function segmentForCheckIn(trip: Itinerary, now: Instant): Segment | undefined {
  const ahead = trip.segments.filter((segment) => !hasLeft(segment.flightStatus));
  return (
    ahead.find((segment) => checkInStateOf(trip, segment, now) === 'open') ?? ahead[0] ?? trip.segments.at(-1)
  );
}

/** The children whom the cabin could not seat beside an adult on one of these flights. */
export function childrenSeatedApart(trip: Itinerary, segments: readonly Segment[]): Passenger[] {
  const apart = trip.seatedApart.filter(({ segmentId }) => segments.some(({ id }) => id === segmentId));
  return trip.passengers.filter(({ id }) => apart.some(({ passengerId }) => passengerId === id));
}
