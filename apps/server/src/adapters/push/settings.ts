import { httpUrl } from '@airline/config/read-settings';
import { z } from 'zod';
import { APNS_PRODUCTION_URL } from './apns-client.ts';

/** The services of Chrome, Chromium, Firefox, Edge and Safari. */
export const KNOWN_WEB_PUSH_HOSTS = [
  'fcm.googleapis.com',
  'jmt17.google.com',
  '*.push.services.mozilla.com',
  '*.notify.windows.com',
  '*.push.apple.com',
];

const appleId = z.string().regex(/^[A-Z\d]{10}$/, 'must be ten capitals or digits');

export const pushSettings = z.object({
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: appleId.optional(),
  APNS_TEAM_ID: appleId.optional(),
  APNS_URL: httpUrl.default(APNS_PRODUCTION_URL),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
  FCM_URL: httpUrl.default('https://fcm.googleapis.com'),
  WEB_PUSH_HOSTS: z
    .string()
    .transform((hosts) => hosts.toLowerCase().split(/[\s,]+/))
    .default(KNOWN_WEB_PUSH_HOSTS),
});
export type PushSettings = z.output<typeof pushSettings>;
