import { MINUTE } from '@airline/domain/time';
import { gt, isNull, or, sql } from 'drizzle-orm';
import type { Database } from '../../infra/database/database.ts';
import { newSecret } from './secrets.ts';
import { signingKeys } from './tables.ts';

/** Access tokens and their keys go by the machine's clock, as the JWT library and its cache do. */
export const ACCESS_TOKEN_LIFE = 15 * MINUTE;

export type SigningKey = typeof signingKeys.$inferSelect;

const isCurrent = isNull(signingKeys.validUntil);

function withKeysLocked(database: Database, work: () => Promise<unknown>): Promise<unknown> {
  return database.transaction(async () => {
    await database.db.execute(sql`lock table ${signingKeys} in exclusive mode`);
    return work();
  });
}

/** Each installation makes its own key, so there is no default one to leave in place. */
export async function ensureSigningKey(database: Database): Promise<void> {
  const { db } = database;
  await withKeysLocked(database, async () => {
    const current = await db.select().from(signingKeys).where(isCurrent);
    if (current.length === 0) await db.insert(signingKeys).values({ secret: newSecret() });
  });
}

/** Every server signs with the new key from now on. Nobody is signed out. */
export async function rotateSigningKey(database: Database): Promise<void> {
  const { db } = database;
  await withKeysLocked(database, async () => {
    await db
      .update(signingKeys)
      .set({ validUntil: Date.now() + ACCESS_TOKEN_LIFE })
      .where(isCurrent);
    await db.insert(signingKeys).values({ secret: newSecret() });
  });
}

export async function currentSigningKey({ db }: Database): Promise<SigningKey> {
  const [key] = await db.select().from(signingKeys).where(isCurrent);
  if (!key) throw new Error('The database holds no signing key.');
  return key;
}

export function validSigningKeys({ db }: Database): Promise<SigningKey[]> {
  return db
    .select()
    .from(signingKeys)
    .where(or(isCurrent, gt(signingKeys.validUntil, Date.now())));
}
