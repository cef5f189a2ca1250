import type { PushPlatform } from '@airline/domain/alert';
import type { Language } from '@airline/domain/language';
import { MINUTE, SECOND, utcTime, type Instant } from '@airline/domain/time';
import { and, eq, gt } from 'drizzle-orm';
import { Counter, Histogram } from 'prom-client';
import type { AlertChannel, SendResult } from '../../adapters/push/alert-channel.ts';
import type { Context } from '../../infra/context.ts';
import { PUSH_QUEUES, type PushJob } from './queues.ts';
import { linkFor } from './raise-alert.ts';
import { alerts } from './tables.ts';

type StoredAlert = typeof alerts.$inferSelect;
type Device = [
  id: string,
  token: string,
  language: Language,
  tripId: string | null,
  segmentId: string | null,
];
type Failure = Exclude<SendResult, { outcome: 'sent' }> & { deviceId: string };

const MAX_ATTEMPTS = 10;
const LONGEST_BACKOFF = 15 * MINUTE;

/**
 * Read at the last moment, so that nothing goes to a device that has signed out or changed hands, and no late
 * retry covers a newer alert on the same subject.
 */
async function devicesFor(ctx: Context, alert: StoredAlert, deviceIds: string[]): Promise<Device[]> {
  const newer = await ctx.db
    .select({ id: alerts.id })
    .from(alerts)
    .where(and(eq(alerts.collapseKey, alert.collapseKey), gt(alerts.id, alert.id)));
  const notOvertaken = `
    and not exists (
      select from notifications later join alerts on alerts.id = later.alert_id
      left join alert_settings on alert_settings.user_id = later.user_id
      where later.user_id = users.id and later.alert_id = any($3::bigint[]) and alerts.type <> all(coalesce(muted, '{}')))`;
  const { rows } = await ctx.query<Device>({
    text: `
      select device_tokens.id, token, language, trip_id, segment_id
      from device_tokens
      join users on users.id = device_tokens.user_id
      join notifications on notifications.user_id = device_tokens.user_id and alert_id = $1
      where device_tokens.id = any($2::uuid[]) ${newer.length > 0 ? notOvertaken : ''}`,
    values: [alert.id, `{${deviceIds.join()}}`, ...(newer.length > 0 ? [newer.map(({ id }) => id)] : [])],
    rowMode: 'array',
  });
  return rows;
}

async function sendAll(channel: AlertChannel, alert: StoredAlert, devices: Device[]): Promise<Failure[]> {
  const failures: Failure[] = [];
  const waiting = devices.values();
  const [notificationId, flightId] = [String(alert.id), alert.flightId ?? undefined];
  async function sendInTurn(): Promise<void> {
    for (const [deviceId, token, language, tripId, segmentId] of waiting) {
      const { title, body } = alert.words[language];
      const link = linkFor(alert.link, tripId);
      const data = { type: alert.type, link, notificationId, flightId, segmentId: segmentId ?? undefined };
      const result = await channel.send(token, title, body, data, alert);
      if (result.outcome !== 'sent') failures.push({ ...result, deviceId });
    }
  }
  await Promise.all(Array.from({ length: Math.min(channel.concurrency, devices.length) }, sendInTurn));
  return failures;
}

/** Never sooner than the service asked, twice as long each time, and spread so that jobs do not come back together. */
function backoff(askedMs: number, attempt: number): number {
  const doubled = Math.min(Math.max(askedMs, SECOND / 2) * 2 ** attempt, LONGEST_BACKOFF);
  return Math.max(askedMs, doubled) * (1 + Math.random() / 4);
}

async function deleteDeadTokens(ctx: Context, dead: { deviceId: string; since: Instant }[]): Promise<void> {
  if (dead.length === 0) return;
  await ctx.query({
    text: `delete from device_tokens using unnest($1::uuid[], $2::timestamptz[]) as dead(id, since)
           where device_tokens.id = dead.id and registered_at <= dead.since`,
    values: [dead.map(({ deviceId }) => deviceId), dead.map(({ since }) => utcTime(since))],
  });
}

/** Makes the handler of the push queues. A job that is cut short runs again, and each phone collapses the repeat. */
export function pushSender(
  ctx: Context,
): (platform: PushPlatform, channel: AlertChannel, job: PushJob) => Promise<void> {
  const registers = [ctx.metrics];
  const delay = new Histogram({
    name: 'alert_delay_seconds',
    help: 'From storing the news to handing the last push of a batch to its service.',
    labelNames: ['platform'],
    buckets: [0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 15, 60, 300],
    registers,
  });
  const pushes = new Counter({
    name: 'pushes_total',
    help: 'Pushes, by outcome.',
    labelNames: ['platform', 'outcome'],
    registers,
  });

  return async (platform, channel, { alertId, deviceIds, attempt }) => {
    const [alert] = await ctx.db.select().from(alerts).where(eq(alerts.id, alertId));
    if (!alert || alert.expiresAt <= ctx.clock.now()) return;
    const devices = await devicesFor(ctx, alert, deviceIds);
    const failures = await sendAll(channel, alert, devices);

    const sent = devices.length - failures.length;
    pushes.inc({ platform, outcome: 'sent' }, sent);
    if (sent > 0) delay.observe({ platform }, (ctx.clock.now() - alert.createdAt) / SECOND);
    for (const { outcome } of failures) pushes.inc({ platform, outcome });
    const reasons = new Set(
      failures.flatMap((failure) => (failure.outcome === 'dead' ? [] : failure.reason)),
    );
    if (reasons.size > 0)
      ctx.log.warn({ platform, alertId, attempt, reasons: [...reasons] }, 'Some pushes failed.');

    await deleteDeadTokens(
      ctx,
      failures.filter((failure) => failure.outcome === 'dead'),
    );
    if (attempt + 1 >= MAX_ATTEMPTS) return;
    const retries = failures.filter((failure) => failure.outcome === 'retry');
    for (const [seconds, group] of Map.groupBy(retries, ({ afterMs }) => Math.ceil(afterMs / SECOND))) {
      const again = { alertId, deviceIds: group.map(({ deviceId }) => deviceId), attempt: attempt + 1 };
      await ctx.jobs.send(PUSH_QUEUES[platform], again, {
        delaySeconds: backoff(seconds * SECOND, attempt) / SECOND,
      });
    }
  };
}
