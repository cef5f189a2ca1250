import type { Urgency } from '@airline/domain/alert';
import { MINUTE, SECOND, type Instant } from '@airline/domain/time';
import { createSigner } from 'fast-jwt';
import type { AlertChannel } from './alert-channel.ts';
import { createApnsClient } from './apns-client.ts';

export interface ApnsOptions {
  url: string;
  /** The .p8 signing key, in PEM. */
  key: string;
  keyId: string;
  teamId: string;
  bundleId: string;
}

/** Apple refuses a token older than an hour, and a new one more often than every 20 minutes. */
const TOKEN_LIFE = 40 * MINUTE;

const PRESENTATION: Record<Urgency, object> = {
  silent: { 'interruption-level': 'passive' },
  normal: { 'interruption-level': 'active', sound: 'default' },
  urgent: { 'interruption-level': 'time-sensitive', sound: 'default' },
};

export function createApnsChannel(options: ApnsOptions, now: () => Instant): AlertChannel {
  const client = createApnsClient(options.url, now);
  const sign = createSigner({
    key: options.key,
    algorithm: 'ES256',
    kid: options.keyId,
    iss: options.teamId,
  });
  let signed: { authorization: string; at: Instant } | undefined;

  function currentAuthorization(): string {
    const at = now();
    if (!signed || at - signed.at > TOKEN_LIFE) {
      signed = { authorization: `bearer ${sign({ iat: Math.floor(at / SECOND) })}`, at };
    }
    return signed.authorization;
  }

  return {
    concurrency: 250,
    parseToken: (given) => (/^[\da-f]{64,400}$/i.test(given) ? given.toLowerCase() : null),
    async send(token, title, body, data, delivery) {
      const authorization = currentAuthorization();
      const result = await client.push(
        token,
        {
          authorization,
          'apns-topic': options.bundleId,
          'apns-push-type': 'alert',
          'apns-priority': '10',
          'apns-collapse-id': delivery.collapseKey,
          'apns-expiration': String(Math.floor(delivery.expiresAt / SECOND)),
        },
        {
          aps: { alert: { title, body }, 'thread-id': data.flightId, ...PRESENTATION[delivery.urgency] },
          // expo-notifications hands the app only what is under this key.
          body: data,
        },
      );
      const expired = result.outcome === 'retry' && result.reason === 'ExpiredProviderToken';
      if (expired && signed?.authorization === authorization) signed = undefined;
      return result;
    },
    close: client.close,
  };
}
