import type { FlightRecord } from '@airline/airline-contract/flights';
import { expectedDeparture, flightIdOf, type Flight } from '@airline/domain/flight';
import { instantOf, minutesBefore, type AirportTime } from '@airline/domain/time';
import type { Context } from '../../infra/context.ts';

/** The airline's record as travellers see it: each time in its own airport's offset. */
export function renderFlight(
  { airports, config }: Pick<Context, 'airports' | 'config'>,
  record: FlightRecord,
): Flight {
  const { flightNumber, date, origin, destination } = record;
  const at = (airport: string, time: string): AirportTime => airports.timeAt(airport, instantOf(time));
  const divertedTo = (record.divertedTo && airports.find(record.divertedTo)) || null;
  const boarding = minutesBefore(expectedDeparture(record), config.policy.boardingMinutesBefore);
  return {
    flightId: flightIdOf(record),
    flightNumber,
    date,
    origin,
    destination,
    originAirport: airports.get(origin),
    destinationAirport: airports.get(destination),
    schedDep: at(origin, record.schedDep),
    schedArr: at(destination, record.schedArr),
    estDep: record.estDep && at(origin, record.estDep),
    estArr: record.estArr && at(divertedTo?.code ?? destination, record.estArr),
    boardingTime: airports.timeAt(origin, boarding),
    gate: record.gate,
    terminal: record.terminal ?? config.airports[origin]?.terminals[0] ?? null,
    arrivalTerminal: record.arrivalTerminal ?? config.airports[destination]?.terminals[0] ?? null,
    flightStatus: record.status,
    aircraft: record.aircraft,
    operatedBy: record.operatedBy,
    divertedTo,
    cause: record.cause,
    cancelledAt: record.cancelledAt && at(origin, record.cancelledAt),
  };
}
