import { operator } from '@airline/airline-contract/flights';
import type { Airport } from '@airline/domain/airport';
import { DISRUPTION_CAUSES, FLIGHT_STATUSES, type Flight } from '@airline/domain/flight';
import { z } from 'zod';

export const airportTime = z.string().describe("With the airport's own offset: 2027-03-28T10:00:00+02:00.");

export const airportSchema = z
  .object({
    code: z.string(),
    name: z.string(),
    city: z.string(),
    country: z.string(),
    timeZone: z.string(),
    latitude: z.number(),
    longitude: z.number(),
  })
  .meta({ id: 'Airport' }) satisfies z.ZodType<Airport>;

export const flightSchema = z
  .object({
    flightId: z.string(),
    flightNumber: z.string(),
    date: z.string().describe('The scheduled date at the origin.'),
    origin: z.string(),
    destination: z.string(),
    originAirport: airportSchema,
    destinationAirport: airportSchema,
    schedDep: airportTime,
    schedArr: airportTime,
    estDep: airportTime.nullable(),
    estArr: airportTime.nullable(),
    boardingTime: airportTime,
    gate: z.string().nullable(),
    terminal: z.string().nullable(),
    arrivalTerminal: z.string().nullable(),
    flightStatus: z.enum(FLIGHT_STATUSES),
    aircraft: z.string().nullable(),
    operatedBy: operator.nullable(),
    divertedTo: airportSchema.nullable(),
    cause: z.enum(DISRUPTION_CAUSES),
    cancelledAt: airportTime.nullable(),
  })
  .meta({ id: 'Flight' }) satisfies z.ZodType<Flight>;
