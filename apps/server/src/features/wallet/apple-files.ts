import { hash, randomBytes } from 'node:crypto';
import { SECOND, type Instant } from '@airline/domain/time';
import { sql } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import type { Download } from '../../infra/http/files.ts';
import { applePass, applePassContent } from './apple-pass.ts';
import { applePassImages } from './brand-images.ts';
import { applePasses } from './tables.ts';
import { requireWallet, type KeyedPass } from './wallets.ts';

export const PKPASS = 'application/vnd.apple.pkpass';
export const PKPASSES = 'application/vnd.apple.pkpasses';
export const UPDATE_SERVICE = '/v1/apple-wallet';

interface ApplePasses {
  modifiedAt: Instant;
  sign(): Promise<Download>;
}

/**
 * Notes what is about to be served. Last-Modified counts whole seconds, so changed content always moves it on by one
 * at least: two gate changes within a second must not look like one.
 */
function record(ctx: Context, passes: KeyedPass[]): Promise<(typeof applePasses.$inferSelect)[]> {
  const rows = passes.map(({ bookingId, serial, pass }) => ({
    bookingId,
    serial,
    authenticationToken: randomBytes(24).toString('base64url'),
    contentHash: hash('sha256', JSON.stringify(applePassContent(pass, ctx.config.brand))),
    modifiedAt: Math.floor(ctx.clock.now() / SECOND) * SECOND,
  }));
  return ctx.db
    .insert(applePasses)
    .values(rows.toSorted((one, other) => one.serial.localeCompare(other.serial)))
    .onConflictDoUpdate({
      target: applePasses.serial,
      set: {
        contentHash: sql`excluded.content_hash`,
        modifiedAt: sql`case when excluded.content_hash = ${applePasses.contentHash} then ${applePasses.modifiedAt}
          else greatest(excluded.modified_at, ${applePasses.modifiedAt} + interval '1 second') end`,
      },
    })
    .returning();
}

/** Signing is left to the caller, who may find that the device has this version already. */
export async function prepareApplePasses(ctx: Context, passes: KeyedPass[]): Promise<ApplePasses> {
  const wallet = requireWallet(ctx, 'apple');
  const { brand } = ctx.config;
  const rows = await record(ctx, passes);
  return {
    modifiedAt: Math.max(...rows.map(({ modifiedAt }) => modifiedAt)),
    async sign() {
      const unsigned = passes.map(({ serial, pass }) =>
        applePass(pass, brand, {
          serialNumber: serial,
          authenticationToken: rows.find((row) => row.serial === serial)?.authenticationToken,
          webServiceURL: ctx.settings.PUBLIC_URL + UPDATE_SERVICE,
        }),
      );
      const content = await wallet.sign(unsigned, await applePassImages(brand));
      return passes.length === 1
        ? { name: 'boarding-pass.pkpass', type: PKPASS, content }
        : { name: 'boarding-passes.pkpasses', type: PKPASSES, content };
    },
  };
}
