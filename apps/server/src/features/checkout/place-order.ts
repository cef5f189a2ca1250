import { hash } from 'node:crypto';
import { AirlineRefusal } from '@airline/airline-contract/errors';
import { instantOf, MINUTE } from '@airline/domain/time';
import type { Account } from '../../infra/http/authentication.ts';
import { notFound, Problem } from '../../infra/http/problem.ts';
import type { Checkout } from './checkout.ts';
import { closeOrder } from './close-order.ts';
import { deliverOrder } from './deliver-order.ts';
import { moveOrder } from './move-order.ts';
import { assertRoomForHold, lockOtherOrders, paymentInProgress } from './open-orders.ts';
import { linesOf, planHold, type HoldPlan } from './plan-hold.ts';
import { findOrder } from './read-orders.ts';
import type { OrderRequest } from './schemas.ts';
import { abandonOrder, freshOrder, settleBy, unlessAirlineDown } from './settle-order.ts';
import { orders, type OrderRow } from './tables.ts';

/** How long an order waits for the airline to confirm its hold, before whatever may be held is released. */
const PLACING_TIME = 2 * MINUTE;

function hashOf({ replaces, expectedTotalMinor, ...purchase }: OrderRequest): string {
  return hash('sha256', JSON.stringify(purchase), 'base64url');
}

async function findRepeat(
  ctx: Checkout,
  account: Account,
  orderId: string,
  request: OrderRequest,
): Promise<OrderRow | undefined> {
  const order = await findOrder(ctx, orderId);
  if (!order) return undefined;
  if (order.userId !== account.id) throw notFound('order');
  if (order.requestHash === hashOf(request)) return order;
  throw new Problem(
    409,
    'order_id_reused',
    'That id belongs to an order for something else. Choose a new one.',
  );
}

async function abandonReplaced(ctx: Checkout, account: Account, orderId: string): Promise<void> {
  const replaced = await findOrder(ctx, orderId);
  if (replaced?.userId !== account.id) return;
  const { status } = await abandonOrder(ctx, replaced);
  if (status === 'created' || status === 'paid') throw paymentInProgress(orderId);
}

/** The order is on record before the airline is asked, so every hold has an order that will release it. */
function openOrder(
  ctx: Checkout,
  account: Account,
  id: string,
  request: OrderRequest,
  plan: HoldPlan,
): Promise<OrderRow> {
  const now = ctx.clock.now();
  return ctx.transaction(async () => {
    assertRoomForHold(await lockOtherOrders(ctx, account.id, id), now);
    const [opened] = await ctx.db
      .insert(orders)
      .values({
        id,
        userId: account.id,
        ...plan.trip,
        kind: request.kind,
        requestHash: hashOf(request),
        totalMinor: request.expectedTotalMinor,
        expectedTotalMinor: request.expectedTotalMinor,
        currency: ctx.config.currency,
        holdExpiresAt: now + PLACING_TIME,
        settleAt: now + PLACING_TIME,
        createdAt: now,
      })
      .onConflictDoNothing()
      .returning();
    const order = opened ?? (await findRepeat(ctx, account, id, request));
    if (!order) throw notFound('order');
    return order;
  });
}

async function holdOrder(ctx: Checkout, order: OrderRow, plan: HoldPlan): Promise<OrderRow> {
  const hold = await ctx.airline.placeHold({ params: { holdId: order.id }, body: plan.hold });
  if (hold.status === 'released' || hold.status === 'expired') return closeOrder(ctx, order, 'hold_expired');
  const { totalMinor, currency } = hold;
  const holdExpiresAt = instantOf(hold.expiresAt);
  const held = { lines: await linesOf(ctx, plan, hold), totalMinor, currency, holdExpiresAt };
  const next =
    totalMinor === 0
      ? { paymentStatus: 'charged' as const, settleAt: settleBy(ctx) }
      : { settleAt: holdExpiresAt };
  return (await moveOrder(ctx, order, { ...held, ...next })).order;
}

/** Holds what is asked for at today's price, and completes an order that costs nothing. A repeat gives the same order. */
export async function placeOrder(
  ctx: Checkout,
  account: Account,
  orderId: string,
  request: OrderRequest,
): Promise<OrderRow> {
  const repeat = await findRepeat(ctx, account, orderId, request);
  if (repeat && (repeat.lines || repeat.status !== 'created')) return freshOrder(ctx, repeat);

  if (!repeat && request.replaces) await abandonReplaced(ctx, account, request.replaces);
  const plan = await planHold(ctx, account, request);
  const opened = repeat ?? (await openOrder(ctx, account, orderId, request, plan));
  if (opened.lines || opened.status !== 'created') return opened;

  const held = await holdOrder(ctx, opened, plan).catch(async (error: unknown) => {
    if (error instanceof AirlineRefusal)
      await unlessAirlineDown(ctx, orderId, closeOrder(ctx, opened, 'unavailable'));
    throw error;
  });
  return unlessAirlineDown(ctx, orderId, deliverOrder(ctx, held));
}
