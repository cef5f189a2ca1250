import type { Order } from '@airline/domain/order';
import { describeLine } from '@airline/domain/order-words';
import { totalOf } from '@airline/domain/pricing';
import { useState, type ReactNode } from 'react';
import { useFormat, useLanguage } from '@/i18n';
import { Button, Card, Column, Divider, Row, Section, Text } from '@/ui';
import { useStrings } from './strings';

const LINES_AT_FIRST = 6;

export function OrderSummary({ order }: { order: Order }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const [whole, setWhole] = useState(order.lines.length <= LINES_AT_FIRST + 2);
  return (
    <Section title={t('summary')}>
      <Card>
        {order.lines.slice(0, whole ? undefined : LINES_AT_FIRST).map((line, at) => {
          const { title, detail } = describeLine(line, language);
          return (
            <Column key={at} gap="none" accessible>
              <Row justify="space-between" wrap>
                <Text>{title}</Text>
                <Text tabular>{format.money(totalOf([line]), order.currency)}</Text>
              </Row>
              <Text variant="caption" tone="muted">
                {detail}
              </Text>
            </Column>
          );
        })}
        {!whole && (
          <Button
            compact
            variant="secondary"
            label={t('showAll', { lines: order.lines.length })}
            onPress={() => setWhole(true)}
          />
        )}
        <Divider />
        <Row justify="space-between" accessible wrap>
          <Text variant="strong">{t('totalWithTaxes')}</Text>
          <Text variant="strong" tabular>
            {format.money(order.totalMinor, order.currency)}
          </Text>
        </Row>
      </Card>
    </Section>
  );
}
