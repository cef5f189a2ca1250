import { airlineProfile } from '@airline/config/airline-profile';
import { loadConfig } from '@airline/config/load-config';
import { projectRoot } from '@airline/config/project-root';
import { paletteFor } from '@airline/domain/palette';
import type { ExpoConfig } from 'expo/config';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const config = loadConfig(process.env.AIRLINE_CONFIG || undefined);
const { brand, payments } = config;
const { night } = paletteFor(brand.colors, 'light');
const server = new URL(process.env.PUBLIC_URL || 'http://localhost:4000');
const linkHosts = server.protocol === 'https:' ? [server.hostname] : [];
const { version } = JSON.parse(readFileSync(join(projectRoot, 'package.json'), 'utf8'));

/** Drawn from the brand by `scripts/phone-artwork.ts`. */
const artwork = (name: string): string => `./.cache/artwork/${name}.png`;

/** The addresses that open in the app. E-mail links and shared passes stay in the browser. */
const LINKED_PATHS = ['/trips', '/book', '/status', '/documents', '/pass/', '/archive', '/profile'];

const expo: ExpoConfig = {
  name: brand.name,
  slug: 'airline-travel-assistant',
  version,
  scheme: brand.scheme,
  userInterfaceStyle: 'automatic',
  backgroundColor: night,
  icon: artwork('icon'),
  locales: {
    nb: { ios: { NSCameraUsageDescription: 'Kameraet leser strekkoden på boardingkortet ditt.' } },
  },
  ios: {
    bundleIdentifier: brand.bundleIds.ios,
    supportsTablet: true,
    associatedDomains: linkHosts.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.pass-type-identifiers': ['$(TeamIdentifierPrefix)*'],
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(payments.applePay && { 'com.apple.developer.in-app-payments': [payments.applePay.merchantId] }),
    },
  },
  android: {
    package: brand.bundleIds.android,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // A backup would copy passes off the phone, and restore them without the sign-in that they belong to.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: artwork('adaptive'),
      monochromeImage: artwork('adaptive'),
      backgroundColor: night,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: [
      'WRITE_SETTINGS',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['en', 'nb'] }],
    ['expo-splash-screen', { image: artwork('mark'), imageWidth: 120, backgroundColor: night }],
    ['expo-notifications', { icon: artwork('notification'), color: night }],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera reads the barcode on your boarding pass.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['./plugins/google-pay.js', { enabled: payments.googlePay !== null }],
  ],
  // Each screen of the web app loads only the code that it uses.
  experiments: { reactCompiler: true, chunking: { mode: 'granular' } } as ExpoConfig['experiments'],
  extra: {
    serverUrl: server.origin,
    // What the airline's systems offer is unknown until the first sync.
    airline: airlineProfile(config, { offers: [], live: true, airports: [] }),
  },
};

export default expo;
