import type { Trip } from '@airline/domain/trip';
import { and, eq, lt, notExists } from 'drizzle-orm';
import type { Context, Feature } from '../../infra/context.ts';
import { bookings } from '../bookings/index.ts';
import { tripLister } from './read-trips.ts';
import { tripRoutes } from './routes.ts';
import { trips } from './tables.ts';

export { alterTrip, linkTrip } from './link-trip.ts';
export { getTrip, getVerifiedTrip, type OwnedTrip } from './read-trips.ts';
export { tripParams, tripSchema } from './schemas.ts';
export { trips } from './tables.ts';

/** A booking that no account holds is kept until it has been flown, since its passes may still be in wallets. */
async function forgetUnheldBookings({ db, clock }: Context): Promise<void> {
  const holders = db.select().from(trips).where(eq(trips.bookingId, bookings.id));
  await db.delete(bookings).where(and(lt(bookings.completesAt, clock.now()), notExists(holders)));
}

export const tripsFeature: Feature = (app, ctx) => {
  tripRoutes(app, ctx);
  ctx.jobs.every('forget-unheld-bookings', 3600, () => forgetUnheldBookings(ctx));
  const listers = [tripLister(ctx, 'upcoming'), tripLister(ctx, 'archived')];
  ctx.hooks.exportingAccount.on(async (account) => {
    const lists = await Promise.all(listers.map((list) => list(account, null)));
    return { trips: lists.flatMap(({ json }) => (JSON.parse(json ?? '') as { trips: Trip[] }).trips) };
  });
};
