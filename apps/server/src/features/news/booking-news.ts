import { AirlineRefusal } from '@airline/airline-contract/errors';
import { gt } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import type { Queue } from '../../infra/jobs.ts';
import { bookings, outdatedBookings } from '../bookings/index.ts';
import { readCursor, saveCursor } from './cursors.ts';

export const BOOKING_NEWS: Queue<{ bookingId: string }> = { name: 'booking-news', workers: 2 };

const CHANGES_PER_PAGE = 500;

/** News of a booking names only its version, so a job fetches the rest, for as long as it takes the airline to answer. */
export async function takeBookingNews(
  ctx: Context,
  changes: { bookingId: string; version: number }[],
): Promise<void> {
  const outdated = await outdatedBookings(ctx, changes);
  await ctx.jobs.send(
    BOOKING_NEWS,
    outdated.map((bookingId) => ({ bookingId })),
  );
}

/** With no cursor that the airline knows, any booking may have changed unseen. */
async function startAfresh(ctx: Context): Promise<void> {
  const { cursor } = await ctx.airline.getBookingChanges({ query: {} });
  await ctx.transaction(async () => {
    const upcoming = await ctx.db
      .select({ bookingId: bookings.id })
      .from(bookings)
      .where(gt(bookings.completesAt, ctx.clock.now()));
    await ctx.jobs.send(BOOKING_NEWS, upcoming);
    await saveCursor(ctx, 'bookings', cursor);
  });
}

export async function pollBookings(ctx: Context): Promise<void> {
  const after = await readCursor(ctx, 'bookings');
  const page =
    after &&
    (await ctx.airline.getBookingChanges({ query: { after } }).catch((error: unknown) => {
      if (!(error instanceof AirlineRefusal)) throw error;
    }));
  if (!page) return startAfresh(ctx);
  if (page.cursor === after) return;
  await ctx.transaction(async () => {
    await takeBookingNews(ctx, page.changes);
    await saveCursor(ctx, 'bookings', page.cursor);
  });
  if (page.changes.length >= CHANGES_PER_PAGE) await pollBookings(ctx);
}
