import { SECOND } from '@airline/domain/time';
import { and, count, eq, isNotNull, lte, sql } from 'drizzle-orm';
import { Gauge } from 'prom-client';
import type { Context } from '../../infra/context.ts';
import type { Checkout } from './checkout.ts';
import { WITH_MONEY } from './read-orders.ts';
import { settleOrder } from './settle-order.ts';
import { orders, type OrderRow } from './tables.ts';

const BATCH_SIZE = 25;
const RETRY_AFTER = 3 * SECOND;

/** Taking an order puts off its next turn, so one that cannot be settled yet holds up no other. */
function takeDueOrders({ db, clock }: Context, dueBy: number): Promise<OrderRow[]> {
  const due = db
    .select({ id: orders.id })
    .from(orders)
    .where(lte(orders.settleAt, dueBy))
    .orderBy(orders.settleAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  return db
    .update(orders)
    .set({ settleAt: clock.now() + RETRY_AFTER })
    .where(sql`${orders.id} = any(array(${due}))`)
    .returning();
}

/** The order's own row is the record of work to do, so no crash can come between an order and its job. */
export async function settleDueOrders(ctx: Checkout): Promise<void> {
  const dueBy = ctx.clock.now();
  for (;;) {
    const due = await takeDueOrders(ctx, dueBy);
    const results = await Promise.allSettled(due.map((order) => settleOrder(ctx, order)));
    results.forEach((result, at) => {
      if (result.status === 'rejected')
        ctx.log.warn({ err: result.reason, orderId: due[at]?.id }, 'An order could not be settled yet.');
    });
    if (due.length < BATCH_SIZE || results.every(({ status }) => status === 'rejected')) return;
  }
}

export function measureUnsettledPayments({ db, metrics }: Context): void {
  new Gauge({
    name: 'unsettled_payments',
    help: 'Payments that have not yet ended as a booking, a refund or no charge.',
    registers: [metrics],
    async collect() {
      const open = and(isNotNull(orders.settleAt), eq(orders.status, 'created'), WITH_MONEY);
      const [row] = await db.select({ payments: count() }).from(orders).where(open);
      this.set(row?.payments ?? 0);
    },
  });
}
