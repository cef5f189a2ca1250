import type { FlightRecord } from '@airline/airline-contract/flights';
import { checkInWindow } from '@airline/domain/check-in-window';
import { hasLeft } from '@airline/domain/flight';
import { utcTime } from '@airline/domain/time';
import { AIRCRAFT } from '../cabins/aircraft.ts';
import type { Sandbox } from '../sandbox.ts';
import { arrivesAt, departsAt, type Flight } from './flight.ts';
import { progressOf } from './progress.ts';

/** A flight as the contract tells it, at this moment. */
export function flightRecord(sandbox: Sandbox, flight: Flight): FlightRecord {
  const { airports, config, now } = sandbox;
  const { flightNumber, date, origin, destination } = flight;
  const { status, updatedAt } = progressOf(sandbox, flight);
  const estimated = flight.estDep !== null || hasLeft(status);
  const gateIsUp =
    status !== 'cancelled' && now >= checkInWindow(flight.schedDep, config.policy.checkIn).opensAt;
  const usualTerminal = (airport: string): string | null => config.airports[airport]?.terminals[0] ?? null;
  return {
    flightNumber,
    date,
    origin,
    destination,
    schedDep: airports.timeAt(origin, flight.schedDep),
    schedArr: airports.timeAt(destination, flight.schedArr),
    estDep: estimated ? airports.timeAt(origin, departsAt(flight)) : null,
    estArr: estimated || flight.estArr !== null ? airports.timeAt(destination, arrivesAt(flight)) : null,
    gate: flight.gate ?? (gateIsUp ? flight.usualGate : null),
    terminal: flight.terminal ?? usualTerminal(origin),
    arrivalTerminal: flight.arrivalTerminal ?? usualTerminal(destination),
    status,
    aircraft: AIRCRAFT[flight.aircraft].name,
    operatedBy: flight.operatedBy,
    divertedTo: flight.divertedTo,
    cause: flight.cause,
    cancelledAt: flight.cancelledAt === null ? null : utcTime(flight.cancelledAt),
    updatedAt: utcTime(updatedAt),
  };
}
