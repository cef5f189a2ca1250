import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme';
import { typeScale } from './tokens';

export type Ink = 'text' | 'muted' | 'accent' | 'good' | 'warn' | 'bad' | 'onAction';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Ink;
  /** Figures of equal width, for times and prices. */
  tabular?: boolean;
  center?: boolean;
  struck?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'text',
  tabular,
  center,
  struck,
  heading,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      // Large type is already as big as body text at 200%.
      maxFontSizeMultiplier={typeScale[variant].fontSize > 24 ? 1.3 : undefined}
      style={[
        styles.base,
        styles[variant],
        { color: colors[tone] },
        tabular && styles.tabular,
        center && styles.center,
        struck && styles.struck,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  base: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
