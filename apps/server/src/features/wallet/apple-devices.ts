import { hash, timingSafeEqual } from 'node:crypto';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { Problem } from '../../infra/http/problem.ts';
import { applePasses, appleRegistrations as registrations } from './tables.ts';
import { requireWallet, type PassKey } from './wallets.ts';

const MOST_DEVICES_PER_PASS = 50;

/** The pass that a request from Wallet proves that it holds. */
export async function provenPass(
  ctx: Context,
  { passType, serial }: { passType: string; serial: string },
  authorization = '',
): Promise<PassKey> {
  const [row] = await ctx.db.select().from(applePasses).where(eq(applePasses.serial, serial));
  const digest = (text: string): Buffer => hash('sha256', text, 'buffer');
  if (
    row &&
    passType === requireWallet(ctx, 'apple').passTypeIdentifier &&
    timingSafeEqual(digest(authorization), digest(`ApplePass ${row.authenticationToken}`))
  ) {
    return row;
  }
  throw new Problem(401, 'unauthorized', "This needs the pass's authentication token.");
}

export async function registerDevice(
  { db, clock }: Context,
  device: { deviceId: string; serial: string; pushToken: string },
): Promise<'new' | 'known'> {
  const holders = await db.select().from(registrations).where(eq(registrations.serial, device.serial));
  const known = holders.some(({ deviceId }) => deviceId === device.deviceId);
  if (!known && holders.length >= MOST_DEVICES_PER_PASS) {
    throw new Problem(
      409,
      'too_many_devices',
      `A pass is kept current on ${MOST_DEVICES_PER_PASS} devices at most.`,
    );
  }
  const changes = { pushToken: device.pushToken, registeredAt: clock.now() };
  await db
    .insert(registrations)
    .values({ ...device, ...changes })
    .onConflictDoUpdate({ target: [registrations.deviceId, registrations.serial], set: changes });
  return known ? 'known' : 'new';
}

export async function unregisterDevice({ db }: Context, deviceId: string, serial: string): Promise<void> {
  await db
    .delete(registrations)
    .where(and(eq(registrations.deviceId, deviceId), eq(registrations.serial, serial)));
}

/**
 * A change gets its tag when the device asks, and not when it is made. Tags given at the time of a change could
 * commit out of order, and the device would skip the one that came late.
 */
export async function passesUpdatedSince(
  { db, clock }: Context,
  deviceId: string,
  since: number,
): Promise<{ serialNumbers: string[]; lastUpdated: string } | null> {
  const ofDevice = eq(registrations.deviceId, deviceId);
  await db
    .update(registrations)
    .set({ updateTag: Math.max(clock.now(), since + 1) })
    .where(and(ofDevice, isNull(registrations.updateTag)));
  const changed = await db
    .select()
    .from(registrations)
    .where(and(ofDevice, gt(registrations.updateTag, since)));
  if (changed.length === 0) return null;
  return {
    serialNumbers: changed.map(({ serial }) => serial),
    lastUpdated: String(Math.max(...changed.map(({ updateTag }) => updateTag ?? since))),
  };
}
