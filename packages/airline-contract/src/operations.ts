import type { OptionalPart } from '@airline/domain/airline';
import { z } from 'zod';
import {
  airportCode,
  amountMinor,
  bookingRef,
  calendarDate,
  capabilities,
  currency,
  flightId,
  flightNumber,
  id,
} from './basics.ts';
import { assistance, booking, cancellationQuote, claimRequest, travelDocument } from './bookings.ts';
import { flightRecord } from './flights.ts';
import { hold, holdRequest } from './holds.ts';
import { alternative, flightServices, lowestFare, offer, offerSearch } from './offers.ts';
import { payment, paymentMethod } from './payments.ts';

export interface Operation {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  /** Needed only from an airline that offers one of these. */
  parts?: OptionalPart[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
}

const flights = z.object({ flights: z.array(flightRecord) });
const services = z.object({ services: z.array(flightServices) });
const ofBooking = z.object({ bookingId: id });
const ofPassenger = ofBooking.extend({ passengerId: id });
const ofHold = z.object({ holdId: id });
const ofPayment = z.object({ paymentId: id });

/**
 * All that an airline's systems must offer, under `Authorization: Bearer AIRLINE_KEY`. Every call is safe to repeat:
 * the caller chooses the ids of holds, payments and claims, and a repeat answers with the present state.
 */
export const operations = {
  getCapabilities: {
    method: 'GET',
    path: '/capabilities',
    summary: 'What this airline offers.',
    response: capabilities,
  },
  findFlights: {
    method: 'GET',
    path: '/flights',
    summary: 'The flights of one day that match every filter given, in order of departure.',
    query: z.object({
      date: calendarDate,
      flightNumber: flightNumber.optional(),
      origin: airportCode.optional(),
      destination: airportCode.optional(),
    }),
    response: flights,
  },
  lookUpFlights: {
    method: 'POST',
    path: '/flight-lookups',
    summary: 'The present state of many flights. Unknown ones are left out.',
    body: z.object({ flightIds: z.array(flightId).max(500) }),
    response: flights,
  },
  searchOffers: {
    method: 'POST',
    path: '/offer-searches',
    summary: 'Offers for one direction that have room for the party: one for each itinerary and fare.',
    body: offerSearch,
    response: z.object({ offers: z.array(offer) }),
  },
  getLowestFares: {
    method: 'GET',
    path: '/lowest-fares',
    summary: 'The lowest fare on each of a run of days.',
    query: z.object({
      origin: airportCode,
      destination: airportCode,
      from: calendarDate,
      days: z.coerce.number<number>().int().min(1).max(62),
    }),
    response: z.object({ fares: z.array(lowestFare), currency }),
  },
  getOfferServices: {
    method: 'GET',
    path: '/offers/:offerId/services',
    summary: "Seats, bags and fast track for each of an offer's flights.",
    params: z.object({ offerId: offer.shape.id }),
    response: services,
  },
  placeHold: {
    method: 'PUT',
    path: '/holds/:holdId',
    summary:
      'Prices a booking, extras or a change, and keeps its places and seats until expiresAt. All or nothing.',
    params: ofHold,
    body: holdRequest,
    response: hold,
  },
  getHold: { method: 'GET', path: '/holds/:holdId', summary: 'A hold.', params: ofHold, response: hold },
  releaseHold: {
    method: 'DELETE',
    path: '/holds/:holdId',
    summary:
      'Frees a hold unless it is booked. An unknown id is recorded as released, so that a late placeHold holds nothing.',
    params: ofHold,
    response: hold.pick({ id: true, status: true, bookingId: true }),
  },
  bookHold: {
    method: 'POST',
    path: '/holds/:holdId/booking',
    summary:
      'Turns a hold into its booking, extras or change, and reissues the passes that it alters. It needs a succeeded payment ' +
      'unless the total is 0. An expired hold is booked if all of it can still be had. Otherwise it is released, and the answer is hold_lost.',
    params: ofHold,
    body: z.object({ paymentId: id.nullable() }),
    response: booking,
  },
  createPayment: {
    method: 'PUT',
    path: '/payments/:paymentId',
    summary: "Opens a payment of a hold's total. It takes no money.",
    params: ofPayment,
    body: z.object({ holdId: id, amountMinor, currency }),
    response: payment,
  },
  confirmPayment: {
    method: 'POST',
    path: '/payments/:paymentId/confirmation',
    summary:
      'Charges a payment that is created. In any other state it changes nothing. A decline is a state, not an error.',
    params: ofPayment,
    body: z.object({ method: paymentMethod, returnUrl: z.url() }),
    response: payment,
  },
  getPayment: {
    method: 'GET',
    path: '/payments/:paymentId',
    summary: 'A payment.',
    params: ofPayment,
    response: payment,
  },
  cancelPayment: {
    method: 'POST',
    path: '/payments/:paymentId/cancellation',
    summary:
      'Ends a created or challenged payment, so that a late confirmation cannot charge it. In any other state it changes nothing.',
    params: ofPayment,
    response: payment,
  },
  refundPayment: {
    method: 'POST',
    path: '/payments/:paymentId/refund',
    summary:
      'Returns all of a succeeded payment. One that has bought something is refused with payment_used.',
    params: ofPayment,
    response: payment,
  },
  findBookings: {
    method: 'GET',
    path: '/bookings',
    summary: 'The bookings that have had a reference, newest first. The caller matches the name.',
    query: z.object({ bookingRef }),
    response: z.object({ bookings: z.array(booking) }),
  },
  getBooking: {
    method: 'GET',
    path: '/bookings/:bookingId',
    summary: 'A booking.',
    params: ofBooking,
    response: booking,
  },
  getBookingChanges: {
    method: 'GET',
    path: '/booking-changes',
    summary:
      'Up to 500 bookings that changed after a cursor, oldest first. With no cursor: none, and the cursor for now.',
    query: z.object({ after: id.optional() }),
    response: z.object({ changes: z.array(z.object({ bookingId: id, version: z.int() })), cursor: id }),
  },
  getBookingServices: {
    method: 'GET',
    path: '/bookings/:bookingId/services',
    summary: 'Seats, bags and fast track for each flight that the booking holds.',
    params: ofBooking,
    response: services,
  },
  setTravelDocument: {
    method: 'PUT',
    path: '/bookings/:bookingId/passengers/:passengerId/travel-document',
    summary: "Records a passenger's passport or identity card.",
    params: ofPassenger,
    body: travelDocument,
    response: booking,
  },
  setAssistance: {
    method: 'PUT',
    path: '/bookings/:bookingId/passengers/:passengerId/assistance',
    summary: 'Replaces the assistance that a passenger has asked for, and moves them out of an exit row.',
    parts: ['assistance'],
    params: ofPassenger,
    body: z.object({ assistance }),
    response: booking,
  },
  checkIn: {
    method: 'POST',
    path: '/bookings/:bookingId/check-ins',
    summary:
      'Seats passengers who have no seat, children beside adults, and issues their passes. All or nothing. The first ' +
      "segment's window must be open; later segments of its slice are checked in with it. Whoever has a pass keeps it.",
    params: ofBooking,
    body: z.object({ segmentIds: z.array(id).min(1).max(8), passengerIds: z.array(id).min(1).max(99) }),
    response: booking,
  },
  getAlternatives: {
    method: 'GET',
    path: '/bookings/:bookingId/alternatives',
    summary:
      'Flights with room for the whole party, soonest first, in place of a slice: on one date, or with no date the next ones. ' +
      "They are free after a cancellation, a long delay or a broken connection, and otherwise follow the fare's rules.",
    parts: ['rebooking', 'changes'],
    params: ofBooking,
    query: z.object({ sliceId: id, date: calendarDate.optional() }),
    response: z.object({ alternatives: z.array(alternative) }),
  },
  quoteCancellation: {
    method: 'GET',
    path: '/bookings/:bookingId/cancellation-quote',
    summary: 'What would come back for giving up the flights that have not left, from one slice onward.',
    parts: ['rebooking', 'changes'],
    params: ofBooking,
    query: z.object({ fromSliceId: id }),
    response: cancellationQuote,
  },
  cancelBooking: {
    method: 'PUT',
    path: '/bookings/:bookingId/cancellations/:cancellationId',
    summary:
      'Gives those flights up and refunds the original payments. If the refund is no longer refundMinor: quote_changed.',
    parts: ['rebooking', 'changes'],
    params: ofBooking.extend({ cancellationId: id }),
    body: z.object({ fromSliceId: id, refundMinor: amountMinor }),
    response: booking,
  },
  submitClaim: {
    method: 'PUT',
    path: '/bookings/:bookingId/claims/:claimId',
    summary: 'Files a claim for compensation. A slice has at most one that is not rejected.',
    parts: ['claims'],
    params: ofBooking.extend({ claimId: id }),
    body: claimRequest,
    response: booking,
  },
} satisfies Record<string, Operation>;

export type OperationName = keyof typeof operations;

type Definition<Name extends OperationName> = (typeof operations)[Name];

export type OperationInput<Name extends OperationName> = {
  [Part in keyof Definition<Name> & ('params' | 'query' | 'body')]: z.output<Definition<Name>[Part]>;
};
export type OperationOutput<Name extends OperationName> = z.output<Definition<Name>['response']>;

/** The contract as functions. The client is one of these, and the sandbox is built from another. */
export type AirlineApi = {
  [Name in OperationName]: (input: OperationInput<Name>) => Promise<OperationOutput<Name>>;
};
