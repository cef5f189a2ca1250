import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n';
import { Column, Row, Text } from '@/ui';
import { useStrings } from './strings';

interface TotalBarProps {
  totalMinor: number;
  currency: string;
  /** In place of "Total". */
  label?: string;
  /** The main button. */
  children: ReactNode;
}

/** The running total beside the main button, for a screen's footer. */
export function TotalBar({ totalMinor, currency, label, children }: TotalBarProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  return (
    <Row wrap justify="space-between">
      <Column gap="none" accessible aria-live="polite" testID="running-total" style={styles.total}>
        <Text variant="caption" tone="muted">
          {label ?? t('total')}
        </Text>
        <Text variant="heading" tabular>
          {format.money(totalMinor, currency)}
        </Text>
      </Column>
      <View style={styles.action}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, maxWidth: '100%' },
  action: { flexGrow: 1, minWidth: 140, maxWidth: '100%' },
});
