import { orderStep, type Order } from '@airline/domain/order';
import { utcTime } from '@airline/domain/time';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { notFound } from '../../infra/http/problem.ts';
import { orders, type OrderRow } from './tables.ts';

export function renderOrder(row: OrderRow): Order {
  const step = orderStep(row.status, row.paymentStatus);
  return {
    id: row.id,
    kind: row.kind,
    status: row.status,
    step,
    failure: row.failure,
    lines: row.lines ?? [],
    totalMinor: row.totalMinor,
    previousTotalMinor: row.expectedTotalMinor === row.totalMinor ? null : row.expectedTotalMinor,
    currency: row.currency,
    holdExpiresAt: utcTime(row.holdExpiresAt),
    challengeUrl: step === 'challenge' ? row.challengeUrl : null,
    paymentIntentId: row.paymentIntentId,
    paymentMethod: row.paymentMethod,
    tripId: row.tripId,
    bookingRef: row.bookingRef,
    createdAt: utcTime(row.createdAt),
    paidAt: row.paidAt === null ? null : utcTime(row.paidAt),
  };
}

export async function findOrder({ db }: Context, orderId: string): Promise<OrderRow | undefined> {
  const [row] = await db.select().from(orders).where(eq(orders.id, orderId));
  return row;
}

export async function getOwnOrder(ctx: Context, userId: string, orderId: string): Promise<OrderRow> {
  const row = await findOrder(ctx, orderId);
  if (row?.userId !== userId) throw notFound('order');
  return row;
}

/** An open order whose hold the airline has not confirmed has no price yet, so to the app it has not arrived. */
export async function getPlacedOrder(ctx: Context, userId: string, orderId: string): Promise<OrderRow> {
  const row = await getOwnOrder(ctx, userId, orderId);
  if (row.status === 'created' && !row.lines) throw notFound('order');
  return row;
}

/** Orders for which money has moved, or may be moving. */
export const WITH_MONEY = inArray(orders.paymentStatus, ['charging', 'challenged', 'charged', 'refunded']);

export async function listOrders({ db }: Context, userId: string, which?: SQL): Promise<Order[]> {
  const rows = await db
    .select()
    .from(orders)
    .where(and(eq(orders.userId, userId), which))
    .orderBy(desc(orders.createdAt), orders.id);
  return rows.map(renderOrder);
}

/** A paid order of this account, or 404. */
export async function getReceipt(ctx: Context, userId: string, orderId: string): Promise<Order> {
  const row = await getOwnOrder(ctx, userId, orderId);
  if (row.status !== 'paid') throw notFound('receipt');
  return renderOrder(row);
}
