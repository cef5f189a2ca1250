import { readSettings } from '@airline/config/read-settings';
import type { PushPlatform } from '@airline/domain/alert';
import { and, eq, ne } from 'drizzle-orm';
import { generateVAPIDKeys } from 'web-push';
import { createAlertChannels, type AlertChannels } from '../../adapters/push/index.ts';
import { pushSettings } from '../../adapters/push/settings.ts';
import type { Context } from '../../infra/context.ts';
import type { Account } from '../../infra/http/authentication.ts';
import { deviceTokens, webPushKeys } from './tables.ts';

export interface PushServices {
  channels: AlertChannels;
  webPushKey: string;
}

export async function connectPushServices(ctx: Context): Promise<PushServices> {
  const fresh = generateVAPIDKeys();
  await ctx.db.insert(webPushKeys).values(fresh).onConflictDoNothing();
  const [keys = fresh] = await ctx.db.select().from(webPushKeys);
  const channels = createAlertChannels({
    settings: readSettings(pushSettings, ctx.env),
    brand: ctx.config.brand,
    webPushKeys: keys,
    log: ctx.log,
    now: () => ctx.clock.now(),
  });
  return { channels, webPushKey: keys.publicKey };
}

/** A sign-in has one token, and a token one sign-in: whoever signs in on a phone takes it over. */
export function registerDevice(
  ctx: Context,
  account: Account,
  platform: PushPlatform,
  token: string,
): Promise<void> {
  const owner = { userId: account.id, sessionId: account.sessionId, platform, registeredAt: ctx.clock.now() };
  return ctx.transaction(async () => {
    await ctx.db
      .delete(deviceTokens)
      .where(and(eq(deviceTokens.sessionId, account.sessionId), ne(deviceTokens.token, token)));
    await ctx.db
      .insert(deviceTokens)
      .values({ token, ...owner })
      .onConflictDoUpdate({ target: deviceTokens.token, set: owner });
  });
}

export async function forgetDevice(ctx: Context, account: Account): Promise<void> {
  await ctx.db.delete(deviceTokens).where(eq(deviceTokens.sessionId, account.sessionId));
}
