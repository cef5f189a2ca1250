import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from './layout';
import { List, ListRow } from './list';
import { Text } from './text';
import { FieldError } from './text-field';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable } from './touchable';

interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; description?: string; disabled?: boolean }[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
}

function Options<Value>({
  options,
  value,
  onChange,
  look,
}: ChoiceProps<Value> & { look: 'segment' | 'chip' }): ReactNode {
  const styles = useStyles();
  return options.map((option) => (
    <Touchable
      key={String(option.value)}
      role="radio"
      aria-checked={option.value === value}
      disabled={option.disabled}
      onPress={() => onChange(option.value)}
      style={[styles.option, styles[look], option.value === value && styles.chosen]}
    >
      <Text variant="label" center tone={option.value === value ? 'onAction' : 'text'}>
        {option.label}
      </Text>
    </Touchable>
  ));
}

/** Two to four short options side by side. */
export function Segmented<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={props.label} gap="none" align="stretch" style={useStyles().track}>
      <Options {...props} look="segment" />
    </Row>
  );
}

/** Options that wrap, under their label unless `hideLabel`. */
export function Chips<Value>({
  error,
  hideLabel,
  ...props
}: ChoiceProps<Value> & { error?: string; hideLabel?: boolean }): ReactNode {
  return (
    <Column gap="xs">
      {!hideLabel && <Text variant="label">{props.label}</Text>}
      <Row role="radiogroup" aria-label={props.label} wrap>
        <Options {...props} look="chip" />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

/** Options with room for a description, as rows. */
export function RadioList<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      <List>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            disabled={option.disabled}
            toggle={{ role: 'radio', checked: option.value === value }}
            onPress={() => onChange(option.value)}
            trailing={<View style={[styles.radio, option.value === value && styles.radioOn]} />}
          />
        ))}
      </List>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { backgroundColor: colors.sunken, borderRadius: radius.md, padding: 3 },
  option: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center' },
  segment: { flex: 1, borderRadius: radius.md - 3, paddingHorizontal: space.sm },
  chip: { borderRadius: radius.pill, paddingHorizontal: space.lg, backgroundColor: colors.sunken },
  chosen: { backgroundColor: colors.action },
  radio: { width: 24, height: 24, borderRadius: 12, borderWidth: 2, borderColor: colors.outline },
  radioOn: { borderWidth: 7, borderColor: colors.action },
}));
