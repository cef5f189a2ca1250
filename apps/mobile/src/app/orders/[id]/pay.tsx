import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePaymentSurroundings } from '@/features/booking/use-payment-surroundings';
import { PaymentScreen } from '@/features/payment/payment-screen';

export default function PayRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PaymentScreen orderId={id} {...usePaymentSurroundings(id)} />;
}
