import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Ink } from './text';
import { useTheme } from './theme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type Glyph = LucideIcon;

/** Always beside a word, so screen readers skip it. */
export function Icon({
  icon: Drawing,
  size = 20,
  tone = 'text',
}: {
  icon: Glyph;
  size?: number;
  tone?: Ink;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[tone]} />
    </View>
  );
}
