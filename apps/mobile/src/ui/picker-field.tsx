import type { ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { FieldError, useFieldStyles } from './text-field';
import { Touchable } from './touchable';

interface PickerFieldProps {
  label: string;
  value: string | null | undefined;
  placeholder: string;
  icon?: Glyph;
  error?: string;
  onPress: () => void;
}

/** Looks like a text field and opens a sheet: an airport, a date. */
export function PickerField({
  label,
  value,
  placeholder,
  icon,
  error,
  onPress,
}: PickerFieldProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <Column gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[styles.box, { minHeight: 52 }, error ? styles.invalid : null]}
      >
        {icon && <Icon icon={icon} tone="muted" />}
        <Text tone={value ? 'text' : 'muted'}>{value ?? placeholder}</Text>
      </Touchable>
      <FieldError message={error} />
    </Column>
  );
}
