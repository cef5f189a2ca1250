import { DAY } from '@airline/domain/time';
import { and, gt, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { applyFlightNews, flights } from '../flights/index.ts';
import { readCursor, saveCursor } from './cursors.ts';

const FLIGHTS_PER_LOOKUP = 500;
const LATER_FLIGHTS_PER_POLL = 2000;
const SOON = 2 * DAY;

/** Flights that leave within two days, or arrived within the last one. */
export function underWay(ctx: Context): SQL | undefined {
  const now = ctx.clock.now();
  return and(gt(flights.expectedArrival, now - DAY), lte(flights.schedDep, now + SOON));
}

async function lookUp(ctx: Context, rows: { id: string }[]): Promise<void> {
  for (let from = 0; from < rows.length; from += FLIGHTS_PER_LOOKUP) {
    const flightIds = rows.slice(from, from + FLIGHTS_PER_LOOKUP).map(({ id }) => id);
    await applyFlightNews(ctx, (await ctx.airline.lookUpFlights({ body: { flightIds } })).flights);
  }
}

/** Flights under way are asked for every time. Later ones take turns, since a big airline has a year of them. */
export async function pollFlights(ctx: Context): Promise<void> {
  await lookUp(ctx, await ctx.db.select({ id: flights.id }).from(flights).where(underWay(ctx)));

  const after = (await readCursor(ctx, 'later-flights')) ?? '';
  const later = await ctx.db
    .select({ id: flights.id })
    .from(flights)
    .where(and(gt(flights.id, after), gt(flights.schedDep, ctx.clock.now() + SOON)))
    .orderBy(flights.id)
    .limit(LATER_FLIGHTS_PER_POLL);
  await lookUp(ctx, later);
  const reached = later[LATER_FLIGHTS_PER_POLL - 1]?.id ?? '';
  if (reached !== after) await saveCursor(ctx, 'later-flights', reached);
}
