import { orderStep } from '@airline/domain/order';
import { SECOND } from '@airline/domain/time';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { Problem } from '../../infra/http/problem.ts';
import { users } from '../accounts/index.ts';
import { orders, type OrderRow } from './tables.ts';

/** Enough for a traveller with two devices, and too few to keep a flight's seats from others. */
const MAX_HOLDS = 3;

type OpenOrder = Pick<OrderRow, 'id' | 'paymentStatus' | 'holdExpiresAt'>;

export function paymentInProgress(orderId: string): Problem {
  return new Problem(409, 'payment_in_progress', 'An earlier order has been paid, or may have been.', {
    orderId,
  });
}

/**
 * The account's other open orders, which cannot grow in number until the transaction ends. Refuses while the outcome of
 * a payment is unknown: a traveller who starts over then is most likely buying the same thing twice.
 */
export async function lockOtherOrders(
  { db }: Context,
  userId: string,
  orderId: string,
): Promise<OpenOrder[]> {
  await db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  const others = await db
    .select({ id: orders.id, paymentStatus: orders.paymentStatus, holdExpiresAt: orders.holdExpiresAt })
    .from(orders)
    .where(and(eq(orders.userId, userId), eq(orders.status, 'created'), ne(orders.id, orderId)));
  const unknown = others.find(({ paymentStatus }) => orderStep('created', paymentStatus) === 'checking');
  if (unknown) throw paymentInProgress(unknown.id);
  return others;
}

export function assertRoomForHold(others: readonly OpenOrder[], now: number): void {
  const expiries = others.map((order) => order.holdExpiresAt).filter((expiresAt) => expiresAt > now);
  if (expiries.length < MAX_HOLDS) return;
  throw new Problem(429, 'too_many_holds', `An account can have ${MAX_HOLDS} unpaid orders at a time.`, {
    retryAfterSeconds: Math.ceil((Math.min(...expiries) - now) / SECOND),
  });
}
