import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { Icon, type Glyph } from './icon';
import { Column, Divider, Row } from './layout';
import { Text } from './text';
import { space } from './tokens';
import { Touchable } from './touchable';

interface SectionProps {
  title: string;
  /** Beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row justify="space-between" style={styles.title}>
        <Text variant="overline" tone="muted" heading={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

/** A card of rows with lines between them. */
export function List({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card flush>
      {Children.toArray(children).map((row, at) => (
        <Fragment key={isValidElement(row) ? row.key : at}>
          {at > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  value?: string;
  /** In place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  danger?: boolean;
  /** Makes the row a control that is on or off. */
  toggle?: { role: 'switch' | 'radio'; checked: boolean };
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  trailing,
  onPress,
  disabled,
  danger,
  toggle,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon icon={icon} tone={danger ? 'bad' : 'muted'} />}
      <Column gap="none" grow>
        <Text tone={danger ? 'bad' : 'text'}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text tone="muted" tabular style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && !danger && <Icon icon={ChevronRight} tone="muted" size={18} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={toggle?.role}
      aria-checked={toggle?.checked}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** A small caption over its value: "Gate" over "C12". */
export function Fact({ label, value, large }: { label: string; value: string; large?: boolean }): ReactNode {
  return (
    <Column gap="xxs" accessible style={styles.fact}>
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <Text variant={large ? 'title' : 'strong'} tabular>
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.xs, paddingTop: space.sm },
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    // The card clips whatever lies outside the row.
    outlineOffset: -3,
  },
  value: { maxWidth: '55%', textAlign: 'right' },
  fact: { flexShrink: 1 },
});
