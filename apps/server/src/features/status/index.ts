import { DAY } from '@airline/domain/time';
import { and, eq, lt, notExists } from 'drizzle-orm';
import type { Context, Feature } from '../../infra/context.ts';
import { segments } from '../bookings/index.ts';
import { flights } from '../flights/index.ts';
import { statusRoutes } from './routes.ts';
import { listWatches } from './watches.ts';

export { flightWatches } from './tables.ts';

/** Their watches go with them. */
async function forgetPastFlights({ db, clock }: Context): Promise<void> {
  const booked = db.select().from(segments).where(eq(segments.flightId, flights.id));
  await db.delete(flights).where(and(lt(flights.expectedArrival, clock.now() - 2 * DAY), notExists(booked)));
}

export const statusFeature: Feature = (app, ctx) => {
  statusRoutes(app, ctx);
  ctx.jobs.every('forget-past-flights', 6 * 3600, () => forgetPastFlights(ctx));
  ctx.hooks.exportingAccount.on(async ({ id }) => ({ flightWatches: await listWatches(ctx, id) }));
};
