/** `#rrggbb`. */
export type Color = string;

function channels(color: Color): number[] {
  return [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));
}

/** `from` at 0, `to` at 1. */
export function mix(from: Color, to: Color, share: number): Color {
  const target = channels(to);
  const mixed = channels(from).map((value, at) => Math.round(value + ((target[at] ?? 0) - value) * share));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

function luminance(color: Color): number {
  const [red = 0, green = 0, blue = 0] = channels(color)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio, from 1 to 21. */
export function contrast(first: Color, second: Color): number {
  const [one, other] = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(one, other) / Math.min(one, other);
}

/** Darkens or lightens a colour no more than it must to reach `ratio` on every ground. The grounds are all light or all dark. */
export function standingOut(color: Color, grounds: [Color, ...Color[]], ratio = 4.6): Color {
  const extreme = contrast(grounds[0], '#000000') > contrast(grounds[0], '#ffffff') ? '#000000' : '#ffffff';
  for (let step = 0; step < 50; step++) {
    const candidate = mix(color, extreme, step / 50);
    if (grounds.every((ground) => contrast(candidate, ground) >= ratio)) return candidate;
  }
  return extreme;
}
