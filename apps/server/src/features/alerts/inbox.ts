import type { AlertType } from '@airline/domain/alert';
import type { Language } from '@airline/domain/language';
import { DAY, utcTime } from '@airline/domain/time';
import { and, desc, eq, lt, lte, max, not } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { notFound } from '../../infra/http/problem.ts';
import { tellAccounts } from '../live/index.ts';
import { linkFor } from './raise-alert.ts';
import { alerts, notifications } from './tables.ts';

export interface Notification {
  id: string;
  type: AlertType;
  title: string;
  body: string;
  link: string;
  flightId: string | null;
  segmentId: string | null;
  sentAt: string;
  read: boolean;
}

const KEPT_FOR = 180 * DAY;

/** Newest first, in the language that the account has now. */
export async function readInbox(
  ctx: Context,
  account: { id: string; language: Language },
  { before, limit }: { before?: number | undefined; limit: number },
): Promise<Notification[]> {
  const { alertId, tripId, segmentId, read, userId } = notifications;
  const page = ctx.db
    .select({ alertId, tripId, segmentId, read })
    .from(notifications)
    .where(and(eq(userId, account.id), before === undefined ? undefined : lt(alertId, before)))
    .orderBy(desc(alertId))
    .limit(limit)
    .as('page');
  const rows = await ctx.db
    .select()
    .from(page)
    .innerJoin(alerts, eq(alerts.id, page.alertId))
    .orderBy(desc(alerts.id));
  return rows.map(({ page: own, alerts: alert }) => ({
    id: String(alert.id),
    type: alert.type,
    ...alert.words[account.language],
    link: linkFor(alert.link, own.tripId),
    flightId: alert.flightId,
    segmentId: own.segmentId,
    sentAt: utcTime(alert.createdAt),
    read: own.read,
  }));
}

export function countUnread(ctx: Context, userId: string): Promise<number> {
  return ctx.db.$count(notifications, and(eq(notifications.userId, userId), not(notifications.read)));
}

/** `andOlder` leaves alone whatever has arrived since the traveller looked. */
export function markRead(ctx: Context, userId: string, alertId: number, andOlder: boolean): Promise<void> {
  const own = eq(notifications.userId, userId);
  return ctx.transaction(async () => {
    if ((await ctx.db.$count(notifications, and(own, eq(notifications.alertId, alertId)))) === 0) {
      throw notFound('notification');
    }
    const which = (andOlder ? lte : eq)(notifications.alertId, alertId);
    await ctx.db
      .update(notifications)
      .set({ read: true })
      .where(and(own, which, not(notifications.read)));
    await tellAccounts(ctx, [userId]);
  });
}

export async function forgetOldAlerts(ctx: Context): Promise<void> {
  const [old] = await ctx.db
    .select({ id: max(alerts.id) })
    .from(alerts)
    .where(lt(alerts.createdAt, ctx.clock.now() - KEPT_FOR));
  if (!old?.id) return;
  await ctx.db.delete(notifications).where(lte(notifications.alertId, old.id));
  await ctx.db.delete(alerts).where(lte(alerts.id, old.id));
}
