import type { paths } from '@airline/api-client';
import { defineLocal } from '@/data';

export type OrderRequest = paths['/v1/orders/{orderId}']['put']['requestBody']['content']['application/json'];

/** The order whose end the traveller has not yet seen. It never holds a card. */
interface PendingOrder {
  /** The idempotency key, stored before anything is sent. */
  orderId: string;
  request: OrderRequest;
  /** Set before a payment is sent: from then on money may have moved. */
  paymentSent: boolean;
}

export const pendingOrder = defineLocal<PendingOrder | null>('pending-order', null);

export async function forgetOrder(orderId: string): Promise<void> {
  if (pendingOrder.get()?.orderId === orderId) await pendingOrder.set(null);
}
