import { expectedArrival, expectedDeparture, type FlightStatus, type FlightTimes } from './flight.ts';
import type { Policy } from './policy.ts';
import { MINUTE, minutesBetween } from './time.ts';

export type FlightProgress = FlightTimes & { flightStatus: FlightStatus };
export type ConnectionPolicy = Pick<Policy, 'minConnectionMinutes'>;

export interface Connection {
  /** Between the expected arrival and the expected departure. Negative when the next flight leaves first. */
  minutesLeft: number;
  plannedMinutes: number;
  state: 'safe' | 'at_risk' | 'broken';
}

/** One more slip of this size would break the connection. */
const RISK_MARGIN_MINUTES = 15;

/** A connection that has lost no time is safe however short it is, because the airline sold it that way. */
export function connectionBetween(
  inbound: FlightProgress,
  outbound: FlightProgress,
  { minConnectionMinutes }: ConnectionPolicy,
): Connection {
  const plannedMinutes = minutesBetween(inbound.schedArr, outbound.schedDep);
  const minutesLeft = Math.round((expectedDeparture(outbound) - expectedArrival(inbound)) / MINUTE);
  const shrunkBelow = (minutes: number): boolean =>
    minutesLeft < 0 || minutesLeft < Math.min(minutes, plannedMinutes);
  const cancelled = inbound.flightStatus === 'cancelled' || outbound.flightStatus === 'cancelled';
  const times = { minutesLeft, plannedMinutes };
  if (cancelled || shrunkBelow(minConnectionMinutes)) return { ...times, state: 'broken' };
  const atRisk =
    inbound.flightStatus === 'diverted' || shrunkBelow(minConnectionMinutes + RISK_MARGIN_MINUTES);
  return { ...times, state: atRisk ? 'at_risk' : 'safe' };
}

/** Every change of planes in one slice's flights. */
export function connectionsOf<Leg extends FlightProgress>(
  flights: readonly Leg[],
  policy: ConnectionPolicy,
): (Connection & { inbound: Leg; outbound: Leg })[] {
  return flights.flatMap((inbound, index) => {
    const outbound = flights[index + 1];
    return outbound ? [{ inbound, outbound, ...connectionBetween(inbound, outbound, policy) }] : [];
  });
}
