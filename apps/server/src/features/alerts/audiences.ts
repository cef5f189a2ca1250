import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { segments } from '../bookings/index.ts';
import { tellAccounts } from '../live/index.ts';
import { flightWatches } from '../status/index.ts';
import { trips } from '../trips/index.ts';
import { raiseAlert, type Alert } from './raise-alert.ts';

export interface Recipient {
  userId: string;
  tripId?: string | undefined;
  segmentId?: string | undefined;
}

/** Alerts each account once, however often it is listed. Inside a transaction, the alert commits with it. */
export async function notify(ctx: Context, recipients: Recipient[], alert: Alert): Promise<void> {
  const unique = [...new Map(recipients.map((recipient) => [recipient.userId, recipient])).values()];
  const [first] = unique;
  if (!first) return;
  const column = (name: keyof Recipient): (string | null)[] =>
    unique.map((recipient) => recipient[name] ?? null);
  await ctx.transaction(async () => {
    await raiseAlert(ctx, alert, {
      text: 'select * from unnest($3::uuid[], $4::uuid[], $5::text[]) as given(user_id, trip_id, segment_id)',
      values: [column('userId'), column('tripId'), column('segmentId')],
      ...(unique.length === 1 && { userId: first.userId }),
    });
    await tellAccounts(
      ctx,
      unique.map(({ userId }) => userId),
    );
  });
}

export interface Traveller extends Recipient {
  tripId: string;
  segmentId: string;
  bookingId: string;
  autoCheckIn: boolean;
}

/** The accounts with a trip on a flight. */
export function travellersOn(ctx: Context, flightId: string): Promise<Traveller[]> {
  const { userId, id: tripId, bookingId, autoCheckIn } = trips;
  return ctx.db
    .select({ userId, tripId, bookingId, autoCheckIn, segmentId: segments.id })
    .from(segments)
    .innerJoin(trips, eq(trips.bookingId, segments.bookingId))
    .where(and(eq(segments.flightId, flightId), segments.held));
}

export function holdersOf(
  ctx: Context,
  bookingIds: string[],
): Promise<(Recipient & { bookingId: string })[]> {
  return ctx.db
    .select({ userId: trips.userId, tripId: trips.id, bookingId: trips.bookingId })
    .from(trips)
    .where(inArray(trips.bookingId, bookingIds));
}

/** Followers can be any number, so they never leave the database. Their open screens hear of the flight itself. */
export async function notifyFollowers(
  ctx: Context,
  flightId: string,
  except: Recipient[],
  alert: Alert,
): Promise<void> {
  const [anyone] = await ctx.db
    .select({ id: flightWatches.id })
    .from(flightWatches)
    .where(eq(flightWatches.flightId, flightId))
    .limit(1);
  if (!anyone) return;
  await raiseAlert(ctx, alert, {
    text: `select user_id, null::uuid as trip_id, null as segment_id from flight_watches
           where flight_id = $3 and user_id <> all($4::uuid[])`,
    values: [flightId, except.map(({ userId }) => userId)],
  });
}
