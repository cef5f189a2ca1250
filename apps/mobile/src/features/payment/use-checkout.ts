import type { ExtraChoice } from '@airline/domain/extras';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { errorCode, useErrorMessage, useStored } from '@/data';
import { orderPath, showOrder } from './orders';
import { pendingOrder, type OrderRequest } from './pending-order';
import { placeOrder } from './place-order';
import { useStrings } from './strings';

const REFUSALS = [
  'seat_taken',
  'seat_not_allowed',
  'sold_out',
  'offer_expired',
  'invalid_party',
  'too_many_bags',
  'extra_unavailable',
  'extras_closed',
  'flight_cancelled',
  'change_not_allowed',
  'too_many_holds',
  'price_changed',
  'payment_in_progress',
  'card_invalid',
] as const;

export function useOrderErrorMessage(): (error: unknown) => string {
  const t = useStrings();
  return useErrorMessage(Object.fromEntries(REFUSALS.map((code) => [code, t(code)])));
}

interface Checkout {
  /** Holds the basket and opens Payment. */
  start: (request: OrderRequest) => void;
  busy: boolean;
  error: string | null;
  errorCode: string | null;
}

export function useCheckout(): Checkout {
  const describe = useOrderErrorMessage();
  const queryClient = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (request: OrderRequest) => showOrder(queryClient, await placeOrder(request)),
    // A second tap waits for the first, and then finds its order.
    scope: { id: 'order' },
    onSuccess: ({ id }) => router.navigate(orderPath(id)),
    onError: () => void queryClient.invalidateQueries({ queryKey: ['services'] }),
  });
  return {
    start: mutate,
    busy: isPending,
    error: error && describe(error),
    errorCode: errorCode(error),
  };
}

/** What this device's open order holds. The airline shows those seats as taken, but they are the traveller's own. */
export function useHeldExtras(): readonly ExtraChoice[] | undefined {
  const request = useStored(pendingOrder)?.request;
  return request && 'extras' in request ? request.extras : undefined;
}

/** The basket behind an order, if it was placed from this device and has not ended. */
export function useOrderRequest(orderId: string): OrderRequest | undefined {
  const pending = useStored(pendingOrder);
  return pending?.orderId === orderId ? pending.request : undefined;
}
