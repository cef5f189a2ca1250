import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { ListRow } from './list';
import { Text } from './text';
import { FieldError } from './text-field';
import { makeStyles } from './theme';
import { space, TARGET } from './tokens';
import { Touchable } from './touchable';

interface ToggleProps {
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({
  label,
  description,
  checked,
  onChange,
  disabled,
  error,
}: ToggleProps & { error?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <View style={[styles.box, checked && styles.on]}>
          {checked && <Icon icon={Check} size={16} tone="onAction" />}
        </View>
        <Column gap="none" grow>
          <Text>{label}</Text>
          {description ? (
            <Text variant="caption" tone="muted">
              {description}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

/** A row of a `List`. The whole row is the switch. */
export function SwitchRow({
  label,
  description,
  checked,
  onChange,
  disabled,
  icon,
}: ToggleProps & { icon?: Glyph }): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      title={label}
      subtitle={description}
      icon={icon}
      disabled={disabled}
      toggle={{ role: 'switch', checked }}
      onPress={() => onChange(!checked)}
      trailing={
        <View style={[styles.track, checked && styles.on]}>
          <View style={[styles.thumb, checked && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  box: {
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  on: { backgroundColor: colors.action, borderColor: colors.action },
  track: { width: 50, height: 30, borderRadius: 15, borderWidth: 2, borderColor: colors.outline, padding: 3 },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.outline },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onAction },
}));
