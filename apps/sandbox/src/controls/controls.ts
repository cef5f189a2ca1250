import { randomUUID } from 'node:crypto';
import { airportCode, bookingRef, calendarDate, flightNumber, time } from '@airline/airline-contract/basics';
import { contact, person } from '@airline/airline-contract/bookings';
import { AirlineRefusal } from '@airline/airline-contract/errors';
import { operator } from '@airline/airline-contract/flights';
import { DISRUPTION_CAUSES, FLIGHT_STATUSES, flightIdOf } from '@airline/domain/flight';
import { withLaps } from '@airline/domain/party';
import { DAY, instantOf, localDate } from '@airline/domain/time';
import { z } from 'zod';
import { draftBooking, saveBooking } from '../bookings/bookings-table.ts';
import { changeFlight } from '../flights/announce.ts';
import { flightRecord } from '../flights/flight-record.ts';
import { newFlight, type Flight } from '../flights/flight.ts';
import { findFlight, flightsOn, storeFlight } from '../flights/flights-table.ts';
import type { Sandbox } from '../sandbox.ts';

const instant = time.transform(instantOf);
const segment = z.object({
  flightNumber,
  origin: airportCode,
  destination: airportCode,
  schedDep: instant,
  schedArr: instant,
  operatedBy: operator.nullable().default(null),
});

const sale = z.object({
  passengers: z
    .array(person.pick({ firstName: true, lastName: true, dateOfBirth: true }))
    .min(1)
    .max(99),
  segments: z.array(segment).min(1).max(16),
  contact: contact.nullable().default(null),
  fare: z.enum(['light', 'standard', 'flex']).default('standard'),
  bookingRef: bookingRef.optional(),
});

function flightFor(sandbox: Sandbox, given: z.output<typeof segment>): Flight {
  const unknown = [given.origin, given.destination].find((code) => !sandbox.airports.find(code));
  if (unknown) throw new AirlineRefusal('invalid_request', `${unknown} is not an IATA airport.`);
  if (given.schedArr <= given.schedDep)
    throw new AirlineRefusal('invalid_request', 'schedArr must be after schedDep.');
  const key = { ...given, date: localDate(sandbox.airports.timeAt(given.origin, given.schedDep)) };
  const flight = findFlight(sandbox, flightIdOf(key)) ?? newFlight({ ...key, changedAt: sandbox.now });
  storeFlight(sandbox, flight);
  return flight;
}

/** A paid booking with no seats, as if sold elsewhere. A stop of a day, or a flight straight back, starts a new slice. */
export function sellBooking(sandbox: Sandbox, body: unknown): { bookingRef: string; bookingId: string } {
  const given = sale.parse(body);
  const journeys: { code: string; flights: Flight[] }[] = [];
  for (const flight of given.segments.map((each) => flightFor(sandbox, each))) {
    const last = journeys.at(-1)?.flights.at(-1);
    if (last && flight.schedDep - last.schedArr < DAY && flight.destination !== last.origin)
      journeys.at(-1)?.flights.push(flight);
    else journeys.push({ code: given.fare, flights: [flight] });
  }
  const people = given.passengers.map((each) => ({
    ...each,
    id: randomUUID(),
    title: null,
    lapOf: null,
    assistance: [],
  }));
  const party = withLaps(people, journeys[0]?.flights[0]?.date ?? '', sandbox.config.policy.ages);
  const draft = draftBooking(sandbox, party, given.contact, journeys);
  const booking = saveBooking(sandbox, { ...draft, bookingRef: given.bookingRef ?? draft.bookingRef });
  return { bookingRef: booking.bookingRef, bookingId: booking.id };
}

const news = z.object({
  flightNumber,
  date: calendarDate,
  origin: airportCode.optional(),
  status: z.enum(FLIGHT_STATUSES).optional(),
  schedDep: instant.optional(),
  estDep: instant.nullish(),
  estArr: instant.nullish(),
  gate: z.string().max(10).nullish(),
  cause: z.enum(DISRUPTION_CAUSES).optional(),
});

export function setFlightStatus(sandbox: Sandbox, body: unknown): object {
  const { flightNumber: number, date, origin, status, ...changes } = news.parse(body);
  const [flight] = flightsOn(sandbox, { flightNumber: number, date, origin });
  if (!flight) throw new AirlineRefusal('not_found', `There is no flight ${number} on ${date}.`);
  const schedArr = flight.schedArr + (changes.schedDep ?? flight.schedDep) - flight.schedDep;
  const announced = status && {
    announced: { status, at: sandbox.now },
    cancelledAt: status === 'cancelled' ? (flight.cancelledAt ?? sandbox.now) : null,
  };
  return flightRecord(
    sandbox,
    changeFlight(sandbox, flight, { ...(changes as Partial<Flight>), schedArr, ...announced }),
  );
}
