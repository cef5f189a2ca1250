import type { Order } from '@airline/domain/order';
import { describePaymentMethod } from '@airline/domain/order-words';
import { instantOf, MINUTE } from '@airline/domain/time';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useAirline, useNow, useOnline } from '@/data';
import { NeedsConnection } from '@/features/itinerary';
import { useFormat, useLanguage } from '@/i18n';
import { Button, Icon, Notice, Row, Screen, Section, Text } from '@/ui';
import { CardFields, type CardForm } from './card-fields';
import { OrderSummary } from './order-summary';
import type { PaymentSurroundings } from './payment-screen';
import { useStrings } from './strings';
import type { Payment } from './use-payment';

function HoldTime({ order }: { order: Order }): ReactNode {
  const t = useStrings();
  const { holdMinutes } = useAirline().policy;
  const left = Math.min(holdMinutes, Math.ceil((instantOf(order.holdExpiresAt) - useNow()) / MINUTE));
  const held = order.status === 'created' && left > 0;
  return (
    <Row>
      <Icon icon={Timer} size={18} tone={held ? 'accent' : 'warn'} />
      <Text variant="caption" tone="muted">
        {held ? t('held', { count: left }) : t('notHeld')}
      </Text>
    </Row>
  );
}

interface PaymentFormProps extends Pick<PaymentSurroundings, 'header' | 'review'> {
  order: Order;
  payment: Payment;
  form: CardForm;
}

export function PaymentForm({ order, payment, form, header, review }: PaymentFormProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const online = useOnline();
  const total = format.money(order.totalMinor, order.currency);
  const ready = online && payment.priceAccepted && !payment.busy;
  const submit = (): void => {
    if (ready) void form.handleSubmit((card) => payment.payByCard(card))();
  };
  const failure = order.failure ?? (payment.unansweredAt > 0 ? 'not_charged' : null);
  const problem = payment.error ?? (failure && failure !== 'hold_expired' && t(`failure_${failure}`));

  const footer = payment.priceAccepted ? (
    <>
      {problem && !payment.busy && <Notice tone="bad" message={problem} />}
      <Button
        icon={Lock}
        label={t('pay', { total })}
        loading={payment.busy}
        disabled={!online}
        onPress={submit}
      />
    </>
  ) : (
    <>
      <Notice
        tone="warn"
        title={t('priceChanged')}
        message={t('priceWas', { was: format.money(order.previousTotalMinor ?? 0, order.currency), total })}
      />
      <Button label={t('acceptPrice', { total })} onPress={payment.acceptPrice} />
    </>
  );

  return (
    <Screen title={t('title')} header={header} footer={footer}>
      <NeedsConnection />
      <HoldTime order={order} />
      {review}
      <OrderSummary order={order} />
      {payment.wallet && (
        <Button
          icon={Wallet}
          label={t('payWith', { wallet: describePaymentMethod(payment.wallet, language) })}
          disabled={!ready}
          onPress={payment.payByWallet}
        />
      )}
      <Section title={t(payment.wallet ? 'orByCard' : 'byCard')}>
        <CardFields form={form} onSubmit={submit} />
      </Section>
    </Screen>
  );
}
