import { isDeepStrictEqual } from 'node:util';
import type { FlightRecord } from '@airline/airline-contract/flights';
import { eq, inArray, lte } from 'drizzle-orm';
import {
  reportKey,
  reportKeysOf,
  withReports,
  type StatusFeed,
} from '../../adapters/flight-status/status-feed.ts';
import type { Context } from '../../infra/context.ts';
import { flights, saveFlights } from '../flights/index.ts';
import { underWay } from './poll-flights.ts';
import { airportBoards } from './tables.ts';

const airportsOf = (records: FlightRecord[]): string[] => [
  ...new Set(records.flatMap(({ origin, destination }) => [origin, destination])),
];

/** Lays the airports' latest reports over the airline's records. */
export async function withAirportNews(ctx: Context, records: FlightRecord[]): Promise<FlightRecord[]> {
  const boards = await ctx.db
    .select()
    .from(airportBoards)
    .where(inArray(airportBoards.airport, airportsOf(records)));
  const reports = new Map(
    boards.flatMap((board) => board.reports.map((report) => [reportKey(report), report])),
  );
  return records.map((record) => {
    const [departure, arrival] = reportKeysOf(record).map((key) => reports.get(key));
    return withReports(record, departure, arrival);
  });
}

/** The turn is taken before the feed is asked, so that its rule holds across servers, restarts and failures. */
async function takeTurn(ctx: Context, feed: StatusFeed, airport: string): Promise<boolean> {
  const askedAt = ctx.clock.now();
  const taken = await ctx.db
    .insert(airportBoards)
    .values({ airport, askedAt, reports: [] })
    .onConflictDoUpdate({
      target: airportBoards.airport,
      set: { askedAt },
      setWhere: lte(airportBoards.askedAt, askedAt - feed.minInterval),
    })
    .returning({ airport: airportBoards.airport });
  return taken.length > 0;
}

export async function pollAirports(ctx: Context, feed: StatusFeed): Promise<void> {
  const stored = async (): Promise<FlightRecord[]> =>
    (await ctx.db.select({ record: flights.record }).from(flights).where(underWay(ctx))).map(
      ({ record }) => record,
    );

  for (const airport of airportsOf(await stored()).filter((code) => feed.covers(ctx.airports.get(code)))) {
    if (!(await takeTurn(ctx, feed, airport))) continue;
    try {
      await ctx.db
        .update(airportBoards)
        .set({ reports: await feed.read(airport) })
        .where(eq(airportBoards.airport, airport));
    } catch (err) {
      ctx.log.warn({ err, airport }, "An airport's board could not be read.");
    }
  }

  const records = await stored();
  for (const [index, amended] of (await withAirportNews(ctx, records)).entries()) {
    if (!isDeepStrictEqual(amended, records[index])) await saveFlights(ctx, [amended]);
  }
}
