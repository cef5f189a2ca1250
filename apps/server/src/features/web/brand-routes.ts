import { drawArtwork } from '@airline/config/brand-artwork';
import { paletteFor } from '@airline/domain/palette';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';

const ICON_SIZES = [180, 192, 512];
const FOR_AN_HOUR = { 'cache-control': 'public, max-age=3600' };

/** What makes the web app installable under the airline's name. */
export function brandRoutes(app: Api, { config: { brand } }: Context): void {
  const { night } = paletteFor(brand.colors, 'light');
  const schema = { hide: true };
  const manifest = JSON.stringify({
    id: '/',
    name: brand.name,
    short_name: brand.name,
    start_url: '/',
    display: 'standalone',
    background_color: night,
    theme_color: night,
    icons: ICON_SIZES.map((size) => ({
      src: `/icons/${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose: 'any maskable',
    })),
  });

  app.get('/manifest.webmanifest', { schema }, (_request, reply) =>
    reply.type('application/manifest+json').headers(FOR_AN_HOUR).send(manifest),
  );
  app.get('/icons/mark.svg', { schema }, (_request, reply) =>
    reply.type('image/svg+xml').headers(FOR_AN_HOUR).send(brand.logoSvg),
  );
  for (const pixels of ICON_SIZES) {
    let icon: Promise<Buffer> | undefined;
    app.get(`/icons/${pixels}.png`, { schema }, async (_request, reply) => {
      icon ??= drawArtwork(brand, { pixels, scale: 0.58, ground: true });
      return reply
        .type('image/png')
        .headers(FOR_AN_HOUR)
        .send(await icon);
    });
  }
}
