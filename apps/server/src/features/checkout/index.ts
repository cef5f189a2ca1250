import { airlinePayments } from '../../adapters/payments/index.ts';
import type { Feature } from '../../infra/context.ts';
import type { Checkout } from './checkout.ts';
import { listOrders } from './read-orders.ts';
import { detachOrders, forgetUnchargedOrders } from './retention.ts';
import { checkoutRoutes } from './routes.ts';
import { measureUnsettledPayments, settleDueOrders } from './sweep-orders.ts';

export { getReceipt } from './read-orders.ts';

export const checkoutFeature: Feature = (app, ctx) => {
  const checkout: Checkout = { ...ctx, payments: airlinePayments(ctx.airline) };
  checkoutRoutes(app, checkout);
  ctx.jobs.every('settle-orders', 2, () => settleDueOrders(checkout));
  ctx.jobs.every('forget-uncharged-orders', 3600, () => forgetUnchargedOrders(ctx));
  ctx.hooks.exportingAccount.on(async ({ id }) => ({ orders: await listOrders(ctx, id) }));
  ctx.hooks.deletingAccount.on(({ id }) => detachOrders(ctx, id));
  measureUnsettledPayments(ctx);
};
