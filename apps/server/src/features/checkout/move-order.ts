import { canMove, ORDER_MOVES, PAYMENT_MOVES } from '@airline/domain/order';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { notFound } from '../../infra/http/problem.ts';
import { findOrder } from './read-orders.ts';
import { orders, type OrderRow } from './tables.ts';

export interface Move {
  /** The order as it now stands, whoever moved it. */
  order: OrderRow;
  /** False when another request, job or server got there first. */
  moved: boolean;
}

/**
 * The one way in which an order changes: only if it still stands where the caller saw it. Of any number who
 * race for a move one wins, and only the winner does what must happen once.
 */
export async function moveOrder(ctx: Context, seen: OrderRow, changes: Partial<OrderRow>): Promise<Move> {
  const { status, paymentStatus } = changes;
  if (status && !canMove(ORDER_MOVES, seen.status, status)) return { order: seen, moved: false };
  if (paymentStatus && !canMove(PAYMENT_MOVES, seen.paymentStatus, paymentStatus))
    return { order: seen, moved: false };

  const [moved] = await ctx.db
    .update(orders)
    .set(changes)
    .where(
      and(
        eq(orders.id, seen.id),
        eq(orders.status, seen.status),
        eq(orders.paymentStatus, seen.paymentStatus),
      ),
    )
    .returning();
  const order = moved ?? (await findOrder(ctx, seen.id));
  if (!order) throw notFound('order');
  return { order, moved: moved !== undefined };
}
