import { paletteFor } from '@airline/domain/palette';
import { renderAsync } from '@resvg/resvg-js';
import type { AirlineConfig } from './load-config.ts';

export interface Artwork {
  pixels: number;
  /** How much of the side the mark takes. Launchers crop an icon to as little as its middle two thirds. */
  scale: number;
  /** On the brand's deep colour, or on nothing. */
  ground: boolean;
}

/** The airline's mark as a square PNG, drawn off the event loop. */
export async function drawArtwork(
  brand: AirlineConfig['brand'],
  { pixels, scale, ground }: Artwork,
): Promise<Buffer> {
  const mark = `data:image/svg+xml;base64,${Buffer.from(brand.logoSvg).toString('base64')}`;
  const margin = (100 - scale * 100) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><image href="${mark}" x="${margin}" y="${margin}" width="${scale * 100}" height="${scale * 100}"/></svg>`;
  const image = await renderAsync(svg, {
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false },
    ...(ground && { background: paletteFor(brand.colors, 'light').night }),
  });
  return image.asPng();
}
