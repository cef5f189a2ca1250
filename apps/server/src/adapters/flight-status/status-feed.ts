import type { FlightRecord } from '@airline/airline-contract/flights';
import type { Airport } from '@airline/domain/airport';
import { departureDelayMinutes, hasLeft, type FlightStatus } from '@airline/domain/flight';
import { instantOf, utcTime } from '@airline/domain/time';

/** What one airport's board says of one end of a flight. */
export interface AirportReport {
  flightNumber: string;
  airport: string;
  movement: 'departure' | 'arrival';
  scheduled: string;
  event: 'estimated' | 'happened' | 'cancelled' | null;
  time: string | null;
  delayed: boolean;
  gate: string | null;
}

/** A public source of flight status, beside the airline's own systems. */
export interface StatusFeed {
  /** The least time between two reads of one airport. */
  minInterval: number;
  covers(airport: Airport): boolean;
  read(airport: string): Promise<AirportReport[]>;
}

/** Boards count a flight as late from a quarter of an hour, as the industry does. */
const LATE_FROM_MINUTES = 15;

export function reportKey(
  report: Pick<AirportReport, 'flightNumber' | 'airport' | 'movement' | 'scheduled'>,
): string {
  return [report.flightNumber, report.airport, report.movement, utcTime(instantOf(report.scheduled))].join();
}

/** The keys of the two reports that can concern a flight: its departure's and its arrival's. */
export function reportKeysOf({
  flightNumber,
  origin,
  destination,
  schedDep,
  schedArr,
}: FlightRecord): [string, string] {
  return [
    reportKey({ flightNumber, airport: origin, movement: 'departure', scheduled: schedDep }),
    reportKey({ flightNumber, airport: destination, movement: 'arrival', scheduled: schedArr }),
  ];
}

function statusOf(flight: FlightRecord, departure?: AirportReport, arrival?: AirportReport): FlightStatus {
  if (flight.status === 'cancelled' || flight.status === 'diverted') return flight.status;
  if (arrival?.event === 'happened') return 'landed';
  if (hasLeft(flight.status)) return flight.status;
  if (departure?.event === 'happened') return 'departed';
  if ((departure ?? arrival)?.event === 'cancelled') return 'cancelled';
  if (!departure || flight.status === 'boarding') return flight.status;
  if (departure.delayed || departureDelayMinutes(flight) >= LATE_FROM_MINUTES) return 'delayed';
  return flight.status === 'scheduled' || departure.time ? 'on_time' : flight.status;
}

/** The airports' times and gate win over the airline's. Boards know nothing of boarding, diversions or causes. */
export function withReports(
  record: FlightRecord,
  departure?: AirportReport,
  arrival?: AirportReport,
): FlightRecord {
  const timeOf = (report?: AirportReport): string | null =>
    report?.event === 'cancelled' ? null : (report?.time ?? null);
  const flight = {
    ...record,
    estDep: timeOf(departure) ?? record.estDep,
    estArr: timeOf(arrival) ?? record.estArr,
    gate: departure?.gate ?? record.gate,
  };
  return { ...flight, status: statusOf(flight, departure, arrival) };
}
