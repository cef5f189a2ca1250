import { DISRUPTION_CAUSES, FLIGHT_STATUSES } from '@airline/domain/flight';
import { z } from 'zod';
import { airportCode, calendarDate, flightNumber, time } from './basics.ts';

export const operator = z.object({
  code: z.string(),
  name: z.string(),
  checkInUrl: z.url({ protocol: /^https?$/ }).nullable(),
});

export const flightRecord = z.object({
  flightNumber,
  date: calendarDate.describe('The scheduled date at the origin. It stays when the flight is retimed.'),
  origin: airportCode,
  destination: airportCode,
  schedDep: time,
  schedArr: time,
  estDep: time.nullable().describe('The estimate, and the actual time once it has left.'),
  estArr: time.nullable().describe('The estimate, and the actual time once it has landed.'),
  gate: z.string().nullable(),
  terminal: z.string().nullable(),
  arrivalTerminal: z.string().nullable(),
  status: z.enum(FLIGHT_STATUSES),
  aircraft: z.string().nullable().describe('A name for travellers: Airbus A320neo.'),
  operatedBy: operator.nullable().describe('Set when a partner flies it.'),
  divertedTo: airportCode.nullable(),
  cause: z.enum(DISRUPTION_CAUSES),
  cancelledAt: time.nullable().describe('When the cancellation was announced.'),
  updatedAt: time.describe(
    'Later with every change to this flight, by a millisecond at least. It orders news.',
  ),
});
export type FlightRecord = z.infer<typeof flightRecord>;
