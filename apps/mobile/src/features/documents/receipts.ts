import type { Order } from '@airline/domain/order';
import { api, defineResource, useStored } from '@/data';

const orders = defineResource<{ orders: Order[] }>('orders', (options) => api.GET('/v1/orders', options));

/** Orders that took money, newest first. */
export function useReceipts(): Order[] {
  return (
    useStored(orders)?.orders.filter(({ status, failure }) => status === 'paid' || failure === 'refunded') ??
    []
  );
}
