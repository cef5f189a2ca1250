import type { Flight } from '@airline/domain/flight';
import { DAY, type CalendarDate } from '@airline/domain/time';
import { completesAt } from '@airline/domain/trip';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { notFound, Problem } from '../../infra/http/problem.ts';
import { flights, renderFlight } from '../flights/index.ts';
import { tellAccounts } from '../live/index.ts';
import { findFlights, type FlightSearch } from './find-flights.ts';
import { flightWatches } from './tables.ts';

export interface FlightWatch {
  id: string;
  userId: string;
  flightNumber: string;
  date: CalendarDate;
  origin: string;
  flight: Flight;
}

const MAX_WATCHES = 100;

/** Soonest first. A flight leaves the list a day after it arrives. */
export async function listWatches(ctx: Context, userId: string): Promise<FlightWatch[]> {
  const rows = await ctx.db
    .select({ id: flightWatches.id, record: flights.record })
    .from(flightWatches)
    .innerJoin(flights, eq(flights.id, flightWatches.flightId))
    .where(and(eq(flightWatches.userId, userId), gt(flights.expectedArrival, ctx.clock.now() - DAY)))
    .orderBy(flights.schedDep, flights.id);
  return rows.map(({ id, record }) => watchOf(id, userId, renderFlight(ctx, record)));
}

function watchOf(id: string, userId: string, flight: Flight): FlightWatch {
  return { id, userId, flightNumber: flight.flightNumber, date: flight.date, origin: flight.origin, flight };
}

/** With no origin, every leg of the number is followed, and the first one's watch is the answer. Following twice does no harm. */
export async function follow(ctx: Context, userId: string, search: FlightSearch): Promise<FlightWatch> {
  const { flights: found } = await findFlights(ctx, search);
  if (found.length === 0) throw notFound('flight');
  const legs = found.filter((flight) => completesAt([flight]) > ctx.clock.now());
  return ctx.transaction(async () => {
    const rows = legs.map(({ flightId }) => ({ userId, flightId }));
    if (rows.length > 0) await ctx.db.insert(flightWatches).values(rows).onConflictDoNothing();
    const watches = await listWatches(ctx, userId);
    const watch = watches.find(({ flight }) => flight.flightId === legs[0]?.flightId);
    if (!watch) throw new Problem(409, 'flight_over', 'The flight arrived over a day ago.');
    if (watches.length > MAX_WATCHES) {
      throw new Problem(409, 'too_many_watches', `An account can follow ${MAX_WATCHES} flights at a time.`);
    }
    await tellAccounts(ctx, [userId]);
    return watch;
  });
}

export async function unfollow(ctx: Context, userId: string, watchId: string): Promise<void> {
  const removed = await ctx.db
    .delete(flightWatches)
    .where(and(eq(flightWatches.id, watchId), eq(flightWatches.userId, userId)))
    .returning();
  if (removed.length === 0) throw notFound('flight watch');
  await tellAccounts(ctx, [userId]);
}
