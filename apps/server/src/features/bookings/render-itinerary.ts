import type { BookedPassenger, BookedSegment, Booking } from '@airline/airline-contract/bookings';
import { passengerTypeOn, travellersOn } from '@airline/domain/ages';
import { checkInWindow } from '@airline/domain/check-in-window';
import { flightIdOf, type Flight } from '@airline/domain/flight';
import { documentRuleFor } from '@airline/domain/policy';
import { instantOf, localDate, minutesBefore, type CalendarDate } from '@airline/domain/time';
import type { FormerSegment, Itinerary, Passenger, Segment } from '@airline/domain/trip';
import type { Context } from '../../infra/context.ts';
import { renderFlight } from '../flights/index.ts';
import { renderDocuments } from './render-documents.ts';

export type RenderContext = Pick<Context, 'airports' | 'config' | 'settings'>;

export interface StoredBooking {
  booking: Booking;
  secret: string;
}

function renderSegment(
  ctx: RenderContext,
  booking: Booking,
  segment: BookedSegment,
  flight: Flight,
): Segment {
  const { policy } = ctx.config;
  const departure = instantOf(flight.schedDep);
  const window = checkInWindow(departure, policy.checkIn);
  return {
    id: segment.id,
    sliceId: segment.sliceId,
    ...flight,
    checkInOpensAt: ctx.airports.timeAt(flight.origin, window.opensAt),
    checkInClosesAt: ctx.airports.timeAt(flight.origin, window.closesAt),
    bagDropClosesAt: ctx.airports.timeAt(
      flight.origin,
      minutesBefore(departure, policy.bagDropClosesMinutesBefore),
    ),
    documentRule: documentRuleFor(flight.originAirport, flight.destinationAirport, policy),
    travellers: travellersOn(booking.passengers, localDate(flight.schedDep), policy.ages),
  };
}

function renderPassenger(ctx: RenderContext, passenger: BookedPassenger, firstDay: CalendarDate): Passenger {
  const { id, title, firstName, lastName, dateOfBirth, assistance, travelDocument } = passenger;
  return {
    id,
    title,
    firstName,
    lastName,
    type: passengerTypeOn(dateOfBirth, firstDay, ctx.config.policy.ages),
    dateOfBirth,
    assistance,
    documentKind: travelDocument?.kind ?? null,
    passportNumber: travelDocument && `•••${travelDocument.lastThree}`,
    passportExpiry: travelDocument?.expiry ?? null,
    passportIssuedOn: travelDocument?.issuedOn ?? null,
    nationality: travelDocument?.nationality ?? null,
  };
}

/** The verified view. `flights` has the newest news, which the booking's own copy of a flight may lack. */
export function renderItinerary(
  ctx: RenderContext,
  { booking, secret }: StoredBooking,
  flights: Map<string, Flight>,
): Itinerary {
  const segments: Segment[] = [];
  const formerSegments: FormerSegment[] = [];
  for (const booked of booking.segments) {
    const flight = flights.get(flightIdOf(booked.flight)) ?? renderFlight(ctx, booked.flight);
    const segment = renderSegment(ctx, booking, booked, flight);
    const { ended } = booked;
    if (ended)
      formerSegments.push({ ...segment, outcome: ended.outcome, endedBy: ended.by, endedAt: ended.at });
    else segments.push(segment);
  }
  const firstDay = localDate((segments[0] ?? formerSegments[0])?.schedDep ?? '');
  const { bookingRef, currency, contact, slices, seatedApart, refunds, claims } = booking;
  return {
    bookingRef,
    currency,
    verified: true,
    contact,
    slices,
    segments,
    formerSegments,
    passengers: booking.passengers.map((passenger) => renderPassenger(ctx, passenger, firstDay)),
    ancillaries: booking.services.map((service) => ({ ...service, currency })),
    documents: renderDocuments({
      booking,
      secret,
      publicUrl: ctx.settings.PUBLIC_URL,
      segments,
      formerSegments,
    }),
    seatedApart,
    refunds,
    claims,
  };
}

/** What someone may see who has shown only the reference and a surname, as anyone with a photo of a pass can. */
export function withoutPersonalDetails(itinerary: Itinerary): Itinerary {
  const hidden = {
    dateOfBirth: null,
    passportNumber: null,
    passportExpiry: null,
    passportIssuedOn: null,
    nationality: null,
  };
  return {
    ...itinerary,
    verified: false,
    contact: null,
    passengers: itinerary.passengers.map((passenger) => ({ ...passenger, ...hidden, assistance: [] })),
  };
}
