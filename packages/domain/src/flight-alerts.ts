import { connectionsOf, type Connection, type ConnectionPolicy, type FlightProgress } from './connections.ts';
import { departureDelayMinutes, expectedDeparture, hasLeft, type Flight } from './flight.ts';
import { instantOf, MINUTE, minutesBetween, type Instant } from './time.ts';

export type FlightState = FlightProgress & Pick<Flight, 'gate' | 'terminal' | 'divertedTo'>;

export type FlightAlert =
  | { type: 'cancellation' | 'diversion' | 'boarding' | 'delay' | 'gate_change' }
  | { type: 'leaving_earlier'; was: Instant }
  | { type: 'schedule_change'; reinstated: boolean };

export interface FlightNews {
  alerts: FlightAlert[];
  /** The departure that travellers have been told of, once these alerts are out. */
  announcedDeparture: Instant;
}

/** Being late for a flight costs more than being early, so a move forward is told sooner. */
const LATER_BY = 10 * MINUTE;
const EARLIER_BY = 5 * MINUTE;
const ARRIVAL_RETIMED_MINUTES = 15;

const awaitsNewTime = (flight: FlightState): boolean => flight.flightStatus === 'delayed' && !flight.estDep;

function timeAlert(before: FlightState, after: FlightState, announced: Instant): FlightAlert | null {
  const retimed = { type: 'schedule_change', reinstated: before.flightStatus === 'cancelled' } as const;
  if (retimed.reinstated) return retimed;
  if (awaitsNewTime(after)) return awaitsNewTime(before) ? null : { type: 'delay' };

  const move = expectedDeparture(after) - announced;
  const moved = move >= LATER_BY || move <= -EARLIER_BY;
  const newArrival = Math.abs(minutesBetween(before.schedArr, after.schedArr)) >= ARRIVAL_RETIMED_MINUTES;
  if (newArrival || (moved && instantOf(before.schedDep) !== instantOf(after.schedDep))) return retimed;
  const late = departureDelayMinutes(after) > 0;
  if (move <= -EARLIER_BY) return { type: 'leaving_earlier', was: announced };
  if (awaitsNewTime(before) || moved) return late ? { type: 'delay' } : retimed;
  return null;
}

function gateAlert(before: FlightState, after: FlightState): FlightAlert | null {
  const changed = (was: string | null, is: string | null): boolean =>
    was !== null && is !== null && was !== is;
  if (changed(before.gate, after.gate) || changed(before.terminal, after.terminal)) {
    return { type: 'gate_change' };
  }
  // A first gate sends nobody to the wrong place, so it is worth an alert only when it is all the news there is.
  const alone = expectedDeparture(before) === expectedDeparture(after) && after.flightStatus !== 'boarding';
  return before.gate === null && after.gate !== null && alone ? { type: 'gate_change' } : null;
}

/**
 * Which alerts a change to a flight deserves. Times are compared with the departure last announced, not with the
 * last estimate, so that small slips stay quiet until they add up.
 */
export function flightNews(before: FlightState, after: FlightState, announced: Instant | null): FlightNews {
  const announcedDeparture = announced ?? expectedDeparture(before);
  const became = (status: FlightState['flightStatus']): boolean =>
    after.flightStatus === status && before.flightStatus !== status;

  if (became('cancelled')) return { alerts: [{ type: 'cancellation' }], announcedDeparture };
  if (became('diverted') || (after.divertedTo && after.divertedTo.code !== before.divertedTo?.code)) {
    return { alerts: [{ type: 'diversion' }], announcedDeparture };
  }
  if (after.flightStatus === 'cancelled' || hasLeft(after.flightStatus))
    return { alerts: [], announcedDeparture };

  const time = timeAlert(before, after, announcedDeparture);
  const boarding: FlightAlert | null = became('boarding') ? { type: 'boarding' } : null;
  return {
    alerts: [time, gateAlert(before, after), boarding].filter((alert) => alert !== null),
    announcedDeparture: time && !awaitsNewTime(after) ? expectedDeparture(after) : announcedDeparture,
  };
}

const DANGER: Record<Connection['state'], number> = { safe: 0, at_risk: 1, broken: 2 };

/** The connections of one slice that a change has made worse. A cancellation has its own alert. */
export function worsenedConnections<Leg extends FlightProgress>(
  before: readonly Leg[],
  after: readonly Leg[],
  policy: ConnectionPolicy,
): (Connection & { inbound: Leg; outbound: Leg })[] {
  const former = connectionsOf(before, policy);
  return connectionsOf(after, policy).filter(
    ({ state, inbound, outbound, minutesLeft }, index) =>
      DANGER[state] > DANGER[former[index]?.state ?? 'safe'] &&
      inbound.flightStatus !== 'cancelled' &&
      outbound.flightStatus !== 'cancelled' &&
      (!hasLeft(outbound.flightStatus) || minutesLeft < 0),
  );
}
