import { MINUTE } from '@airline/domain/time';
import { and, eq, gt, inArray, lte, notExists, type SQL } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import type { Queue } from '../../infra/jobs.ts';
import { segments } from '../bookings/index.ts';
import { flights } from '../flights/index.ts';
import { trips } from '../trips/index.ts';
import { autoCheckIns } from './tables.ts';

export const AUTO_CHECK_IN: Queue<{ tripId: string; segmentId: string }> = { name: 'auto-check-in' };

/** Keeps one insert well under PostgreSQL's limit on parameters. */
const PAGE = 2000;

/** Queues every segment whose window is open on a trip that has opted in, and that has not been taken up before. */
export async function queueAutoCheckIns(ctx: Context, onlyTrips?: SQL): Promise<void> {
  const now = ctx.clock.now();
  const { opensMinutesBefore, closesMinutesBefore } = ctx.config.policy.checkIn;
  const takenUp = ctx.db
    .select()
    .from(autoCheckIns)
    .where(and(eq(autoCheckIns.tripId, trips.id), eq(autoCheckIns.segmentId, segments.id)));
  const due = await ctx.db
    .select({ tripId: trips.id, segmentId: segments.id })
    .from(flights)
    .innerJoin(segments, and(eq(segments.flightId, flights.id), segments.held))
    .innerJoin(trips, and(eq(trips.bookingId, segments.bookingId), trips.autoCheckIn))
    .where(
      and(
        gt(flights.schedDep, now + closesMinutesBefore * MINUTE),
        lte(flights.schedDep, now + opensMinutesBefore * MINUTE),
        notExists(takenUp),
        onlyTrips,
      ),
    )
    .limit(PAGE);
  if (due.length === 0) return;
  await ctx.transaction(async () => {
    const queued = await ctx.db
      .insert(autoCheckIns)
      .values(due.map((each) => ({ ...each, state: 'queued' as const, queuedAt: now })))
      .onConflictDoNothing()
      .returning({ tripId: autoCheckIns.tripId, segmentId: autoCheckIns.segmentId });
    await ctx.jobs.send(AUTO_CHECK_IN, queued);
  });
  if (due.length === PAGE) await queueAutoCheckIns(ctx, onlyTrips);
}

/** For when the traveller has mended what stood in the way, or has opted in afresh. */
export async function retryAutoCheckIns(ctx: Context, whichTrips: SQL): Promise<void> {
  const tripIds = ctx.db.select({ id: trips.id }).from(trips).where(whichTrips);
  await ctx.db
    .delete(autoCheckIns)
    .where(and(inArray(autoCheckIns.tripId, tripIds), eq(autoCheckIns.state, 'failed')));
  await queueAutoCheckIns(ctx, whichTrips);
}
