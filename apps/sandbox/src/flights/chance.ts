import { hash } from 'node:crypto';

/** A number from 0 up to 1 that looks random and is always the same for one seed, so it need not be stored. */
export function chance(seed: string): number {
  return parseInt(hash('sha1', seed).slice(0, 8), 16) / 2 ** 32;
}
