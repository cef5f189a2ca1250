import { useId, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useLiveRegion } from './announce';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { useStrings } from './strings';
import { Text } from './text';
import { makeStyles, useTheme } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable } from './touchable';

export function FieldError({ message, id }: { message: string | undefined; id?: string }): ReactNode {
  const live = useLiveRegion(message);
  if (!message) return null;
  return (
    <Text id={id} variant="caption" tone="bad" {...live}>
      {message}
    </Text>
  );
}

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  icon?: Glyph;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** `secureTextEntry` brings its own Show button. */
export function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const t = useStrings();
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const note = error ?? hint;
  return (
    <Column gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, error ? styles.invalid : null]}>
        {icon && <Icon icon={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          {...(note && { 'aria-describedby': noteId, 'aria-invalid': Boolean(error) })}
          placeholderTextColor={colors.muted}
          secureTextEntry={secureTextEntry && !revealed}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {secureTextEntry && (
          <Touchable onPress={() => setRevealed(!revealed)} style={styles.reveal}>
            <Text variant="label" tone="accent">
              {t(revealed ? 'hidePassword' : 'showPassword')}
            </Text>
          </Touchable>
        )}
        {trailing}
      </View>
      <FieldError id={noteId} message={error} />
      {hint && !error ? (
        <Text id={noteId} variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.bad, outlineColor: colors.bad },
  // The box around it shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 150, paddingVertical: space.md, verticalAlign: 'top' },
  reveal: { minWidth: TARGET, minHeight: TARGET, alignItems: 'flex-end', justifyContent: 'center' },
}));
