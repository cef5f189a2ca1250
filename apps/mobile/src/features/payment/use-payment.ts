import type { TypedCard } from '@airline/domain/card';
import type { Order } from '@airline/domain/order';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { api, ApiError, unwrap, useAirline } from '@/data';
import { bankPage } from '@/platform/bank-page';
import { walletPay } from '@/platform/wallet-pay';
import type { WalletToken } from '@/platform/wallet-pay-types';
import { orderPath, showOrder } from './orders';
import { pendingOrder } from './pending-order';
import { canBePaid, placeOrder } from './place-order';
import { useOrderErrorMessage } from './use-checkout';

export interface Payment {
  payByCard: (card: TypedCard) => void;
  payByWallet: () => void;
  wallet: WalletToken['kind'] | null;
  busy: boolean;
  error: string | null;
  /** When the last payment got no answer, so that only the server knows how it went. Otherwise 0. */
  unansweredAt: number;
  /** False while a changed price waits to be accepted. */
  priceAccepted: boolean;
  acceptPrice: () => void;
}

async function sendPayment(
  order: Order,
  method: WalletToken | ({ kind: 'card' } & TypedCard),
): Promise<Order> {
  const pending = pendingOrder.get();
  if (pending?.orderId === order.id) await pendingOrder.set({ ...pending, paymentSent: true });
  const answer = api.POST('/v1/orders/{orderId}/payment', {
    params: { path: { orderId: order.id } },
    body: { expectedTotalMinor: order.totalMinor, returnTo: bankPage.returnTo, method },
  });
  return unwrap(answer);
}

/** A declined or lapsed order is over, so its basket is held afresh. */
async function renewed(order: Order): Promise<Order> {
  const pending = pendingOrder.get();
  if (canBePaid(order) || pending?.orderId !== order.id) return order;
  return placeOrder({ ...pending.request, expectedTotalMinor: order.totalMinor });
}

export function usePayment(order: Order): Payment {
  const airline = useAirline();
  const queryClient = useQueryClient();
  const describe = useOrderErrorMessage();
  const [acceptedId, setAcceptedId] = useState<string>();
  const [unansweredAt, setUnansweredAt] = useState(0);
  const price = { amountMinor: order.totalMinor, currency: order.currency };
  const wallet = useQuery({
    queryKey: ['wallet-pay', airline.payments],
    queryFn: () => walletPay.offered(airline, price),
  });

  const { mutate, isPending, error } = useMutation({
    scope: { id: 'order' },
    mutationFn: async (card: TypedCard | null) => {
      setUnansweredAt(0);
      const payable = await renewed(order);
      if (payable !== order) {
        await showOrder(queryClient, payable);
        router.setParams({ id: payable.id });
        if (payable.step !== 'payment' || payable.totalMinor !== order.totalMinor) return;
      }
      let challengeUrl = null as string | null;
      const charge = async (method: Parameters<typeof sendPayment>[1]): Promise<boolean> => {
        try {
          const result = await showOrder(queryClient, await sendPayment(payable, method));
          challengeUrl = result.challengeUrl;
          return result.status === 'paid' || result.status === 'created';
        } catch (failure) {
          if (failure instanceof ApiError && failure.status >= 400 && failure.status < 500) throw failure;
          setUnansweredAt(Date.now());
          return false;
        }
      };
      await (card ? charge({ kind: 'card', ...card }) : walletPay.pay(airline, price, charge));
      if (challengeUrl) await bankPage.open(challengeUrl, orderPath(payable.id));
    },
  });

  return {
    payByCard: mutate,
    payByWallet: () => mutate(null),
    wallet: wallet.data ?? null,
    busy: isPending,
    error: error && describe(error),
    unansweredAt,
    priceAccepted:
      order.previousTotalMinor === null || acceptedId === order.id || order.paymentMethod !== null,
    acceptPrice: () => setAcceptedId(order.id),
  };
}
