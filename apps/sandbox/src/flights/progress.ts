import { checkInWindow } from '@airline/domain/check-in-window';
import { hasLeft, type FlightStatus } from '@airline/domain/flight';
import type { Policy } from '@airline/domain/policy';
import { minutesBefore, type Instant } from '@airline/domain/time';
import type { Sandbox } from '../sandbox.ts';
import { arrivesAt, departsAt, type Flight } from './flight.ts';

interface Move {
  status: FlightStatus;
  at: Instant;
}

/** The clock only ever moves a flight to a later stage. */
const STAGES: Record<FlightStatus, number> = {
  scheduled: 0,
  on_time: 1,
  delayed: 1,
  boarding: 2,
  departed: 3,
  landed: 4,
  cancelled: 5,
  diverted: 5,
};

function isLate(flight: Flight): boolean {
  return departsAt(flight) > flight.schedDep;
}

/** What the clock has done and will do to a flight. Moves that were due before a status was set by hand do not count. */
function movesOf(flight: Flight, policy: Policy): Move[] {
  const { announced } = flight;
  const { opensAt } = checkInWindow(flight.schedDep, policy.checkIn);
  const waiting = announced?.status === 'delayed' || isLate(flight) ? 'delayed' : 'on_time';
  const moves: Move[] = [
    { status: waiting, at: opensAt },
    { status: 'boarding', at: minutesBefore(departsAt(flight), policy.boardingMinutesBefore) },
    { status: 'departed', at: departsAt(flight) },
    { status: 'landed', at: arrivesAt(flight) },
  ];
  if (!announced) return moves;
  // Delayed with no new time, it waits for one.
  const lastStage = announced.status === 'delayed' && flight.estDep === null ? STAGES.delayed : STAGES.landed;
  return moves.filter(
    ({ status, at }) =>
      at > announced.at && STAGES[status] >= STAGES[announced.status] && STAGES[status] <= lastStage,
  );
}

export interface Progress {
  status: FlightStatus;
  updatedAt: Instant;
  nextMoveAt: Instant | null;
}

export function progressOf({ config, now }: Sandbox, flight: Flight): Progress {
  const moves = movesOf(flight, config.policy);
  const made = moves.filter((move) => move.at <= now);
  return {
    status: made.at(-1)?.status ?? flight.announced?.status ?? (isLate(flight) ? 'delayed' : 'scheduled'),
    updatedAt: Math.max(flight.changedAt, ...made.map((move) => move.at)),
    nextMoveAt: moves.find((move) => move.at > now)?.at ?? null,
  };
}

export function hasDeparted(sandbox: Sandbox, flight: Flight): boolean {
  return hasLeft(progressOf(sandbox, flight).status);
}
