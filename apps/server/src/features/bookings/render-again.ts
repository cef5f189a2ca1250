import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import type { FlightChange } from '../../infra/hooks.ts';
import { flightsOf, lockBookings } from './load-bookings.ts';
import { renderItinerary } from './render-itinerary.ts';
import { bookings, segments } from './tables.ts';
import { viewKey, writeViews } from './views.ts';

/** News of a flight reaches every booking on it, in the same transaction. */
export async function followFlight(ctx: Context, { before, after }: FlightChange): Promise<void> {
  if (!before) return;
  const onFlight = ctx.db
    .select({ id: segments.bookingId })
    .from(segments)
    .where(eq(segments.flightId, after.flightId));
  const stored = await lockBookings(ctx, inArray(bookings.id, onFlight));
  if (stored.length === 0) return;
  const flights = await flightsOf(ctx, stored);
  const flightsBefore = new Map(flights).set(before.flightId, before);
  const changes = stored.map((each) => ({
    booking: each.booking,
    bookingId: each.booking.id,
    before: renderItinerary(ctx, each, flightsBefore),
    after: renderItinerary(ctx, each, flights),
    cause: 'flight' as const,
  }));
  await writeViews(
    ctx,
    changes.map(({ booking, after: itinerary }) => ({ booking, itinerary })),
  );
  await ctx.hooks.bookingsChanged.emit(changes);
}

/** Brings views that an older release or configuration rendered up to date. */
export function renewViews(ctx: Context, bookingIds: string[]): Promise<void> {
  return ctx.transaction(async () => {
    const outdated = and(inArray(bookings.id, bookingIds), ne(bookings.viewKey, viewKey(ctx))) ?? sql`false`;
    const stored = await lockBookings(ctx, outdated);
    const flights = await flightsOf(ctx, stored);
    await writeViews(
      ctx,
      stored.map((each) => ({ booking: each.booking, itinerary: renderItinerary(ctx, each, flights) })),
    );
  });
}
