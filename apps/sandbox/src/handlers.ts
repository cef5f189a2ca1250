import type { Booking } from '@airline/airline-contract/bookings';
import { AirlineRefusal } from '@airline/airline-contract/errors';
import type { OperationInput, OperationName, OperationOutput } from '@airline/airline-contract/operations';
import { addDays } from '@airline/domain/time';
import { fareOn, findBookings, flightOf, getBooking, saveBooking } from './bookings/bookings-table.ts';
import { checkIn } from './bookings/check-in.ts';
import { flightRecord } from './flights/flight-record.ts';
import { findFlight, flightsOn } from './flights/flights-table.ts';
import { bookHold, getHold, placeHold, releaseHold } from './holds/holds.ts';
import { fareOf, servicesOn } from './offers/fares.ts';
import { readOffer, searchOffers } from './offers/offers.ts';
import {
  confirmPayment,
  createPayment,
  getPayment,
  movePayment,
  refundPayment,
} from './payments/payments.ts';
import type { Sandbox } from './sandbox.ts';
import { servedAirports } from './timetable/patterns-table.ts';

type Handlers = {
  [Name in OperationName]?: (
    sandbox: Sandbox,
    input: OperationInput<Name>,
    ownUrl: string,
  ) => OperationOutput<Name> | AirlineRefusal;
};

function changePassenger(
  sandbox: Sandbox,
  ids: { bookingId: string; passengerId: string },
  changes: Partial<Booking['passengers'][number]>,
): Booking {
  const booking = getBooking(sandbox, ids.bookingId);
  const passenger = booking.passengers.find(({ id }) => id === ids.passengerId);
  if (!passenger) throw new AirlineRefusal('not_found', 'There is no such passenger.');
  Object.assign(passenger, changes);
  return saveBooking(sandbox, booking);
}

/** The contract's required operations. Of its optional parts, the sandbox offers fast track alone. */
export const handlers: Handlers = {
  getCapabilities: ({ config, db }) => ({
    live: false,
    currency: config.currency,
    offers: ['fast_track'],
    airports: servedAirports(db),
  }),
  findFlights: (sandbox, { query }) => ({
    flights: flightsOn(sandbox, query).map((flight) => flightRecord(sandbox, flight)),
  }),
  lookUpFlights: (sandbox, { body }) => ({
    flights: body.flightIds
      .flatMap((id) => findFlight(sandbox, id) ?? [])
      .map((flight) => flightRecord(sandbox, flight)),
  }),
  searchOffers: (sandbox, { body }) => ({ offers: searchOffers(sandbox, body) }),
  getLowestFares: (sandbox, { query }) => ({
    currency: sandbox.config.currency,
    fares: Array.from({ length: query.days }, (_, index) => {
      const date = addDays(query.from, index);
      const prices = searchOffers(sandbox, { ...query, date, adults: 1, children: 0, infants: 0 }).map(
        (offer) => offer.prices.adult,
      );
      return { date, amountMinor: prices.length > 0 ? Math.min(...prices) : null };
    }),
  }),
  getOfferServices(sandbox, { params }) {
    const { code, flights } = readOffer(sandbox, params.offerId);
    return { services: flights.map((flight) => servicesOn(sandbox, flight, fareOf(sandbox, code))) };
  },
  placeHold: (sandbox, { params, body }) => placeHold(sandbox, params.holdId, body),
  getHold: (sandbox, { params }) => getHold(sandbox, params.holdId),
  releaseHold: (sandbox, { params }) => releaseHold(sandbox, params.holdId),
  bookHold(sandbox, { params, body }) {
    const hold = getHold(sandbox, params.holdId);
    const payment = body.paymentId ? getPayment(sandbox, body.paymentId) : null;
    const paid = hold.totalMinor === 0 || (payment?.status === 'succeeded' && payment.holdId === hold.id);
    return paid
      ? bookHold(sandbox, hold, body.paymentId)
      : new AirlineRefusal('payment_required', 'The hold has not been paid.');
  },
  createPayment: (sandbox, { params, body }) => createPayment(sandbox, params.paymentId, body),
  confirmPayment: (sandbox, { params, body }, ownUrl) =>
    confirmPayment(sandbox, params.paymentId, body.method, body.returnUrl, ownUrl),
  getPayment: (sandbox, { params }) => getPayment(sandbox, params.paymentId),
  cancelPayment: (sandbox, { params }) =>
    movePayment(sandbox, params.paymentId, ['created', 'challenged'], { status: 'cancelled' }),
  refundPayment: (sandbox, { params }) => refundPayment(sandbox, params.paymentId),
  findBookings: (sandbox, { query }) => ({ bookings: findBookings(sandbox, 'reference', query.bookingRef) }),
  getBooking: (sandbox, { params }) => getBooking(sandbox, params.bookingId),
  getBookingChanges({ db }, { query }) {
    const after = Number(
      query.after ?? db.get<{ last: number | null }>('SELECT max(change) AS last FROM bookings')?.last ?? 0,
    );
    const changes = db.all<{ bookingId: string; version: number; change: number }>(
      'SELECT id AS bookingId, version, change FROM bookings WHERE change > ? ORDER BY change LIMIT 500',
      after,
    );
    return { changes, cursor: String(changes.at(-1)?.change ?? after) };
  },
  getBookingServices(sandbox, { params }) {
    const booking = getBooking(sandbox, params.bookingId);
    return {
      services: booking.segments.map((segment) =>
        servicesOn(sandbox, flightOf(sandbox, segment), fareOn(sandbox, booking, segment)),
      ),
    };
  },
  setTravelDocument: (sandbox, { params, body: { number, ...rest } }) =>
    changePassenger(sandbox, params, { travelDocument: { ...rest, lastThree: number.slice(-3) } }),
  checkIn: (sandbox, { params, body }) =>
    checkIn(sandbox, getBooking(sandbox, params.bookingId), body.segmentIds, body.passengerIds),
};
