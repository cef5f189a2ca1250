import { AirlineRefusal } from '@airline/airline-contract/errors';
import type { Offer, OfferSearch } from '@airline/airline-contract/offers';
import { whyNoExtras } from '@airline/domain/extras';
import { sumOf } from '@airline/domain/money';
import { addDays, HOUR, MINUTE } from '@airline/domain/time';
import { saleableSeats } from '../cabins/aircraft.ts';
import { placesLeft } from '../cabins/inventory.ts';
import { chance } from '../flights/chance.ts';
import { flightRecord } from '../flights/flight-record.ts';
import type { Flight } from '../flights/flight.ts';
import { findFlight, flightsOn } from '../flights/flights-table.ts';
import type { Sandbox } from '../sandbox.ts';
import { connectingAirports } from '../timetable/patterns-table.ts';
import { FARE_MARKUPS, fareOf, money, sellingFlight } from './fares.ts';

const LONGEST_CONNECTION = 8 * HOUR;

function onSale(sandbox: Sandbox, flight: Flight): boolean {
  return whyNoExtras({ ...sellingFlight(sandbox, flight), partnerOperated: false }, sandbox.now) === null;
}

/** By flying time and by day, and dearer with each tenth of the cabin that is sold. */
function basePrice(sandbox: Sandbox, flight: Flight): number {
  const load =
    Math.floor(10 * (1 - placesLeft(sandbox, flight) / saleableSeats(flight.aircraft).length)) / 10;
  const day = 0.8 + 0.4 * chance(flight.date + flight.destination);
  return (200 + (350 * (flight.schedArr - flight.schedDep)) / HOUR) * day * (0.7 + load) * flight.priceFactor;
}

function offerOf(sandbox: Sandbox, code: string, flights: Flight[]): Offer {
  const adult = sumOf(flights, (flight) => basePrice(sandbox, flight)) * (FARE_MARKUPS[code] ?? 1);
  return {
    id: [code, ...flights.map(({ id }) => id)].join('.'),
    slices: [
      { fare: fareOf(sandbox, code), flights: flights.map((flight) => flightRecord(sandbox, flight)) },
    ],
    prices: {
      adult: money(sandbox, adult),
      child: money(sandbox, adult * 0.75),
      infant: money(sandbox, adult * 0.1),
    },
    currency: sandbox.config.currency,
    seatsLeft: Math.max(0, Math.min(...flights.map((flight) => placesLeft(sandbox, flight)))),
    expiresAt: null,
  };
}

/** An offer's id names its fare and flights, so nothing is stored for a search. */
export function readOffer(
  sandbox: Sandbox,
  offerId: string,
): { offer: Offer; code: string; flights: Flight[] } {
  const [code = '', ...ids] = offerId.split('.');
  const flights = ids.flatMap((id) => findFlight(sandbox, id) ?? []);
  if (!Object.hasOwn(FARE_MARKUPS, code) || ids.length === 0 || flights.length < ids.length)
    throw new AirlineRefusal('not_found', 'There is no such offer.');
  if (!flights.every((flight) => onSale(sandbox, flight)))
    throw new AirlineRefusal('offer_expired', 'That flight is no longer on sale.');
  return { offer: offerOf(sandbox, code, flights), code, flights };
}

function connections(sandbox: Sandbox, { origin, destination, date }: OfferSearch): Flight[][] {
  const shortest = sandbox.config.policy.minConnectionMinutes * MINUTE;
  return connectingAirports(sandbox.db, { origin, destination }).flatMap((stop) => {
    const onward = [date, addDays(date, 1)].flatMap((day) =>
      flightsOn(sandbox, { origin: stop, destination, date: day }),
    );
    return flightsOn(sandbox, { origin, destination: stop, date }).flatMap((first) => {
      const second = onward.find(({ schedDep }) => schedDep - first.schedArr >= shortest);
      return second && second.schedDep - first.schedArr <= LONGEST_CONNECTION ? [[first, second]] : [];
    });
  });
}

export function searchOffers(sandbox: Sandbox, search: OfferSearch): Offer[] {
  if (search.origin === search.destination) return [];
  const direct = flightsOn(sandbox, search).map((flight) => [flight]);
  const hasRoom = (flight: Flight): boolean =>
    onSale(sandbox, flight) && placesLeft(sandbox, flight) >= search.adults + search.children;
  return (direct.length > 0 ? direct : connections(sandbox, search))
    .filter((flights) => flights.every(hasRoom))
    .flatMap((flights) => Object.keys(FARE_MARKUPS).map((code) => offerOf(sandbox, code, flights)));
}
