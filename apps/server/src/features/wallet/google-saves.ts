import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../../infra/context.ts';
import { Problem } from '../../infra/http/problem.ts';
import { flightClass, flightObject } from './google-pass.ts';
import { googlePasses } from './tables.ts';
import { loadPasses, requireWallet, type PassKey } from './wallets.ts';

export const ICON_PATH = '/v1/wallets/icon.png';

/** Two servers may write at once and Google keeps whichever lands last, so each writes until what it wrote is current. */
export async function storeAtGoogle(
  ctx: Context,
  keys: PassKey[],
): Promise<{ id: string; classId: string }[]> {
  const wallet = requireWallet(ctx, 'google');
  const issuer = {
    id: wallet.issuerId,
    brand: ctx.config.brand,
    logoUrl: ctx.settings.PUBLIC_URL + ICON_PATH,
  };
  let written: unknown;
  for (;;) {
    const passes = (await loadPasses(ctx, keys)).map(({ pass }) => pass);
    const flights = new Map(passes.map(({ segment }) => [segment.flightId, segment]));
    const classes = [...flights.values()].map((flight) => flightClass(flight, issuer));
    const objects = passes.map((pass) => flightObject(pass, issuer.id));
    if (isDeepStrictEqual(written, { classes, objects })) return objects;
    await Promise.all(classes.map((each) => wallet.store('flightClass', each)));
    await Promise.all(objects.map((each) => wallet.store('flightObject', each)));
    written = { classes, objects };
  }
}

/** The passes are stored first and the token only names them, which keeps its link within Google's length. */
export async function googleSaveJwt(ctx: Context, keys: PassKey[]): Promise<string> {
  const wallet = requireWallet(ctx, 'google');
  await ctx.db
    .insert(googlePasses)
    .values(keys.map(({ bookingId, serial }) => ({ bookingId, serial })))
    .onConflictDoNothing();
  const objects = await storeAtGoogle(ctx, keys).catch((err: unknown) => {
    ctx.log.warn({ err }, 'Google Wallet did not take a pass.');
    throw new Problem(503, 'wallet_failed', 'Google Wallet did not take the pass. Try again shortly.');
  });
  return wallet.saveJwt(objects);
}
