import {
  flightIdOf,
  type DisruptionCause,
  type FlightKey,
  type FlightStatus,
  type Operator,
} from '@airline/domain/flight';
import type { Instant } from '@airline/domain/time';
import type { AircraftType } from '../cabins/aircraft.ts';

/** What the airline has decided about one dated flight. The rest follows from the clock. */
export interface Flight extends FlightKey {
  id: string;
  destination: string;
  schedDep: Instant;
  schedArr: Instant;
  estDep: Instant | null;
  estArr: Instant | null;
  gate: string | null;
  /** Shown from the opening of check-in, unless a gate is announced. */
  usualGate: string | null;
  /** Null for the airport's first terminal in the configuration. */
  terminal: string | null;
  arrivalTerminal: string | null;
  aircraft: AircraftType;
  operatedBy: Operator | null;
  /** A status set by hand. */
  announced: { status: FlightStatus; at: Instant } | null;
  divertedTo: string | null;
  cause: DisruptionCause;
  cancelledAt: Instant | null;
  changedAt: Instant;
  /** Travellers with no booking here, who make the flight look lived in. */
  strangers: number;
  /** The seats that they have chosen, where a control has said so. */
  strangersSeats: string[] | null;
  priceFactor: number;
}

type Essentials = FlightKey & Pick<Flight, 'destination' | 'schedDep' | 'schedArr' | 'changedAt'>;

/** An empty narrow-body, running to time. */
export function newFlight(details: Essentials & Partial<Flight>): Flight {
  return {
    id: flightIdOf(details),
    estDep: null,
    estArr: null,
    gate: null,
    usualGate: null,
    terminal: null,
    arrivalTerminal: null,
    aircraft: 'A320',
    operatedBy: null,
    announced: null,
    divertedTo: null,
    cause: 'unknown',
    cancelledAt: null,
    strangers: 0,
    strangersSeats: null,
    priceFactor: 1,
    ...details,
  };
}

export function departsAt(flight: Flight): Instant {
  return flight.estDep ?? flight.schedDep;
}

export function arrivesAt(flight: Flight): Instant {
  return flight.estArr ?? flight.schedArr + departsAt(flight) - flight.schedDep;
}

export function isCancelled(flight: Flight): boolean {
  return flight.announced?.status === 'cancelled';
}
