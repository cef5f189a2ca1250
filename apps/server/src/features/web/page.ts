import { hash } from 'node:crypto';
import type { AirlineProfile } from '@airline/domain/airline';
import { paletteFor } from '@airline/domain/palette';

const asText = (text: string): string =>
  text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

/** One build serves any airline: the brand goes into the page here. */
export function brandedPage(template: string, airline: AirlineProfile): string {
  const { night } = paletteFor(airline.brand.colors, 'light');
  const head = `<title>${asText(airline.brand.name)}</title>
    <meta name="theme-color" content="${night}" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/192.png" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <style>:root { --night: ${night} }</style>
    <script type="application/json" id="airline">${JSON.stringify(airline).replaceAll('<', '\\u003c')}</script>`;
  return template.replace('<meta name="brand" />', () => head);
}

/** Content-security-policy sources that allow the template's own inline scripts and no other. */
export function inlineScriptHashes(template: string): string[] {
  return [...template.matchAll(/<script>(.*?)<\/script>/gs)].map(
    ([, code = '']) => `'sha256-${hash('sha256', code, 'base64')}'`,
  );
}
