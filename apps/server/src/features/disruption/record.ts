import { announcementsBetween, type RecordedAnnouncement } from '@airline/domain/announcements';
import { instantOf } from '@airline/domain/time';
import type { Itinerary } from '@airline/domain/trip';
import { inArray } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import type { FlightChange } from '../../infra/hooks.ts';
import { announcements } from './tables.ts';

/** A flight that is already late when the server first hears of it is compared with its timetable. */
export async function recordAnnouncements(ctx: Context, { before, after }: FlightChange): Promise<void> {
  const timetabled = {
    ...after,
    flightStatus: 'scheduled',
    estDep: null,
    estArr: null,
    cause: 'unknown',
  } as const;
  const rows = announcementsBetween(before ?? timetabled, after).map((announcement) => ({
    ...announcement,
    flightId: after.flightId,
    announcedAt:
      announcement.kind === 'cancelled' && after.cancelledAt ? instantOf(after.cancelledAt) : ctx.clock.now(),
  }));
  if (rows.length > 0) await ctx.db.insert(announcements).values(rows);
}

/** All that was announced of the flights that a booking holds or has held, oldest first. */
export async function recordOf(ctx: Context, trip: Itinerary): Promise<RecordedAnnouncement[]> {
  const segments = new Map(
    [...trip.formerSegments, ...trip.segments].map((segment) => [segment.flightId, segment]),
  );
  const rows = await ctx.db
    .select()
    .from(announcements)
    .where(inArray(announcements.flightId, [...segments.keys()]))
    .orderBy(announcements.announcedAt, announcements.id);
  return rows.flatMap(({ flightId, kind, time, cause, announcedAt }) => {
    const segment = segments.get(flightId);
    if (!segment) return [];
    const { sliceId, flightNumber, origin } = segment;
    return [
      { sliceId, flightNumber, kind, time, cause, announcedAt: ctx.airports.timeAt(origin, announcedAt) },
    ];
  });
}
