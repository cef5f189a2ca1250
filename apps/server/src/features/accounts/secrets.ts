import { hash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** What is stored in a secret's place. A fast hash will do for what is random or short-lived. */
export function fingerprint(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
