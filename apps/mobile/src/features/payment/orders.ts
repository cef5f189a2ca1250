import type { Order } from '@airline/domain/order';
import { SECOND } from '@airline/domain/time';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { api, ApiError, unwrap } from '@/data';

export function orderPath(orderId: string): `/orders/${string}/pay` {
  return `/orders/${orderId}/pay`;
}

/** Null when the order never reached the server. */
export async function findOrder(orderId: string): Promise<Order | null> {
  try {
    return await unwrap(api.GET('/v1/orders/{orderId}', { params: { path: { orderId } } }));
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  }
}

/** Shows the answer to an action, which no reading that was already under way may overwrite. */
export async function showOrder(queryClient: QueryClient, order: Order): Promise<Order> {
  await queryClient.cancelQueries({ queryKey: ['order', order.id] });
  queryClient.setQueryData(['order', order.id], order);
  return order;
}

/** Asks again and again for as long as money may be moving. */
export function useOrder(orderId: string, paymentSent: boolean): UseQueryResult<Order | null> {
  return useQuery({
    queryKey: ['order', orderId],
    queryFn: () => findOrder(orderId),
    staleTime: SECOND,
    refetchInterval: ({ state: { data: order } }) => {
      const unknown = order === undefined || order?.step === 'payment';
      return (unknown ? paymentSent : Boolean(order?.step)) && 1.5 * SECOND;
    },
  });
}

/** Whether money has moved, or may yet. */
export function touchedMoney(order: Order): boolean {
  return order.status === 'paid' || order.failure === 'refunded' || order.step === 'checking';
}
