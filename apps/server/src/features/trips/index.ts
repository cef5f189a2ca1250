import type { Trip } from '@airline/domain/trip';
import { and, eq, inArray, lt, notExists, type SQL } from 'drizzle-orm';
import type { Context, Feature } from '../../infra/context.ts';
import { bookings } from '../bookings/index.ts';
import { tripLister } from './read-trips.ts';
import { tripRoutes } from './routes.ts';
import { trips } from './tables.ts';

export { alterTrip, linkTrip } from './link-trip.ts';
export { getTrip, getVerifiedTrip, type OwnedTrip } from './read-trips.ts';
export { tripParams, tripSchema } from './schemas.ts';
export { trips } from './tables.ts';

async function forgetUnheldBookings({ db }: Context, which: SQL): Promise<void> {
  const holders = db.select().from(trips).where(eq(trips.bookingId, bookings.id));
  await db.delete(bookings).where(and(which, notExists(holders)));
}

export const tripsFeature: Feature = (app, ctx) => {
  tripRoutes(app, ctx);
  // A deleted trip's booking is kept until it has been flown, since its passes may still be in wallets.
  ctx.jobs.every('forget-unheld-bookings', 3600, () =>
    forgetUnheldBookings(ctx, lt(bookings.completesAt, ctx.clock.now())),
  );
  ctx.hooks.deletingAccount.on(async ({ id }) => {
    const removed = await ctx.db.delete(trips).where(eq(trips.userId, id)).returning();
    await forgetUnheldBookings(
      ctx,
      inArray(
        bookings.id,
        removed.map(({ bookingId }) => bookingId),
      ),
    );
  });
  const listers = [tripLister(ctx, 'upcoming'), tripLister(ctx, 'archived')];
  ctx.hooks.exportingAccount.on(async (account) => {
    const lists = await Promise.all(listers.map((list) => list(account, null)));
    return { trips: lists.flatMap(({ json }) => (JSON.parse(json ?? '') as { trips: Trip[] }).trips) };
  });
};
