import { AirlineRefusal } from '@airline/airline-contract/errors';
import type { Hold, HoldRequest } from '@airline/airline-contract/holds';
import { extrasProblem, ownedExtrasOf, quantityOf, sellingFlightOf } from '@airline/domain/extras';
import { flightIdOf } from '@airline/domain/flight';
import type { OrderFlight, OrderLine } from '@airline/domain/order';
import { partyProblems } from '@airline/domain/party';
import { fullName } from '@airline/domain/trip';
import type { Context } from '../../infra/context.ts';
import type { Account } from '../../infra/http/authentication.ts';
import { getTrip, getVerifiedTrip } from '../trips/index.ts';
import type { OrderRequest } from './schemas.ts';

export interface HoldPlan {
  hold: HoldRequest;
  passengers: readonly { id: string; firstName: string; lastName: string }[];
  trip: { tripId: string; bookingId: string; bookingRef: string } | null;
}

/** What to ask of the airline, once the account has been found to have the right to ask it. */
export async function planHold(ctx: Context, account: Account, request: OrderRequest): Promise<HoldPlan> {
  if (request.kind === 'booking') {
    const { kind, offerIds, passengers, contact, extras } = request;
    return { hold: { kind, offerIds, passengers, contact, services: extras }, passengers, trip: null };
  }
  const { bookingId, trip } = await (request.kind === 'change' ? getVerifiedTrip : getTrip)(
    ctx,
    account,
    request.tripId,
  );
  const known = {
    passengers: trip.passengers,
    trip: { tripId: trip.id, bookingId, bookingRef: trip.bookingRef },
  };
  if (request.kind === 'change')
    return { ...known, hold: { kind: 'change', bookingId, alternativeId: request.alternativeId } };

  const { services } = await ctx.airline.getBookingServices({ params: { bookingId } });
  const onSale = { flights: trip.segments.map(sellingFlightOf), services, owned: ownedExtrasOf(trip) };
  const problem = extrasProblem(request.extras, onSale, ctx.config.policy, ctx.clock.now());
  if (problem) throw new AirlineRefusal(problem.code, problem.detail);
  return { ...known, hold: { kind: 'extras', bookingId, services: request.extras } };
}

/** An offer's id is opaque, so a new booking's dates are known only once it is held. */
function checkNewBooking({ config: { policy } }: Context, hold: HoldRequest, flights: OrderFlight[]): void {
  if (hold.kind !== 'booking') return;
  const [problem] = partyProblems(
    hold.passengers,
    flights.map(({ date }) => date),
    policy,
  );
  if (problem) throw new AirlineRefusal('invalid_party', `The party cannot fly: ${problem.code}.`);
  if (
    hold.services.some(
      (extra) => extra.kind === 'bag' && quantityOf(hold.services, extra) > policy.maxExtraBags,
    )
  )
    throw new AirlineRefusal(
      'too_many_bags',
      `A passenger can have ${policy.maxExtraBags} extra bags on a flight.`,
    );
}

/** The hold's lines with names and routes written out, so that a receipt needs no trip. */
export async function linesOf(ctx: Context, plan: HoldPlan, hold: Hold): Promise<OrderLine[]> {
  const flightIds = [...new Set(hold.lines.flatMap((line) => line.flightIds))];
  const { flights } = await ctx.airline.lookUpFlights({ body: { flightIds } });
  checkNewBooking(ctx, plan.hold, flights);
  const routes = new Map(
    flights.map(({ flightNumber, origin, destination, date }) => {
      const route = { flightNumber, origin, destination, date };
      return [flightIdOf(route), route];
    }),
  );
  const names = new Map(plan.passengers.map((passenger) => [passenger.id, fullName(passenger)]));
  return hold.lines.map(({ passengerId, flightIds, ...line }) => ({
    ...line,
    passengerName: names.get(passengerId ?? '') ?? null,
    flights: flightIds.flatMap((flightId) => routes.get(flightId) ?? []),
  }));
}
