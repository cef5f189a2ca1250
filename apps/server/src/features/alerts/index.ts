import { PUSH_PLATFORMS } from '@airline/domain/alert';
import { eq } from 'drizzle-orm';
import type { Feature } from '../../infra/context.ts';
import { alertOfBookings } from './booking-alerts.ts';
import { considerAgain, remindOfCheckIn } from './check-in-reminders.ts';
import { connectPushServices, type PushServices } from './devices.ts';
import { alertOfFlight } from './flight-alerts.ts';
import { forgetOldAlerts, readInbox } from './inbox.ts';
import { readPreferences } from './preferences.ts';
import { PUSH_QUEUES } from './queues.ts';
import { alertRoutes } from './routes.ts';
import { pushSender } from './send-pushes.ts';
import { deviceTokens, notifications } from './tables.ts';

export { notify } from './audiences.ts';

export const alertsFeature: Feature = (app, ctx) => {
  let services: PushServices;
  ctx.hooks.starting.on(async () => {
    services = await connectPushServices(ctx);
    ctx.hooks.stopped.on(() =>
      Promise.all(Object.values(services.channels).map((channel) => channel.close())),
    );
  });
  alertRoutes(app, ctx, () => services);

  const send = pushSender(ctx);
  for (const platform of PUSH_PLATFORMS) {
    ctx.jobs.work(PUSH_QUEUES[platform], (job) => send(platform, services.channels[platform], job));
  }
  ctx.jobs.every('remind-of-check-in', 30, () => remindOfCheckIn(ctx));
  ctx.jobs.every('forget-old-alerts', 3600, () => forgetOldAlerts(ctx));

  ctx.hooks.flightChanged.on((change) => alertOfFlight(ctx, change));
  ctx.hooks.bookingsChanged.on(async (changes) => {
    await alertOfBookings(ctx, changes);
    for (const { bookingId, before, after } of changes) {
      const rebooked = before && after.formerSegments.length > before.formerSegments.length;
      if (rebooked) await considerAgain(ctx, bookingId);
    }
  });
  ctx.hooks.tripChanged.on(({ bookingId, change }) => change !== 'removed' && considerAgain(ctx, bookingId));
  ctx.hooks.deletingAccount.on(({ id }) => ctx.db.delete(notifications).where(eq(notifications.userId, id)));
  ctx.hooks.exportingAccount.on(async ({ id }) => ({
    notifications: await readInbox(ctx, { id, language: 'en' }, { limit: Number.MAX_SAFE_INTEGER }),
    notificationSettings: await readPreferences(ctx, id),
    devices: await ctx.db
      .select({ platform: deviceTokens.platform, token: deviceTokens.token })
      .from(deviceTokens)
      .where(eq(deviceTokens.userId, id)),
  }));
};
