import type { Order } from '@airline/domain/order';
import { instantOf } from '@airline/domain/time';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { onDeviceClock, useFormat } from '@/i18n';
import { ListRow } from '@/ui';
import { useStrings } from './strings';

export function useReceiptDate(order: Order): string {
  return useFormat().date(onDeviceClock(instantOf(order.paidAt ?? order.createdAt)), 'medium');
}

export function ReceiptRow({ order, withReference }: { order: Order; withReference?: boolean }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const facts = [
    t(order.status === 'paid' ? order.kind : 'refunded'),
    withReference && order.bookingRef,
    useReceiptDate(order),
  ];
  return (
    <ListRow
      icon={ReceiptText}
      title={t('receipt')}
      subtitle={facts.filter(Boolean).join(' · ')}
      value={format.money(order.totalMinor, order.currency)}
      onPress={() => router.push(`/receipts/${order.id}`)}
    />
  );
}
