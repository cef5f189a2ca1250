import type { Order } from '@airline/domain/order';
import { instantOf } from '@airline/domain/time';
import { randomUUID } from 'expo-crypto';
import { api, ApiError, unwrap } from '@/data';
import { findOrder, touchedMoney } from './orders';
import { forgetOrder, pendingOrder, type OrderRequest } from './pending-order';

function basketOf({ expectedTotalMinor, replaces, ...basket }: OrderRequest): string {
  return JSON.stringify(basket);
}

export function canBePaid(order: Order): boolean {
  return order.step === 'payment' && Date.now() < instantOf(order.holdExpiresAt);
}

async function send(orderId: string, request: OrderRequest): Promise<Order> {
  await pendingOrder.set({ orderId, request, paymentSent: false });
  try {
    return await unwrap(api.PUT('/v1/orders/{orderId}', { params: { path: { orderId } }, body: request }));
  } catch (error) {
    // After a refusal nothing is held. After anything else the order may exist, and the same id finds it.
    if (!(error instanceof ApiError) || error.status < 400 || error.status >= 500) throw error;
    await forgetOrder(orderId);
    const underWay = error.code === 'payment_in_progress' && (await findOrder(String(error.problem.orderId)));
    if (underWay) return underWay;
    throw error;
  }
}

/**
 * Holds a basket, however often it is asked for. An earlier order that may have taken money is given back in its
 * place, so that nobody pays again before they have seen how it ended.
 */
export async function placeOrder(request: OrderRequest): Promise<Order> {
  const pending = pendingOrder.get();
  if (!pending) return send(randomUUID(), request);
  const earlier = await findOrder(pending.orderId);
  const same = basketOf(pending.request) === basketOf(request);
  if (!earlier)
    return send(same ? pending.orderId : randomUUID(), { ...request, replaces: pending.request.replaces });
  if (touchedMoney(earlier) || earlier.step === 'challenge' || (same && canBePaid(earlier))) return earlier;
  return send(randomUUID(), { ...request, replaces: earlier.status === 'created' ? earlier.id : undefined });
}
