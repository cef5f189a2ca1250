import type { TravelDocument } from '@airline/airline-contract/bookings';
import {
  checkInStateOf,
  passengersToCheckIn,
  segmentsCheckedInWith,
  withLapInfants,
} from '@airline/domain/check-in';
import { localDate } from '@airline/domain/time';
import {
  blockedFlight,
  documentOf,
  documentRuleOf,
  type DocumentProblem,
} from '@airline/domain/travel-documents';
import { fullName, type Itinerary, type Passenger, type Segment } from '@airline/domain/trip';
import type { Context } from '../../infra/context.ts';
import { fieldProblem, notFound, Problem } from '../../infra/http/problem.ts';
import { loadItineraries, saveBooking } from '../bookings/index.ts';
import { readDocument } from './read-document.ts';
import type { CheckInRequest } from './schemas.ts';

const DOCUMENT_ERRORS: Record<DocumentProblem, { field: string; code: string; needs: string }> = {
  missing: {
    field: 'passportNumber',
    code: 'travel_document_required',
    needs: 'a document number and expiry date',
  },
  passport_needed: {
    field: 'documentKind',
    code: 'passport_required',
    needs: 'a passport, not an identity card,',
  },
  expired: {
    field: 'passportExpiry',
    code: 'travel_document_expired',
    needs: 'a document whose expiry is later than the arrival',
  },
};

/** The view with every passenger's document, which the rules need even where the account may not see it. */
export async function fullItinerary(ctx: Context, bookingId: string): Promise<Itinerary> {
  const itinerary = (await loadItineraries(ctx, [bookingId])).get(bookingId);
  if (!itinerary) throw notFound('trip');
  return itinerary;
}

export function requireDangerousGoodsAccepted(accepted: boolean | undefined): void {
  if (accepted) return;
  const detail = 'The dangerous-goods notice must be accepted.';
  throw fieldProblem(422, 'dangerousGoodsAccepted', 'dangerous_goods_not_accepted', detail);
}

function requireOpen(ctx: Context, itinerary: Itinerary, segment: Segment): void {
  const { checkInOpensAt: opensAt, checkInClosesAt: closesAt, operatedBy } = segment;
  const state = checkInStateOf(itinerary, segment, ctx.clock.now());
  if (state === 'not_open')
    throw new Problem(409, 'check_in_not_open', `Check-in opens at ${opensAt}.`, { opensAt });
  if (state === 'closed')
    throw new Problem(409, 'check_in_closed', `Check-in closed at ${closesAt}.`, { closesAt });
  if (state === 'cancelled') throw new Problem(409, 'flight_cancelled', 'The flight is cancelled.');
  if (state === 'with_partner') {
    throw new Problem(409, 'check_in_with_partner', `Check in with ${operatedBy?.name}, who flies it.`);
  }
}

/** Those of the chosen passengers, and of the infants on their laps, who still lack a pass. */
function whoGoes(itinerary: Itinerary, segment: Segment, request: CheckInRequest): Passenger[] {
  const waiting = passengersToCheckIn(itinerary, segmentsCheckedInWith(itinerary, segment));
  const chosen = request.passengers.map(({ id }) => id);
  for (const [index, id] of chosen.entries()) {
    const path = `passengers.${index}.id`;
    const traveller = segment.travellers.find(({ passengerId }) => passengerId === id);
    if (!traveller || chosen.indexOf(id) < index) {
      throw fieldProblem(
        422,
        path,
        'passenger_invalid',
        `${path} is not on the booking, or is listed twice.`,
      );
    }
    if (waiting.some((adult) => adult.id === traveller.lapOf && !chosen.includes(adult.id))) {
      throw fieldProblem(
        422,
        path,
        'infant_needs_adult',
        'An infant checks in with the adult who holds them.',
      );
    }
  }
  const going = withLapInfants(segment, chosen);
  return waiting.filter(({ id }) => going.includes(id));
}

/** The documents that came with the request, by passenger, once everyone's has been found good for these flights. */
function checkedDocuments(
  ctx: Context,
  going: Passenger[],
  segments: Segment[],
  request: CheckInRequest,
): Map<string, TravelDocument> {
  const given = new Map<string, TravelDocument>();
  if (documentRuleOf(segments) === 'none') return given;
  const errors = going.flatMap((passenger) => {
    const index = request.passengers.findIndex(({ id }) => id === passenger.id);
    const fields = request.passengers[index];
    if (fields?.passportNumber || fields?.passportExpiry) {
      given.set(passenger.id, readDocument(fields, `passengers.${index}.`, ctx.clock.now()));
    }
    const blocked = blockedFlight(given.get(passenger.id) ?? documentOf(passenger), segments);
    if (!blocked) return [];
    const { field, code, needs } = DOCUMENT_ERRORS[blocked.problem];
    const detail = `${fullName(passenger)} needs ${needs} for ${blocked.flight.destination} on ${localDate(blocked.flight.schedArr)}.`;
    return [
      {
        path: fields ? `passengers.${index}.${field}` : 'passengers',
        code,
        passengerId: passenger.id,
        detail,
      },
    ];
  });
  if (errors[0])
    throw new Problem(422, errors[0].code, errors.map(({ detail }) => detail).join(' '), { errors });
  return given;
}

/** Checks passengers in for a segment and its connections. Whoever has their passes already is left as they are. */
export async function checkIn(ctx: Context, bookingId: string, request: CheckInRequest): Promise<void> {
  const itinerary = await fullItinerary(ctx, bookingId);
  const segment = itinerary.segments.find(({ id }) => id === request.segmentId);
  if (!segment) throw notFound('segment');
  requireDangerousGoodsAccepted(request.dangerousGoodsAccepted);
  const going = whoGoes(itinerary, segment, request);
  if (going.length === 0 && segment.flightStatus !== 'cancelled') return;
  requireOpen(ctx, itinerary, segment);

  const segments = segmentsCheckedInWith(itinerary, segment);
  await Promise.all(
    [...checkedDocuments(ctx, going, segments, request)].map(([passengerId, body]) =>
      ctx.airline.setTravelDocument({ params: { bookingId, passengerId }, body }),
    ),
  );
  const body = { segmentIds: segments.map(({ id }) => id), passengerIds: going.map(({ id }) => id) };
  await saveBooking(ctx, await ctx.airline.checkIn({ params: { bookingId }, body }));
}
