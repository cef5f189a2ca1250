import { hash } from 'node:crypto';
import { segmentsOfSlice } from '@airline/domain/disruption';
import type { Language } from '@airline/domain/language';
import { sumOf } from '@airline/domain/money';
import { rightsOf } from '@airline/domain/rights';
import type { Itinerary } from '@airline/domain/trip';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import type { BookingChange } from '../../infra/hooks.ts';
import type { Queue } from '../../infra/jobs.ts';
import { queueMail, users } from '../accounts/index.ts';
import { loadItineraries } from '../bookings/index.ts';
import { trips } from '../trips/index.ts';
import { disruptionMail, type Happening } from './mails.ts';
import { disruptionMails } from './tables.ts';

interface Notice {
  bookingId: string;
  topic: string;
}

export const DISRUPTION_MAIL: Queue<Notice> = { name: 'disruption-mail' };

/** Everything about a booking that deserves an e-mail, each under a topic that stays the same while it holds. */
function happenings(ctx: Context, trip: Itinerary): Map<string, Happening> {
  const found = new Map<string, Happening>();
  const allRights = rightsOf(trip, ctx.config.brand.homeCountry);
  for (const { id: sliceId } of trip.slices) {
    const segments = segmentsOfSlice(trip, sliceId);
    const rights = allRights.find((each) => each.sliceId === sliceId);
    const cancelled = segments.filter((segment) => segment.flightStatus === 'cancelled');
    for (const segment of cancelled) {
      const canRebook = ctx.capabilities().offers.includes('rebooking');
      found.set(`cancelled ${segment.id}`, { kind: 'cancelled', segments: [segment], rights, canRebook });
    }
    if (!rights || cancelled.length > 0) continue;
    const { waiting, meals, refund, compensation } = rights;
    const due = [
      waiting && meals.due && 'meals',
      compensation?.ground === 'delay' && 'compensation',
      waiting && refund.due && 'refund',
    ];
    for (const right of due.filter(Boolean))
      found.set(`${right} ${sliceId}`, { kind: 'rights', segments, rights });
  }

  const givenUp = trip.formerSegments.filter((segment) => segment.outcome === 'refunded');
  for (const endedAt of new Set(givenUp.map((segment) => segment.endedAt))) {
    const refunds = trip.refunds.filter(
      (refund) => refund.reason !== 'extra_not_delivered' && refund.refundedAt >= endedAt,
    );
    const segments = givenUp.filter((segment) => segment.endedAt === endedAt);
    found.set(`given-up ${endedAt}`, {
      kind: 'given_up',
      segments,
      refundMinor: sumOf(refunds.slice(0, 1), (refund) => refund.amountMinor),
    });
  }
  return found;
}

/** Runs in the transaction that stores the change, so an e-mail is queued exactly when the change is kept. */
export async function queueMails(ctx: Context, changes: BookingChange[]): Promise<void> {
  const fresh = changes.flatMap(({ bookingId, before, after }) => {
    const current = before ? [...happenings(ctx, after)] : [];
    const known = before && current.length > 0 ? happenings(ctx, before) : undefined;
    const news = current.filter(([topic]) => !known?.has(topic));
    // Rights that fall due together share one e-mail, which tells all of them.
    const distinct = new Map(
      news.map(([topic, { kind, segments }]) => [`${kind} ${segments[0]?.id}`, topic]),
    );
    return [...distinct.values()].map((topic) => ({ bookingId, topic }));
  });
  if (fresh.length === 0) return;
  const { rows } = await ctx.query<Notice>({
    text: `insert into disruption_mails (booking_id, topic) select * from unnest($1::text[], $2::text[])
           on conflict do nothing returning booking_id as "bookingId", topic`,
    values: [fresh.map(({ bookingId }) => bookingId), fresh.map(({ topic }) => topic)],
  });
  await ctx.jobs.send(DISRUPTION_MAIL, rows);
}

/** To every account that holds the booking, and to its contact. News that has been overtaken is not sent. */
export async function mailTravellers(ctx: Context, { bookingId, topic }: Notice): Promise<void> {
  const trip = (await loadItineraries(ctx, [bookingId])).get(bookingId);
  const happening = trip && happenings(ctx, trip).get(topic);
  if (!trip || !happening) {
    await ctx.db
      .delete(disruptionMails)
      .where(and(eq(disruptionMails.bookingId, bookingId), eq(disruptionMails.topic, topic)));
    return;
  }
  const holders = await ctx.db
    .select({ email: users.email, language: users.language, tripId: trips.id })
    .from(trips)
    .innerJoin(users, eq(users.id, trips.userId))
    .where(eq(trips.bookingId, bookingId));
  const readers = new Map<string, { language: Language; path: string }>();
  if (trip.contact)
    readers.set(trip.contact.email.toLowerCase(), { language: holders[0]?.language ?? 'en', path: '/trips' });
  for (const { email, language, tripId } of holders)
    readers.set(email, { language, path: `/trips/${tripId}` });

  await ctx.transaction(async () => {
    for (const [to, { language, path }] of readers) {
      const content = disruptionMail(trip, happening, ctx.settings.PUBLIC_URL + path, language);
      await queueMail(ctx, { to, language, id: hash('sha256', `${bookingId} ${topic} ${to}`), ...content });
    }
  });
}
