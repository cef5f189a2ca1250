import { z } from 'zod';
import type { Api } from '../../infra/http/api.ts';
import { sendUnlessKnown } from '../../infra/http/etag.ts';
import type { Checkout } from './checkout.ts';
import { payOrder } from './pay-order.ts';
import { placeOrder } from './place-order.ts';
import { getOwnOrder, getPlacedOrder, listOrders, renderOrder, WITH_MONEY } from './read-orders.ts';
import { orderParams as params, orderRequest, orderSchema, paymentRequest } from './schemas.ts';
import { abandonOrder, freshOrder, unlessAirlineDown } from './settle-order.ts';

const tags = ['Orders'];
const response = { 200: orderSchema };

export function checkoutRoutes(app: Api, ctx: Checkout): void {
  app.put(
    '/v1/orders/:orderId',
    {
      schema: {
        tags,
        summary: 'Prices a booking, extras or a change, and holds its seats.',
        description:
          'The caller chooses the id and saves it before sending: a repeat gives the same order. An order that costs ' +
          "nothing is completed at once. Refused with the airline's reason, `too_many_holds` or `payment_in_progress`.",
        params,
        body: orderRequest,
        response,
      },
    },
    async ({ account, params, body }) => renderOrder(await placeOrder(ctx, account, params.orderId, body)),
  );

  app.post(
    '/v1/orders/:orderId/payment',
    {
      schema: {
        tags,
        summary: 'Pays an order, once however often it is called.',
        description:
          'A decline is an order that has `failed`. While the step is `challenge` or `checking`, ask for the order again. ' +
          'Refused with `price_changed`, `card_invalid` or `payment_in_progress`.',
        params,
        body: paymentRequest,
        response,
      },
    },
    async ({ account, params, body }) => renderOrder(await payOrder(ctx, account.id, params.orderId, body)),
  );

  app.get(
    '/v1/orders/:orderId',
    { schema: { tags, summary: 'One order.', params, response } },
    async ({ account, params }) =>
      renderOrder(await freshOrder(ctx, await getPlacedOrder(ctx, account.id, params.orderId))),
  );

  app.delete(
    '/v1/orders/:orderId',
    {
      schema: {
        tags,
        summary: 'Abandons an order and frees its seats, unless it may have been charged.',
        params,
        response,
      },
    },
    async ({ account, params }) => {
      const order = await getOwnOrder(ctx, account.id, params.orderId);
      return renderOrder(await unlessAirlineDown(ctx, order.id, abandonOrder(ctx, order)));
    },
  );

  app.get(
    '/v1/orders',
    {
      schema: {
        tags,
        summary: 'Receipts, refunded orders and payments under way, newest first, with an ETag.',
        response: {
          200: z.object({ orders: z.array(orderSchema) }),
          304: z.undefined().describe('Unchanged.'),
        },
      },
    },
    async (request, reply) => {
      sendUnlessKnown(request, reply, { orders: await listOrders(ctx, request.account.id, WITH_MONEY) });
      return reply;
    },
  );
}
