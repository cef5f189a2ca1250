import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { contrast } from './color.ts';
import { paletteFor, type Scheme } from './palette.ts';

const color = fc.integer({ min: 0, max: 0xffffff }).map((value) => `#${value.toString(16).padStart(6, '0')}`);

test('contrast follows WCAG', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

test('any brand gives text that reads at WCAG AA on every ground', async () => {
  const scheme = fc.constantFrom<Scheme>('light', 'dark', 'night');
  await fc.assert(
    fc.property(color, color, scheme, (primary, accent, scheme) => {
      const palette = paletteFor({ primary, accent }, scheme);
      const { background, surface, sunken, accentSoft, goodSoft, warnSoft, badSoft } = palette;
      const inks = [palette.text, palette.muted, palette.accent, palette.good, palette.warn, palette.bad];
      const ratios = [background, surface, sunken, accentSoft, goodSoft, warnSoft, badSoft].flatMap(
        (ground) => inks.map((ink) => contrast(ink, ground)),
      );
      expect(Math.min(...ratios, contrast(palette.onAction, palette.action))).toBeGreaterThanOrEqual(4.5);
      expect(contrast(palette.outline, surface)).toBeGreaterThanOrEqual(3);
    }),
    { numRuns: 300 },
  );
});
