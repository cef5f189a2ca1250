import type { Brand } from '@airline/domain/airline';
import { paletteFor, type Palette } from '@airline/domain/palette';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

interface Theme {
  colors: Palette;
  nightColors: Palette;
  dark: boolean;
  /** The theme around a night surface. */
  outer?: Theme;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  primary,
  accent,
  scheme,
  children,
}: Brand['colors'] & { scheme?: 'light' | 'dark'; children: ReactNode }): ReactNode {
  const deviceScheme = useColorScheme();
  const dark = (scheme ?? deviceScheme) === 'dark';
  const theme = {
    colors: paletteFor({ primary, accent }, dark ? 'dark' : 'light'),
    nightColors: paletteFor({ primary, accent }, 'night'),
    dark,
  };
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('A themed component was drawn outside ThemeProvider.');
  return theme;
}

/** Gives its children the colours that read on the brand's deep colour. */
export function OnNight({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  const night = { ...theme, colors: theme.nightColors, dark: true, outer: theme.outer ?? theme };
  return <ThemeContext value={night}>{children}</ThemeContext>;
}

/** Back to the app's own colours, for a sheet that opens from a night surface. */
export function OffNight({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  return <ThemeContext value={theme.outer ?? theme}>{children}</ThemeContext>;
}

/** A hook for styles that depend on colours, built once for each palette. */
export function makeStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const built = new WeakMap<Palette, Styles>();
  const stylesFor = (colors: Palette): Styles => {
    const styles = built.get(colors) ?? (StyleSheet.create(build(colors) as never) as Styles);
    built.set(colors, styles);
    return styles;
  };
  return function useStyles() {
    return stylesFor(useTheme().colors);
  };
}

export type Tone = 'neutral' | 'accent' | 'good' | 'warn' | 'bad';

export function useTone(tone: Tone): { ink: string; ground: string } {
  const { colors } = useTheme();
  if (tone === 'neutral') return { ink: colors.muted, ground: colors.sunken };
  return { ink: colors[tone], ground: colors[`${tone}Soft`] };
}
