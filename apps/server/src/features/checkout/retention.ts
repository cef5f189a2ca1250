import { DAY } from '@airline/domain/time';
import { and, eq, isNull, lt, ne, sql } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { orders } from './tables.ts';

const KEEP_UNCHARGED = 7 * DAY;

/** An order that never took money is no record that must be kept, and it holds names. */
export async function forgetUnchargedOrders({ db, clock }: Context): Promise<void> {
  const old = lt(orders.createdAt, clock.now() - KEEP_UNCHARGED);
  await db.delete(orders).where(and(ne(orders.failure, 'refunded'), old, isNull(orders.settleAt)));
}

/** What stays is amounts, flights and the airline's references. The account's id goes by its foreign key. */
export async function detachOrders({ db }: Context, userId: string): Promise<void> {
  const nameless = sql`(select jsonb_agg(line || '{"passengerName": null}') from jsonb_array_elements(${orders.lines}) line)`;
  // Left to the foreign keys, a row changed in this transaction would be checked against a trip that is already gone.
  await db
    .update(orders)
    .set({ lines: nameless, requestHash: '', tripId: null })
    .where(eq(orders.userId, userId));
}
