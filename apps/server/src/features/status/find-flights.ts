import { AirlineUnavailable } from '@airline/airline-contract/client';
import type { FlightRecord } from '@airline/airline-contract/flights';
import { flightIdOf, flightKeyOf, type Flight } from '@airline/domain/flight';
import type { CalendarDate } from '@airline/domain/time';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { notFound } from '../../infra/http/problem.ts';
import { applyFlightNews, flights, renderFlight, saveFlights, storedFlights } from '../flights/index.ts';

export interface FlightSearch {
  date: CalendarDate;
  flightNumber?: string | undefined;
  origin?: string | undefined;
  destination?: string | undefined;
}

/** A flight that someone has looked at is stored, so that its news reaches their open screen. */
async function keep(ctx: Context, records: FlightRecord[]): Promise<Flight[]> {
  const ids = records.map(flightIdOf);
  const known = await storedFlights(ctx, ids);
  await saveFlights(
    ctx,
    records.filter((record) => !known.has(flightIdOf(record))),
  );
  await applyFlightNews(
    ctx,
    records.filter((record) => known.has(flightIdOf(record))),
  );
  const stored = await storedFlights(ctx, ids);
  return records.map((record) => renderFlight(ctx, stored.get(flightIdOf(record)) ?? record));
}

async function searchStored(ctx: Context, search: FlightSearch): Promise<Flight[]> {
  const filters = (['date', 'flightNumber', 'origin', 'destination'] as const).map((column) =>
    search[column] ? eq(flights[column], search[column]) : undefined,
  );
  const rows = await ctx.db
    .select({ record: flights.record })
    .from(flights)
    .where(and(...filters))
    .orderBy(flights.schedDep);
  return rows.map(({ record }) => renderFlight(ctx, record));
}

/** With the airline down, the answer is what the server last heard, marked `stale`. */
export async function findFlights(
  ctx: Context,
  search: FlightSearch,
): Promise<{ flights: Flight[]; stale: boolean }> {
  try {
    const found = await ctx.airline.findFlights({ query: search });
    return { flights: await keep(ctx, found.flights), stale: false };
  } catch (error) {
    const remembered = error instanceof AirlineUnavailable ? await searchStored(ctx, search) : [];
    if (remembered.length === 0) throw error;
    return { flights: remembered, stale: true };
  }
}

/** Events and polling keep a stored flight fresh, so only an unknown one is asked for. */
export async function getFlight(ctx: Context, flightId: string): Promise<Flight> {
  if (!flightKeyOf(flightId)) throw notFound('flight');
  const stored = (await storedFlights(ctx, [flightId])).get(flightId);
  if (stored) return renderFlight(ctx, stored);
  const [flight] = await keep(
    ctx,
    (await ctx.airline.lookUpFlights({ body: { flightIds: [flightId] } })).flights,
  );
  if (!flight) throw notFound('flight');
  return flight;
}
