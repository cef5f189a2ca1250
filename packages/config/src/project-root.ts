import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

function rootAbove(folder: string): string {
  if (existsSync(join(folder, 'airline.config.json'))) return folder;
  if (dirname(folder) === folder) throw new Error('airline.config.json is missing from the installation.');
  return rootAbove(dirname(folder));
}

/** The checkout or the installed package: the nearest folder above this code that holds the default configuration. */
export const projectRoot: string = rootAbove(import.meta.dirname);
