import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, type ReactNode } from 'react';
import { syncNow, useStored } from '@/data';
import { Notice } from '@/ui';
import { orderPath, useOrder } from './orders';
import { pendingOrder } from './pending-order';
import { useStrings } from './strings';

function PaymentNews({ orderId }: { orderId: string }): ReactNode {
  const t = useStrings();
  const { data: order } = useOrder(orderId, true);
  const paid = order?.status === 'paid';
  useEffect(() => {
    if (paid) void syncNow();
  }, [paid]);

  const action = { label: t('seeOrder'), onPress: () => router.push(orderPath(orderId)) };
  if (order === null) return null;
  if (paid) return <Notice tone="good" title={t('wentThrough')} action={action} />;
  if (order?.failure === 'refunded') return <Notice tone="warn" title={t('refunded')} action={action} />;
  if (order?.step === 'challenge') return <Notice tone="warn" title={t('challenge')} action={action} />;
  if (order && order.step !== 'checking') {
    const dismiss = { label: t('dismiss'), onPress: () => void pendingOrder.set(null) };
    return (
      <Notice title={t('ended')} message={t('nothingTaken')} action={order.failure ? dismiss : action} />
    );
  }
  return (
    <Notice
      tone="accent"
      icon={Hourglass}
      title={t('checking')}
      message={t('doNotPayAgain')}
      action={action}
    />
  );
}

/** Picks up a payment whose end the traveller has not seen, also after a restart. */
export function PendingPaymentNotice(): ReactNode {
  const pending = useStored(pendingOrder);
  return pending?.paymentSent ? <PaymentNews orderId={pending.orderId} /> : null;
}
