import type { Brand } from '@airline/domain/airline';

const drawn = new Map<string, Buffer>();

/** A server has one brand and a handful of sizes, so each is drawn once. */
async function png(svg: string, height: number): Promise<Buffer> {
  const known = drawn.get(height + svg);
  if (known) return known;
  const { renderAsync } = await import('@resvg/resvg-js');
  const image = await renderAsync(svg, {
    fitTo: { mode: 'height', value: height },
    font: { loadSystemFonts: false },
  });
  const bytes = image.asPng();
  drawn.set(height + svg, bytes);
  return bytes;
}

export function logoDataUrl(brand: Brand): string {
  return `data:image/svg+xml;base64,${Buffer.from(brand.logoSvg).toString('base64')}`;
}

export function logoPng(brand: Brand, height: number): Promise<Buffer> {
  return png(brand.logoSvg, height);
}

/** The logo on a square of the brand's colour, with room for the circle that Google cuts from it. */
export function iconPng(brand: Brand, size: number): Promise<Buffer> {
  const square = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${brand.colors.primary}"/>
    <image x="17" y="17" width="66" height="66" href="${logoDataUrl(brand)}"/>
  </svg>`;
  return png(square, size);
}

/** The pictures in a .pkpass, by file name, for each density of screen. */
export async function applePassImages(brand: Brand): Promise<Record<string, Buffer>> {
  const images: Record<string, Buffer> = {};
  for (const [suffix, scale] of Object.entries({ '': 1, '@2x': 2, '@3x': 3 })) {
    images[`icon${suffix}.png`] = await iconPng(brand, 29 * scale);
    images[`logo${suffix}.png`] = await logoPng(brand, 32 * scale);
  }
  return images;
}
