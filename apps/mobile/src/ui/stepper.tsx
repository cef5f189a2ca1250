import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { announce } from './announce';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { useStrings } from './strings';
import { Text } from './text';

interface StepperProps {
  label: string;
  description?: string;
  /** For screen readers, where several steppers share a label. */
  accessibilityLabel?: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  description,
  accessibilityLabel,
  value,
  min = 0,
  max,
  onChange,
}: StepperProps): ReactNode {
  const t = useStrings();
  const name = accessibilityLabel ?? label;
  const step = (by: number): void => {
    onChange(value + by);
    announce(`${name}: ${value + by}`);
  };
  return (
    <Row role="group" aria-label={name} gap="xs">
      <Column gap="none" grow>
        <Text>{label}</Text>
        {description ? (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        ) : null}
      </Column>
      <IconButton
        filled
        icon={Minus}
        label={t('fewer', { label: name })}
        disabled={value <= min}
        onPress={() => step(-1)}
      />
      <Text variant="heading" tabular center style={{ minWidth: 32 }}>
        {value}
      </Text>
      <IconButton
        filled
        icon={Plus}
        label={t('more', { label: name })}
        disabled={value >= max}
        onPress={() => step(1)}
      />
    </Row>
  );
}
