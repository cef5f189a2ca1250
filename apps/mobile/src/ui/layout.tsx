import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from './theme';
import { space } from './tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, style, ...rest }: LayoutProps): ReactNode {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...rest
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...rest}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}
