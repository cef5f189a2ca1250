import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { makeStyles, useTheme } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable } from './touchable';

const INKS = { primary: 'onAction', secondary: 'text', plain: 'accent', danger: 'bad' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof INKS;
  icon?: Glyph;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** For screen readers, where the label alone does not say what it acts on. It starts with the label. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled,
  compact,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INKS[variant];
  return (
    <Touchable
      onPress={() => loading || onPress()}
      disabled={disabled}
      aria-busy={loading}
      aria-label={accessibilityLabel}
      style={[styles.button, styles[variant], compact && styles.compact]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} tone={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} tone={ink} center>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  filled?: boolean;
  /** Marks something new behind it. Say so in the label too. */
  dot?: boolean;
}

export function IconButton({ icon, label, onPress, disabled, filled, dot }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.round, filled && styles.secondary]}
    >
      <Icon icon={icon} size={22} />
      {dot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: TARGET, paddingHorizontal: space.md },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.sunken },
  plain: {},
  danger: { backgroundColor: colors.badSoft },
  round: {
    width: TARGET,
    height: TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.accent,
  },
}));
