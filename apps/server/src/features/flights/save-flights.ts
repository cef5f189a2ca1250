import { isDeepStrictEqual } from 'node:util';
import type { FlightRecord } from '@airline/airline-contract/flights';
import { expectedArrival, flightIdOf } from '@airline/domain/flight';
import { instantOf } from '@airline/domain/time';
import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { renderFlight } from './render-flight.ts';
import { flights } from './tables.ts';

function rowOf(record: FlightRecord): typeof flights.$inferInsert {
  const { flightNumber, date, origin, destination } = record;
  const times = { schedDep: instantOf(record.schedDep), expectedArrival: expectedArrival(record) };
  return { id: flightIdOf(record), flightNumber, date, origin, destination, ...times, record };
}

/** Records of the same age differ only in what a status feed has laid over them since. */
function isNewer(record: FlightRecord, stored: FlightRecord): boolean {
  const lead = instantOf(record.updatedAt) - instantOf(stored.updatedAt);
  return lead > 0 || (lead === 0 && !isDeepStrictEqual(record, stored));
}

async function amended(ctx: Context, records: FlightRecord[]): Promise<FlightRecord[]> {
  return (await ctx.hooks.amendingFlights.emit(records)).at(-1) ?? records;
}

export async function storedFlights(ctx: Context, flightIds: string[]): Promise<Map<string, FlightRecord>> {
  const rows = await ctx.db
    .select({ id: flights.id, record: flights.record })
    .from(flights)
    .where(inArray(flights.id, flightIds));
  return new Map(rows.map(({ id, record }) => [id, record]));
}

/**
 * Stores flights, and calls `flightChanged` for each that is new or newer. Older news never overwrites newer.
 * The rows stay locked until the transaction ends; whoever also locks bookings does so after this.
 */
export async function saveFlights(ctx: Context, given: FlightRecord[]): Promise<void> {
  const records = await amended(ctx, given);
  const news = new Map(
    records.map((record) => [flightIdOf(record), record]).sort() as [string, FlightRecord][],
  );
  if (news.size === 0) return;
  return ctx.transaction(async () => {
    const added = await ctx.db
      .insert(flights)
      .values([...news.values()].map(rowOf))
      .onConflictDoNothing()
      .returning({ id: flights.id });
    const rows = await ctx.db
      .select({ id: flights.id, record: flights.record })
      .from(flights)
      .where(inArray(flights.id, [...news.keys()]))
      .orderBy(flights.id)
      .for('no key update');
    for (const { id, record: stored } of rows) {
      const record = news.get(id) ?? stored;
      if (added.some((row) => row.id === id)) {
        await ctx.hooks.flightChanged.emit({ before: null, after: renderFlight(ctx, record) });
      } else if (isNewer(record, stored)) {
        const { id: _id, ...changes } = rowOf(record);
        await ctx.db.update(flights).set(changes).where(eq(flights.id, id));
        await ctx.hooks.flightChanged.emit({
          before: renderFlight(ctx, stored),
          after: renderFlight(ctx, record),
        });
      }
    }
  });
}

/** For events and polls: takes only what is newer for flights already stored, each in a transaction of its own. */
export async function applyFlightNews(ctx: Context, records: FlightRecord[]): Promise<void> {
  const stored = await storedFlights(ctx, records.map(flightIdOf));
  for (const record of await amended(ctx, records)) {
    const known = stored.get(flightIdOf(record));
    if (known && isNewer(record, known)) await saveFlights(ctx, [record]);
  }
}
