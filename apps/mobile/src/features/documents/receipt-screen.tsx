import { describeLine, describePaymentMethod } from '@airline/domain/order-words';
import type { Order } from '@airline/domain/order';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OfflineBanner, SignedIn } from '@/features/itinerary';
import { useFormat, useLanguage } from '@/i18n';
import { Card, Column, Divider, Fact, Notice, Perforation, Row, Screen, space, Text } from '@/ui';
import { DownloadButton } from './download-button';
import { receiptPdf } from './downloads';
import { MissingDocument } from './missing-document';
import { useReceiptDate } from './receipt-row';
import { useReceipts } from './receipts';
import { useStrings } from './strings';

export function ReceiptScreen(): ReactNode {
  const t = useStrings();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const order = useReceipts().find(({ id }) => id === orderId);
  return (
    <SignedIn title={t('receipt')} allowExpired>
      {order ? <Receipt order={order} /> : <MissingDocument title={t('receipt')} what={t('receiptGone')} />}
    </SignedIn>
  );
}

function Receipt({ order }: { order: Order }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const date = useReceiptDate(order);
  const footer = order.status === 'paid' && (
    <DownloadButton variant="primary" label={t('savePdf')} download={receiptPdf(order)} />
  );
  return (
    <Screen title={t('receipt')} subtitle={t(order.kind)} back="/documents" footer={footer}>
      <OfflineBanner />
      {order.status !== 'paid' && <Notice tone="warn" title={t('refunded')} message={t('refundedMessage')} />}
      <Card flush>
        <Row wrap gap="lg" justify="space-between" style={styles.part}>
          <Fact label={t('date')} value={date} />
          {order.bookingRef ? <Fact label={t('bookingRef')} value={order.bookingRef} /> : null}
          {order.paymentMethod && (
            <Fact label={t('paidWith')} value={describePaymentMethod(order.paymentMethod, language)} />
          )}
        </Row>
        <Perforation />
        <Column gap="lg" style={styles.part}>
          {order.lines.map((line, at) => {
            const { title, detail } = describeLine(line, language);
            return (
              <Row key={at} gap="md" align="flex-start" accessible>
                <Column gap="none" grow>
                  <Text>{title}</Text>
                  <Text variant="caption" tone="muted">
                    {detail}
                  </Text>
                </Column>
                <Text tabular>{format.money(line.priceMinor * line.quantity, order.currency)}</Text>
              </Row>
            );
          })}
          <Divider />
          <Row wrap justify="space-between" accessible>
            <Text variant="heading">{t('total')}</Text>
            <Text variant="heading" tabular>
              {format.money(order.totalMinor, order.currency)}
            </Text>
          </Row>
        </Column>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ part: { padding: space.lg } });
