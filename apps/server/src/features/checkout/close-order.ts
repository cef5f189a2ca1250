import type { OrderFailure } from '@airline/domain/order';
import type { Checkout } from './checkout.ts';
import { moveOrder } from './move-order.ts';
import type { OrderRow } from './tables.ts';

/** Frees the seats of an order that has ended unpaid. Until the airline has confirmed that, the order stays due. */
export async function freeHold(ctx: Checkout, order: OrderRow): Promise<OrderRow> {
  if (order.status === 'created' || order.settleAt === null) return order;
  await ctx.airline.releaseHold({ params: { holdId: order.id } });
  return (await moveOrder(ctx, order, { settleAt: null })).order;
}

/** Ends an order that took no money. The caller must know that: no card was sent, or the airline has said so. */
export async function closeOrder(
  ctx: Checkout,
  seen: OrderRow,
  failure: OrderFailure,
  paymentStatus?: 'declined' | 'cancelled',
): Promise<OrderRow> {
  const status = failure === 'abandoned' || failure === 'hold_expired' ? 'cancelled' : 'failed';
  const { order } = await moveOrder(ctx, seen, { status, failure, paymentStatus, settleAt: ctx.clock.now() });
  return freeHold(ctx, order);
}
