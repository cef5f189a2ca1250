import { httpUrl, readSettings, type Environment } from '@airline/config/read-settings';
import { StartupError } from '@airline/config/startup-error';
import type { Instant } from '@airline/domain/time';
import { z } from 'zod';
import { readServiceAccount } from '../google/service-account.ts';
import { APNS_PRODUCTION_URL } from '../push/apns-client.ts';
import { readPassCertificate } from './apple-certificate.ts';
import { createAppleWallet, type AppleWallet } from './apple-wallet.ts';
import { createGoogleWallet, GOOGLE_WALLET_URL, type GoogleWallet } from './google-wallet.ts';

export type { UnsignedPass } from './sign-pass.worker.ts';

const schema = z.object({
  APPLE_WALLET: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['on', 'off'], 'must be on or off'))
    .default('on'),
  APPLE_PASS_CERT_FILE: z.string().optional(),
  APPLE_PASS_KEY_FILE: z.string().optional(),
  APPLE_PASS_KEY_PASSPHRASE: z.string().optional(),
  APPLE_WWDR_CERT_FILE: z.string().optional(),
  APPLE_PASS_PUSH_URL: httpUrl.default(APNS_PRODUCTION_URL),
  GOOGLE_WALLET_ISSUER_ID: z.string().regex(/^\d+$/, 'must be digits').optional(),
  GOOGLE_WALLET_SERVICE_ACCOUNT_FILE: z.string().optional(),
  GOOGLE_WALLET_URL: httpUrl.default(GOOGLE_WALLET_URL),
});

interface Options {
  settings: z.output<typeof schema>;
  bundleId: string;
  publicUrl: string;
  now: () => Instant;
}

/** A wallet that is not set up is null, and travellers are not offered it. */
export interface Wallets {
  apple: AppleWallet | null;
  google: GoogleWallet | null;
}

function appleWallet({ settings, bundleId, now }: Options): AppleWallet | null {
  if (settings.APPLE_WALLET === 'off') return null;
  const {
    APPLE_PASS_CERT_FILE,
    APPLE_PASS_KEY_FILE,
    APPLE_WWDR_CERT_FILE,
    APPLE_PASS_PUSH_URL: pushUrl,
  } = settings;
  if (APPLE_PASS_CERT_FILE && APPLE_PASS_KEY_FILE && APPLE_WWDR_CERT_FILE) {
    const files = { ...settings, APPLE_PASS_CERT_FILE, APPLE_PASS_KEY_FILE, APPLE_WWDR_CERT_FILE };
    const certificate = readPassCertificate(files, now());
    return createAppleWallet({ identity: certificate, certificate, pushUrl }, now);
  }
  if (APPLE_PASS_CERT_FILE ?? APPLE_PASS_KEY_FILE ?? APPLE_WWDR_CERT_FILE) {
    throw new StartupError(
      'Set APPLE_PASS_CERT_FILE, APPLE_PASS_KEY_FILE and APPLE_WWDR_CERT_FILE together, or none of them.',
    );
  }
  const identity = { passTypeIdentifier: `pass.${bundleId}`, teamIdentifier: 'DEVELOPMNT' };
  return createAppleWallet({ identity, certificate: null, pushUrl }, now);
}

function googleWallet({ settings, publicUrl, now }: Options): GoogleWallet | null {
  const { GOOGLE_WALLET_ISSUER_ID: issuerId, GOOGLE_WALLET_SERVICE_ACCOUNT_FILE: keyFile } = settings;
  if (issuerId && keyFile) {
    const account = readServiceAccount('GOOGLE_WALLET_SERVICE_ACCOUNT_FILE', keyFile);
    return createGoogleWallet({ url: settings.GOOGLE_WALLET_URL, issuerId, account, origin: publicUrl }, now);
  }
  if (issuerId ?? keyFile) {
    throw new StartupError(
      'Set GOOGLE_WALLET_ISSUER_ID and GOOGLE_WALLET_SERVICE_ACCOUNT_FILE together, or neither.',
    );
  }
  return null;
}

export function createWallets(env: Environment, parts: Omit<Options, 'settings'>): Wallets {
  const options = { ...parts, settings: readSettings(schema, env) };
  return { apple: appleWallet(options), google: googleWallet(options) };
}
