import { latestPass, type Pass } from '@airline/domain/pass';
import type { WalletKind } from '@airline/domain/wallets';
import { createWallets, type Wallets } from '../../adapters/wallet/index.ts';
import type { Context } from '../../infra/context.ts';
import { Problem } from '../../infra/http/problem.ts';
import { loadItineraries } from '../bookings/index.ts';

/** Names a passenger's pass for a segment through all its reissues. */
export interface PassKey {
  bookingId: string;
  serial: string;
}

export interface KeyedPass extends PassKey {
  pass: Pass;
}

const byServer = new WeakMap<Context, Wallets>();

export function walletsOf(ctx: Context): Wallets {
  const wallets =
    byServer.get(ctx) ??
    createWallets(ctx.env, {
      bundleId: ctx.config.brand.bundleIds.ios,
      publicUrl: ctx.settings.PUBLIC_URL,
      now: () => ctx.clock.now(),
    });
  byServer.set(ctx, wallets);
  return wallets;
}

export function requireWallet<Kind extends WalletKind>(ctx: Context, kind: Kind): NonNullable<Wallets[Kind]> {
  const wallet = walletsOf(ctx)[kind];
  if (!wallet)
    throw new Problem(404, 'wallet_unavailable', `The ${kind} wallet is not set up on this server.`);
  return wallet;
}

/** The passes as they are now, valid or not. One whose booking has been forgotten is left out. */
export async function loadPasses(ctx: Context, keys: PassKey[]): Promise<KeyedPass[]> {
  const itineraries = await loadItineraries(ctx, [...new Set(keys.map(({ bookingId }) => bookingId))]);
  return keys.flatMap(({ bookingId, serial }) => {
    const itinerary = itineraries.get(bookingId);
    const pass = itinerary && latestPass(itinerary, serial);
    return pass ? [{ bookingId, serial, pass }] : [];
  });
}
