import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLiveRegion } from './announce';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTone, type Tone } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable } from './touchable';

export const TONE_ICONS = {
  neutral: Info,
  accent: Info,
  good: CircleCheck,
  warn: TriangleAlert,
  bad: CircleAlert,
};

const inkOf = (tone: Tone): Exclude<Tone, 'neutral'> | 'muted' => (tone === 'neutral' ? 'muted' : tone);

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}): ReactNode {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useTone(tone).ground }]}>
      {icon && <Icon icon={icon} size={14} tone={inkOf(tone)} />}
      <Text variant="label" tone={inkOf(tone)} style={styles.badgeText}>
        {label}
      </Text>
    </Row>
  );
}

interface NoticeProps {
  /** A bad one is read out when it appears. */
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Notice({ tone = 'neutral', icon, title, message, action, children }: NoticeProps): ReactNode {
  const live = useLiveRegion(tone === 'bad' ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <Row
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor: useTone(tone).ground }]}
      {...live}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} tone={inkOf(tone)} />
      <Column gap="xs" grow>
        {title ? <Text variant="label">{title}</Text> : null}
        {message ? <Text variant="caption">{message}</Text> : null}
        {children}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" style={styles.link}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.pill,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  badgeText: { fontSize: 13 },
  notice: { borderRadius: radius.md, padding: space.md },
  action: {
    minHeight: TARGET,
    minWidth: TARGET,
    marginVertical: -space.sm,
    justifyContent: 'center',
    alignSelf: 'flex-start',
  },
  link: { textDecorationLine: 'underline' },
});
