import { encode } from 'uqr';

/** The standard asks for four white modules on every side. */
const QUIET_ZONE = 4;

/** An SVG path of a grid's dark modules. A run is one shape, so that no seam shows between neighbours. */
export function modulesPath(rows: readonly (readonly unknown[])[]): string {
  return rows
    .map((row, y) =>
      row
        .map((dark) => (dark ? '#' : ' '))
        .join('')
        .replace(/#+| +/g, (run, x: number) =>
          run.startsWith('#') ? `M${x} ${y}h${run.length}v1h-${run.length}z` : '',
        ),
    )
    .join('');
}

/** A QR code, `size` modules square with its quiet zone. It has no ECI marker, which some gate readers pass on as text. */
export function qrCode(text: string): { size: number; path: string } {
  const { size, data } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  return { size, path: modulesPath(data) };
}
