import { hash, randomUUID } from 'node:crypto';
import { urgencyOf, type AlertType, type PushPlatform } from '@airline/domain/alert';
import { expectedDeparture, type Flight } from '@airline/domain/flight';
import { DAY, HOUR, utcTime, type Instant } from '@airline/domain/time';
import type { Context } from '../../infra/context.ts';
import { DEVICES_PER_JOB, PUSH_QUEUES } from './queues.ts';
import { alerts, type AlertWords } from './tables.ts';

export interface Alert {
  type: AlertType;
  words: AlertWords;
  /** The screen that a tap opens. `:id` stands for each recipient's own trip. */
  link: string;
  /** The flight that it concerns. Its origin's clock says whether it is night. */
  flight?: Flight | undefined;
  /** On the lock screen an alert takes the place of an earlier one on the same subject. */
  subject?: string | undefined;
}

/** A query for `user_id`, `trip_id` and `segment_id`, with one row an account. Its parameters start at `$3`. */
export interface Audience {
  text: string;
  values: unknown[];
  /** Set when it is one account. */
  userId?: string;
}

function expiryOf({ flight }: Alert, now: Instant): Instant {
  return flight ? Math.min(Math.max(expectedDeparture(flight), now + HOUR), now + DAY) : now + DAY;
}

async function store(ctx: Context, alert: Alert, userId: string | undefined): Promise<number | undefined> {
  const { type, words, link, flight, subject = randomUUID() } = alert;
  const now = ctx.clock.now();
  // With no flight, the airline's first airport is the best guess at the traveller's night.
  const airport = flight?.origin ?? Object.keys(ctx.config.airports)[0];
  const localNow = airport ? ctx.airports.timeAt(airport, now) : utcTime(now);
  const [stored] = await ctx.db
    .insert(alerts)
    .values({
      type,
      words,
      link,
      userId,
      flightId: flight?.flightId,
      urgency: urgencyOf(type, localNow, flight ? expectedDeparture(flight) : null),
      collapseKey: hash('sha256', subject, 'base64url').slice(0, 22),
      createdAt: now,
      expiresAt: expiryOf(alert, now),
    })
    .returning({ id: alerts.id });
  return stored?.id;
}

/** Writes the in-app notifications and queues the pushes, in the caller's transaction and in one statement for any audience. */
export function raiseAlert(ctx: Context, alert: Alert, audience: Audience): Promise<void> {
  return ctx.transaction(async () => {
    const alertId = await store(ctx, alert, audience.userId);
    if (alertId === undefined) return;
    const { rows } = await ctx.query<{ platform: PushPlatform; devices: string }>({
      text: `
        with audience as (${audience.text}),
        written as (
          insert into notifications (user_id, alert_id, trip_id, segment_id)
          select user_id, $1::bigint, trip_id, segment_id from audience order by user_id
        )
        select platform, string_agg(device_tokens.id::text, ',') as devices
        from audience
        join device_tokens using (user_id)
        join users on users.id = audience.user_id and users.push_enabled
        where not exists (select from alert_settings where user_id = audience.user_id and $2::text = any(muted))
        group by platform`,
      values: [alertId, alert.type, ...audience.values],
    });
    for (const { platform, devices } of rows) {
      const ids = devices.split(',');
      const jobs = Array.from({ length: Math.ceil(ids.length / DEVICES_PER_JOB) }, (_, index) => ({
        alertId,
        deviceIds: ids.slice(index * DEVICES_PER_JOB, (index + 1) * DEVICES_PER_JOB),
        attempt: 0,
      }));
      await ctx.jobs.send(PUSH_QUEUES[platform], jobs);
    }
  });
}

export function linkFor(link: string, tripId: string | null): string {
  return tripId ? link.replace(':id', tripId) : link;
}
