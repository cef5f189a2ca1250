import { randomBytes } from 'node:crypto';
import type { Booking } from '@airline/airline-contract/bookings';
import { flightIdOf } from '@airline/domain/flight';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { saveFlights } from '../flights/index.ts';
import { flightsOf, lockBookings } from './load-bookings.ts';
import { renderItinerary } from './render-itinerary.ts';
import { bookingRecords, bookings, segments } from './tables.ts';
import { writeViews } from './views.ts';

/** Stores what the airline said of a booking, unless the server already has that or newer, and calls `bookingsChanged`. */
export function saveBooking(ctx: Context, booking: Booking): Promise<void> {
  const bookingId = booking.id;
  return ctx.transaction(async () => {
    await saveFlights(
      ctx,
      booking.segments.map(({ flight }) => flight),
    );
    // A row to lock. `writeViews` fills it in before the transaction ends.
    const blank = {
      version: 0,
      revision: 0,
      status: booking.status,
      departsAt: 0,
      completesAt: 0,
      updatedAt: 0,
      viewKey: '',
    };
    await ctx.db
      .insert(bookings)
      .values({ id: bookingId, ...blank })
      .onConflictDoNothing();
    const [previous] = await lockBookings(ctx, eq(bookings.id, bookingId));
    if (previous && previous.booking.version >= booking.version) return;

    const stored = { booking, secret: previous?.secret ?? randomBytes(32).toString('base64url') };
    await ctx.db
      .insert(bookingRecords)
      .values({ bookingId, ...stored })
      .onConflictDoUpdate({ target: bookingRecords.bookingId, set: { booking: sql`excluded.booking` } });
    if (previous) await ctx.db.delete(segments).where(eq(segments.bookingId, bookingId));
    await ctx.db.insert(segments).values(
      booking.segments.map(({ id, flight, ended }) => ({
        id,
        bookingId,
        flightId: flightIdOf(flight),
        held: !ended,
      })),
    );

    const flights = await flightsOf(ctx, previous ? [previous, stored] : [stored]);
    const after = renderItinerary(ctx, stored, flights);
    await writeViews(ctx, [{ booking, itinerary: after }]);
    const before = previous ? renderItinerary(ctx, previous, flights) : null;
    const cause = previous && booking.unaskedVersion > previous.booking.version ? 'airline' : 'traveller';
    await ctx.hooks.bookingsChanged.emit([{ bookingId, before, after, cause }]);
  });
}

export async function refreshBooking(ctx: Context, bookingId: string): Promise<void> {
  await saveBooking(ctx, await ctx.airline.getBooking({ params: { bookingId } }));
}

/** Of the changes that an event or a poll names, the bookings that the server holds in an older version. */
export async function outdatedBookings(
  ctx: Context,
  changes: { bookingId: string; version: number }[],
): Promise<string[]> {
  const held = await ctx.db
    .select({ id: bookings.id, version: bookings.version })
    .from(bookings)
    .where(
      inArray(
        bookings.id,
        changes.map(({ bookingId }) => bookingId),
      ),
    );
  return held
    .filter(({ id, version }) =>
      changes.some((change) => change.bookingId === id && change.version > version),
    )
    .map(({ id }) => id);
}
