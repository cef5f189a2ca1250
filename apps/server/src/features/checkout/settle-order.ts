import { AirlineUnavailable } from '@airline/airline-contract/client';
import type { Payment } from '@airline/airline-contract/payments';
import { orderStep } from '@airline/domain/order';
import { MINUTE, SECOND, type Instant } from '@airline/domain/time';
import { longestAirlineCallMs } from '../../adapters/airline/index.ts';
import type { Checkout } from './checkout.ts';
import { closeOrder, freeHold } from './close-order.ts';
import { deliverOrder, recordRefund } from './deliver-order.ts';
import { moveOrder } from './move-order.ts';
import { findOrder } from './read-orders.ts';
import type { OrderRow } from './tables.ts';

/** A traveller who pays in the hold's last moment still needs time to answer the bank. */
const CHALLENGE_TIME = 10 * MINUTE;
const CHALLENGE_POLL = 5 * SECOND;

/** When the sweep takes over from a request that is about to call the airline, in case its server dies. */
export function settleBy({ clock, settings }: Checkout): Instant {
  return clock.now() + longestAirlineCallMs(settings) + SECOND;
}

/** Acts on what the airline says of an order's payment. */
export async function followPayment(ctx: Checkout, order: OrderRow, payment: Payment): Promise<OrderRow> {
  switch (payment.status) {
    case 'created':
      return order;
    case 'challenged': {
      const settleAt = ctx.clock.now() + CHALLENGE_POLL;
      const { challengeUrl } = payment;
      return (await moveOrder(ctx, order, { paymentStatus: 'challenged', challengeUrl, settleAt })).order;
    }
    case 'succeeded':
      return deliverOrder(ctx, (await moveOrder(ctx, order, { paymentStatus: 'charged' })).order);
    case 'declined':
      return closeOrder(ctx, order, payment.declineReason ?? 'declined', 'declined');
    case 'cancelled':
      return closeOrder(ctx, order, order.challengeUrl ? 'challenge_failed' : 'not_charged', 'cancelled');
    case 'refunded':
      return recordRefund(ctx, order);
  }
}

/**
 * Asks what became of a payment; the card is never sent again. One that shows no charge is cancelled first,
 * since its confirmation may yet arrive, and only the answer to that says that no money will be taken.
 */
async function outcomeOf(
  { payments }: Checkout,
  order: OrderRow,
  paymentId: string,
  now: Instant,
): Promise<Payment> {
  const payment = await payments.lookUp(paymentId);
  const challengeEndsAt = Math.max(order.holdExpiresAt, (order.attemptedAt ?? 0) + CHALLENGE_TIME);
  const givenUp = payment.status === 'created' || (payment.status === 'challenged' && now >= challengeEndsAt);
  return givenUp ? payments.cancel(paymentId) : payment;
}

/** Takes an order as far as it can go. Any number of requests and servers may do so at once. */
export async function settleOrder(ctx: Checkout, order: OrderRow): Promise<OrderRow> {
  const now = ctx.clock.now();
  if (order.status !== 'created') return freeHold(ctx, order);
  if (order.paymentStatus === 'charged') return deliverOrder(ctx, order);
  if (order.paymentIntentId)
    return followPayment(ctx, order, await outcomeOf(ctx, order, order.paymentIntentId, now));
  return now >= order.holdExpiresAt ? closeOrder(ctx, order, 'hold_expired') : order;
}

/** An airline that stops answering halfway is not an error: the order stands where it got to, and the sweep goes on from there. */
export async function unlessAirlineDown(
  ctx: Checkout,
  orderId: string,
  work: Promise<OrderRow>,
): Promise<OrderRow> {
  try {
    return await work;
  } catch (err) {
    const order = err instanceof AirlineUnavailable && (await findOrder(ctx, orderId));
    if (!order) throw err;
    ctx.log.warn({ err, orderId }, 'An order is left for the sweep to settle.');
    if (order.settleAt === null || orderStep(order.status, order.paymentStatus) === 'payment') return order;
    return (await moveOrder(ctx, order, { settleAt: ctx.clock.now() })).order;
  }
}

/** For a traveller who is waiting: one back from the bank, or whose order is overdue, need not wait for the sweep. */
export async function freshOrder(ctx: Checkout, order: OrderRow): Promise<OrderRow> {
  const due = order.paymentStatus === 'challenged' || (order.settleAt ?? Infinity) <= ctx.clock.now();
  return order.status === 'created' && due
    ? unlessAirlineDown(ctx, order.id, settleOrder(ctx, order))
    : order;
}

/** Frees an order's seats at once, unless its money may already have been taken. */
export async function abandonOrder(ctx: Checkout, order: OrderRow): Promise<OrderRow> {
  if (order.status !== 'created') return freeHold(ctx, order);
  if (order.paymentStatus === 'not_started') return closeOrder(ctx, order, 'abandoned');
  if (order.paymentStatus !== 'challenged' || !order.paymentIntentId) return order;
  return followPayment(ctx, order, await ctx.payments.cancel(order.paymentIntentId));
}
