import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { Column, Icon, Row, Text } from '@/ui';
import { useStrings } from './strings';

const RULES = [
  { key: 'neverOnBoard', icon: Flame, tone: 'bad' },
  { key: 'cabinOnly', icon: BatteryWarning, tone: 'warn' },
] as const;

export function DangerousGoods(): ReactNode {
  const t = useStrings();
  return (
    <Column gap="sm">
      {RULES.map(({ key, icon, tone }) => (
        <Row key={key} gap="md" align="flex-start">
          <Icon icon={icon} tone={tone} size={24} />
          <Text variant="caption">{t(key)}</Text>
        </Row>
      ))}
    </Column>
  );
}
