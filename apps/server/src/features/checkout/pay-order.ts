import { AirlineRefusal } from '@airline/airline-contract/errors';
import type { PaymentMethod } from '@airline/airline-contract/payments';
import { parseCard } from '@airline/domain/card';
import { orderStep } from '@airline/domain/order';
import { fieldProblem, Problem } from '../../infra/http/problem.ts';
import type { Checkout } from './checkout.ts';
import { closeOrder } from './close-order.ts';
import { moveOrder } from './move-order.ts';
import { lockOtherOrders } from './open-orders.ts';
import { getPlacedOrder } from './read-orders.ts';
import type { PaymentRequest } from './schemas.ts';
import { followPayment, freshOrder, settleBy, unlessAirlineDown } from './settle-order.ts';
import type { OrderRow } from './tables.ts';

function methodOf({ config, clock }: Checkout, { method }: PaymentRequest): PaymentMethod {
  if (method.kind !== 'card') {
    if (config.payments[method.kind === 'apple_pay' ? 'applePay' : 'googlePay']) return method;
    throw fieldProblem(409, 'method.kind', 'not_offered', 'The airline does not take that wallet.');
  }
  const { card, problems } = parseCard(method, clock.now());
  if (card) return { kind: 'card', ...card };
  const errors = Object.entries(problems).map(([field, code]) => ({ path: `method.${field}`, code }));
  throw new Problem(422, 'card_invalid', 'The card details are not valid.', { errors });
}

/** Built here and never taken from the request, so that no bank's page can be made to lead elsewhere. */
function returnUrlOf({ settings, config }: Checkout, orderId: string, { returnTo }: PaymentRequest): string {
  const root = returnTo === 'app' ? `${config.brand.scheme}://` : `${settings.PUBLIC_URL}/`;
  return `${root}orders/${orderId}/pay`;
}

/** Opening a payment takes no money, so if that fails the traveller can simply try again. Null when the hold is gone. */
async function openPayment({ payments }: Checkout, order: OrderRow): Promise<string | null> {
  try {
    return (await payments.createPayment(order.id, order.totalMinor, order.currency)).id;
  } catch (error) {
    if (error instanceof AirlineRefusal) return null;
    throw error;
  }
}

async function charge(
  ctx: Checkout,
  userId: string,
  seen: OrderRow,
  method: PaymentMethod,
  returnUrl: string,
): Promise<OrderRow> {
  const paymentId = await openPayment(ctx, seen);
  if (paymentId === null) return unlessAirlineDown(ctx, seen.id, closeOrder(ctx, seen, 'unavailable'));

  // The attempt is committed before the card leaves, so a server that dies now leaves an order that the sweep asks about.
  const { order, moved } = await ctx.transaction(async () => {
    await lockOtherOrders(ctx, userId, seen.id);
    return moveOrder(ctx, seen, {
      paymentStatus: 'charging',
      paymentIntentId: paymentId,
      paymentMethod: method.kind,
      attemptedAt: ctx.clock.now(),
      settleAt: settleBy(ctx),
    });
  });
  if (!moved) return order;

  // A refusal changed nothing. Its words are dropped unread, as they could quote the card.
  const outcome = ctx.payments
    .confirm(paymentId, method, returnUrl)
    .catch((error: unknown) =>
      error instanceof AirlineRefusal ? ctx.payments.cancel(paymentId) : Promise.reject(error),
    )
    .then((payment) => followPayment(ctx, order, payment));
  return unlessAirlineDown(ctx, order.id, outcome);
}

/** Sends the card once. Every later call, and the loser of a double tap, gets the order as it stands. */
export async function payOrder(
  ctx: Checkout,
  userId: string,
  orderId: string,
  request: PaymentRequest,
): Promise<OrderRow> {
  const order = await freshOrder(ctx, await getPlacedOrder(ctx, userId, orderId));
  if (orderStep(order.status, order.paymentStatus) !== 'payment') return order;
  const { totalMinor } = order;
  if (request.expectedTotalMinor !== totalMinor)
    throw new Problem(409, 'price_changed', "The order's total is not the one accepted.", { totalMinor });
  const method = methodOf(ctx, request);

  // Only declines count, which keeps an account from being used to try out stolen cards.
  const { forgive } = await ctx.throttle([
    { name: 'declined-payments', key: userId, tries: 10, seconds: 900 },
  ]);
  let declined = false;
  try {
    const result = await charge(ctx, userId, order, method, returnUrlOf(ctx, orderId, request));
    declined = result.paymentStatus === 'declined';
    return result;
  } finally {
    if (!declined) await forgive();
  }
}
