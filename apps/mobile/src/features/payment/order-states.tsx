import type { Order } from '@airline/domain/order';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { api, unwrap, useErrorMessage, useOnline } from '@/data';
import { useFormat } from '@/i18n';
import { bankPage } from '@/platform/bank-page';
import { announce, Button, EmptyState, goBack, Notice, Screen, useTheme } from '@/ui';
import { orderPath, showOrder } from './orders';
import { forgetOrder } from './pending-order';
import { useStrings } from './strings';

export function Checking(): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const { colors } = useTheme();
  useEffect(() => announce(t('checking')), [t]);
  return (
    <Screen title={t('title')} back={false}>
      <EmptyState
        icon={Hourglass}
        title={t('checking')}
        message={t(online ? 'checkingMessage' : 'checkingOffline')}
      >
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Button variant="plain" label={t('toTrips')} onPress={() => router.dismissTo('/trips')} />
      </EmptyState>
    </Screen>
  );
}

export function Challenge({ order, url }: { order: Order; url: string }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const describe = useErrorMessage();
  const queryClient = useQueryClient();
  const cancel = useMutation({
    mutationFn: () => unwrap(api.DELETE('/v1/orders/{orderId}', { params: { path: { orderId: order.id } } })),
    onSuccess: (cancelled) => showOrder(queryClient, cancelled),
  });
  const total = format.money(order.totalMinor, order.currency);
  return (
    <Screen title={t('title')}>
      <EmptyState icon={ShieldCheck} title={t('challenge')} message={t('challengeMessage', { total })}>
        {cancel.error && <Notice tone="bad" message={describe(cancel.error)} />}
        <Button label={t('openBank')} onPress={() => void bankPage.open(url, orderPath(order.id))} />
        <Button
          variant="secondary"
          label={t('cancelPayment')}
          loading={cancel.isPending}
          onPress={cancel.mutate}
        />
      </EmptyState>
    </Screen>
  );
}

/** An order that cannot be paid again from here. Null is one that does not exist. */
export function Ended({ order }: { order: Order | null }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const orderId = order?.id;
  useEffect(() => {
    if (orderId) void forgetOrder(orderId);
  }, [orderId]);
  const total = order ? format.money(order.totalMinor, order.currency) : '';
  const words =
    order?.failure === 'refunded'
      ? { icon: Undo, title: t('refunded'), message: t('refundedMessage', { total }) }
      : { icon: CircleX, title: t('ended'), message: t(`failure_${order?.failure ?? 'unknown'}`) };
  return (
    <Screen title={t('title')}>
      <EmptyState {...words}>
        <Button label={t('goBack')} onPress={() => goBack(order?.kind === 'booking' ? '/book' : '/trips')} />
      </EmptyState>
    </Screen>
  );
}
