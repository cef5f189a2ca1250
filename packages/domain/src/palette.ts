import type { Brand } from './airline.ts';
import { mix, standingOut, type Color } from './color.ts';

const WHITE = '#ffffff';
const BLACK = '#000000';

/** Every ink reads at WCAG AA on `background`, `surface`, `sunken` and each `…Soft`, whatever the brand. */
export interface Palette {
  background: Color;
  surface: Color;
  /** Wells inside a surface: tracks, skeletons, quiet buttons. */
  sunken: Color;
  /** Hairlines that only decorate. */
  line: Color;
  /** The edge of a control, at 3:1. */
  outline: Color;
  text: Color;
  muted: Color;
  /** The accent as ink. */
  accent: Color;
  accentSoft: Color;
  /** The fill of the main button and of what is chosen. */
  action: Color;
  onAction: Color;
  /** The brand's deep colour and its bright accent, the same in light and dark. */
  night: Color;
  aurora: Color;
  good: Color;
  goodSoft: Color;
  warn: Color;
  warnSoft: Color;
  bad: Color;
  badSoft: Color;
}

/** `night` is for content drawn on the brand's deep colour. */
export type Scheme = 'light' | 'dark' | 'night';

const STATUS = {
  light: { good: '#0e8a4f', warn: '#b86400', bad: '#d12c35' },
  dark: { good: '#4ade8f', warn: '#fbbf4a', bad: '#ff7b7f' },
};

function groundsFor(scheme: Scheme, night: Color): [background: Color, surface: Color, sunken: Color] {
  if (scheme === 'light') return [mix(WHITE, night, 0.05), WHITE, mix(WHITE, night, 0.085)];
  if (scheme === 'night') return [night, mix(night, WHITE, 0.08), mix(night, WHITE, 0.13)];
  const deep = mix(night, BLACK, 0.62);
  return [deep, mix(mix(night, BLACK, 0.4), WHITE, 0.05), mix(deep, WHITE, 0.14)];
}

export function paletteFor(brand: Brand['colors'], scheme: Scheme): Palette {
  const light = scheme === 'light';
  const night = standingOut(brand.primary, [WHITE], 12);
  const aurora = standingOut(brand.accent, [night], 6);
  const [background, surface, sunken] = groundsFor(scheme, night);
  const status = STATUS[light ? 'light' : 'dark'];
  const soft = (color: Color): Color => mix(surface, color, 0.12);
  const tints = {
    accentSoft: soft(aurora),
    goodSoft: soft(status.good),
    warnSoft: soft(light ? STATUS.dark.warn : status.warn),
    badSoft: soft(status.bad),
  };
  const ink = (color: Color): Color =>
    standingOut(color, [background, surface, sunken, ...Object.values(tints)]);
  const text = light ? mix(night, BLACK, 0.2) : mix(WHITE, night, 0.03);
  return {
    background,
    surface,
    sunken,
    line: mix(surface, text, 0.12),
    outline: standingOut(mix(surface, text, 0.3), [background, surface], 3),
    text,
    muted: ink(mix(surface, text, 0.66)),
    accent: ink(brand.accent),
    action: light ? night : aurora,
    onAction: light ? WHITE : night,
    night,
    aurora,
    good: ink(status.good),
    warn: ink(status.warn),
    bad: ink(status.bad),
    ...tints,
  };
}
