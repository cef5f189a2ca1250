import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { AirlineConfig } from '@airline/config/load-config';
import { StartupError } from '@airline/config/startup-error';
import type { PushPlatform } from '@airline/domain/alert';
import type { Instant } from '@airline/domain/time';
import type { BaseLogger } from 'pino';
import { readServiceAccount } from '../google/service-account.ts';
import type { AlertChannel } from './alert-channel.ts';
import { createApnsChannel, type ApnsOptions } from './apns-channel.ts';
import { createFcmChannel } from './fcm-channel.ts';
import { createLogChannel } from './log-channel.ts';
import type { PushSettings } from './settings.ts';
import { createWebPushChannel, type WebPushOptions } from './web-push-channel.ts';

export type AlertChannels = Record<PushPlatform, AlertChannel>;

function readSigningKey(path: string): string {
  try {
    const key = readFileSync(path, 'utf8');
    if (createPrivateKey(key).asymmetricKeyType !== 'ec') throw new Error('it is another kind of key');
    return key;
  } catch (error) {
    throw new StartupError(
      `Bad setting APNS_KEY_FILE: ${path} must be Apple's .p8 key (${(error as Error).message}).`,
    );
  }
}

function apnsOptions(settings: PushSettings, bundleId: string): ApnsOptions | null {
  const { APNS_KEY_FILE: keyFile, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_URL: url } = settings;
  if (keyFile && keyId && teamId) return { url, key: readSigningKey(keyFile), keyId, teamId, bundleId };
  if (keyFile ?? keyId ?? teamId) {
    throw new StartupError('Set APNS_KEY_FILE, APNS_KEY_ID and APNS_TEAM_ID together, or none of them.');
  }
  return null;
}

/** A phone platform with no credentials gets the channel that logs. Web Push needs none from anyone. */
export function createAlertChannels(options: {
  settings: PushSettings;
  brand: AirlineConfig['brand'];
  webPushKeys: WebPushOptions['keys'];
  log: Pick<BaseLogger, 'info'>;
  now: () => Instant;
}): AlertChannels {
  const { settings, brand, webPushKeys: keys, log, now } = options;
  const apns = apnsOptions(settings, brand.bundleIds.ios);
  const accountFile = settings.FCM_SERVICE_ACCOUNT_FILE;
  return {
    ios: apns ? createApnsChannel(apns, now) : createLogChannel(log),
    android: accountFile
      ? createFcmChannel(settings.FCM_URL, readServiceAccount('FCM_SERVICE_ACCOUNT_FILE', accountFile), now)
      : createLogChannel(log),
    web: createWebPushChannel(
      { keys, subject: `mailto:${brand.contact.email}`, hosts: settings.WEB_PUSH_HOSTS },
      now,
    ),
  };
}
