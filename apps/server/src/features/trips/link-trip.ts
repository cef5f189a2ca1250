import type { Booking } from '@airline/airline-contract/bookings';
import type { Trip } from '@airline/domain/trip';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { notFound } from '../../infra/http/problem.ts';
import { saveBooking } from '../bookings/index.ts';
import { trips } from './tables.ts';

/** Stores a booking and makes it one of the account's trips. `added` is false if it already was. */
export function linkTrip(
  ctx: Context,
  userId: string,
  booking: Booking,
  source: Trip['source'],
): Promise<{ tripId: string; added: boolean }> {
  const bookingId = booking.id;
  const proven = source === 'booked_in_app';
  return ctx.transaction(async () => {
    await saveBooking(ctx, booking);
    const [known] = await ctx.db
      .select({ id: trips.id })
      .from(trips)
      .where(and(eq(trips.userId, userId), eq(trips.bookingId, bookingId)));
    if (known) {
      if (proven) await alterTrip(ctx, userId, known.id, { source, proven });
      return { tripId: known.id, added: false };
    }
    const tripId = crypto.randomUUID();
    await ctx.db
      .insert(trips)
      .values({ id: tripId, userId, bookingId, source, proven, createdAt: ctx.clock.now() });
    await ctx.hooks.tripChanged.emit({ userId, tripId, bookingId, change: 'added' });
    return { tripId, added: true };
  });
}

function changeTrip(
  ctx: Context,
  event: { userId: string; tripId: string; change: 'altered' | 'removed' },
  write: (which: ReturnType<typeof and>) => Promise<{ bookingId: string }[]>,
): Promise<void> {
  return ctx.transaction(async () => {
    const [trip] = await write(and(eq(trips.id, event.tripId), eq(trips.userId, event.userId)));
    if (!trip) throw notFound('trip');
    await ctx.hooks.tripChanged.emit({ ...event, bookingId: trip.bookingId });
  });
}

export function alterTrip(
  ctx: Context,
  userId: string,
  tripId: string,
  changes: Partial<Pick<typeof trips.$inferSelect, 'proven' | 'autoCheckIn' | 'source'>>,
): Promise<void> {
  return changeTrip(ctx, { userId, tripId, change: 'altered' }, (which) =>
    ctx.db.update(trips).set(changes).where(which).returning(),
  );
}

/** Removes the link only. The booking stays with the airline and with any other account that holds it. */
export function removeTrip(ctx: Context, userId: string, tripId: string): Promise<void> {
  return changeTrip(ctx, { userId, tripId, change: 'removed' }, (which) =>
    ctx.db.delete(trips).where(which).returning(),
  );
}
