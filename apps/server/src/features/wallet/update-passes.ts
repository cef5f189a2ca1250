import { isDeepStrictEqual } from 'node:util';
import { latestPass, type Pass } from '@airline/domain/pass';
import { SECOND } from '@airline/domain/time';
import { and, eq, inArray, lte } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import type { BookingChange } from '../../infra/hooks.ts';
import type { Queue } from '../../infra/jobs.ts';
import { applePassContent } from './apple-pass.ts';
import { storeAtGoogle } from './google-saves.ts';
import { applePasses, appleRegistrations, googlePasses } from './tables.ts';
import { walletsOf, type PassKey } from './wallets.ts';

interface ApplePush {
  pushToken: string;
  attempt: number;
}

const APPLE_PUSHES: Queue<ApplePush> = { name: 'apple-pass-pushes', batchSize: 100 };
const GOOGLE_UPDATES: Queue<{ passes: PassKey[] }> = { name: 'google-pass-updates' };
const MOST_ATTEMPTS = 10;

/** Those of a wallet's passes for which `shown` differs across the change. */
async function changedPasses(
  ctx: Context,
  table: typeof applePasses | typeof googlePasses,
  changes: Map<string, BookingChange>,
  shown: (pass: Pass) => unknown,
): Promise<PassKey[]> {
  const held = await ctx.db
    .select({ bookingId: table.bookingId, serial: table.serial })
    .from(table)
    .where(inArray(table.bookingId, [...changes.keys()]));
  return held.filter(({ bookingId, serial }) => {
    const change = changes.get(bookingId);
    const [before, after] = [change?.before, change?.after].map((trip) => trip && latestPass(trip, serial));
    return !isDeepStrictEqual(before && shown(before), after && shown(after));
  });
}

async function queueApplePushes(ctx: Context, changes: Map<string, BookingChange>): Promise<void> {
  const changed = await changedPasses(ctx, applePasses, changes, (pass) =>
    applePassContent(pass, ctx.config.brand),
  );
  if (changed.length === 0) return;
  const devices = await ctx.db
    .update(appleRegistrations)
    .set({ updateTag: null })
    .where(
      inArray(
        appleRegistrations.serial,
        changed.map(({ serial }) => serial),
      ),
    )
    .returning({ pushToken: appleRegistrations.pushToken });
  const pushTokens = new Set(devices.map(({ pushToken }) => pushToken));
  await ctx.jobs.send(
    APPLE_PUSHES,
    [...pushTokens].map((pushToken) => ({ pushToken, attempt: 1 })),
  );
}

async function queueGoogleUpdates(ctx: Context, changes: Map<string, BookingChange>): Promise<void> {
  const changed = await changedPasses(ctx, googlePasses, changes, (pass) => pass);
  const byBooking = Map.groupBy(changed, ({ bookingId }) => bookingId);
  await ctx.jobs.send(
    GOOGLE_UPDATES,
    [...byBooking.values()].map((passes) => ({ passes })),
  );
}

async function pushToApple(ctx: Context, { pushToken, attempt }: ApplePush): Promise<void> {
  const result = await walletsOf(ctx).apple?.push?.(pushToken);
  if (!result || result.outcome === 'sent') return;
  if (result.outcome === 'dead') {
    const { registeredAt } = appleRegistrations;
    await ctx.db
      .delete(appleRegistrations)
      .where(and(eq(appleRegistrations.pushToken, pushToken), lte(registeredAt, result.since)));
  } else if (result.outcome === 'retry' && attempt < MOST_ATTEMPTS) {
    const delaySeconds = Math.max(result.afterMs / SECOND, 2 ** (attempt - 1));
    await ctx.jobs.send(APPLE_PUSHES, { pushToken, attempt: attempt + 1 }, { delaySeconds });
  } else {
    ctx.log.warn({ reason: result.reason }, 'Apple did not take the push for a changed pass.');
  }
}

/** The jobs commit with the change, so that no wallet is left showing an old gate. */
export function keepWalletsCurrent(ctx: Context): void {
  ctx.jobs.work(APPLE_PUSHES, (push) => pushToApple(ctx, push));
  ctx.jobs.work(GOOGLE_UPDATES, async ({ passes }) => void (await storeAtGoogle(ctx, passes)));
  ctx.hooks.bookingsChanged.on(async (all) => {
    const changes = new Map(all.filter(({ before }) => before).map((change) => [change.bookingId, change]));
    if (changes.size === 0) return;
    const { apple, google } = walletsOf(ctx);
    if (apple) await queueApplePushes(ctx, changes);
    if (google) await queueGoogleUpdates(ctx, changes);
  });
}
