import { ECDH } from 'node:crypto';
import type { Urgency } from '@airline/domain/alert';
import { HOUR, SECOND, type Instant } from '@airline/domain/time';
import { Agent, request } from 'undici';
import { encrypt, getVapidHeaders } from 'web-push';
import { z } from 'zod';
import {
  jsonOrNothing,
  retryAfterMs,
  secondsToLive,
  SENT,
  unanswered,
  type AlertChannel,
  type SendResult,
} from './alert-channel.ts';

export interface WebPushOptions {
  keys: { publicKey: string; privateKey: string };
  /** Where a push service can reach the airline: a `mailto:` address. */
  subject: string;
  /** The only hosts that are sent to. A leading `*.` stands for any subdomain. */
  hosts: string[];
}

function isCurvePoint(key: string): boolean {
  try {
    return ECDH.convertKey(key, 'prime256v1', 'base64url', 'base64url') === key;
  } catch {
    return false;
  }
}

/** A token is a browser's `PushSubscription`, as JSON. */
const subscription = z.object({
  endpoint: z.url({ protocol: /^https$/ }),
  keys: z.object({ p256dh: z.string().refine(isCurvePoint), auth: z.string().regex(/^[\w-]{22}$/) }),
});

const URGENCY: Record<Urgency, string> = { silent: 'low', normal: 'normal', urgent: 'high' };

function resultOf(status: number, retryAfter: string | string[] | undefined, now: Instant): SendResult {
  if (status < 300) return SENT;
  if (status === 404 || status === 410) return { outcome: 'dead', since: now };
  const reason = `HTTP ${status}`;
  if (status !== 429 && status < 500) return { outcome: 'refused', reason };
  return { outcome: 'retry', reason, afterMs: retryAfterMs(retryAfter, now) ?? 10 * SECOND };
}

export function createWebPushChannel(options: WebPushOptions, now: () => Instant): AlertChannel {
  const dispatcher = new Agent({ connections: 128 });
  const signed = new Map<string, string>();
  let signedAt = now();

  /** The address comes from the user, so an unknown host could be anything inside our own network. */
  function knownSubscription(token: string): z.infer<typeof subscription> | null {
    const parsed = subscription.safeParse(jsonOrNothing(token)).data;
    if (!parsed) return null;
    const { host } = new URL(parsed.endpoint);
    const known = options.hosts.some((allowed) =>
      allowed.startsWith('*.') ? host.endsWith(allowed.slice(1)) : host === allowed,
    );
    return known ? parsed : null;
  }

  /** Signing costs more than encrypting, and one signature serves a push service for 12 hours. */
  function authorizationFor(origin: string): string {
    if (now() - signedAt > HOUR) {
      signed.clear();
      signedAt = now();
    }
    const { subject, keys } = options;
    const authorization =
      signed.get(origin) ??
      getVapidHeaders(origin, subject, keys.publicKey, keys.privateKey, 'aes128gcm').Authorization;
    signed.set(origin, authorization);
    return authorization;
  }

  return {
    concurrency: 32,
    parseToken(given) {
      const known = knownSubscription(given);
      return known && JSON.stringify(known);
    },
    async send(token, title, body, data, delivery) {
      const known = knownSubscription(token);
      if (!known) return { outcome: 'refused', reason: 'Not a known push service' };
      const payload = JSON.stringify({
        title,
        body,
        data,
        urgency: delivery.urgency,
        tag: delivery.collapseKey,
      });
      try {
        const response = await request(known.endpoint, {
          dispatcher,
          method: 'POST',
          headers: {
            authorization: authorizationFor(new URL(known.endpoint).origin),
            'content-encoding': 'aes128gcm',
            'content-type': 'application/octet-stream',
            ttl: String(secondsToLive(delivery, now())),
            urgency: URGENCY[delivery.urgency],
            topic: delivery.collapseKey,
          },
          body: encrypt(known.keys.p256dh, known.keys.auth, payload, 'aes128gcm').cipherText,
          signal: AbortSignal.timeout(15 * SECOND),
        });
        await response.body.dump();
        return resultOf(response.statusCode, response.headers['retry-after'], now());
      } catch (error) {
        return unanswered(error);
      }
    },
    close: () => dispatcher.close(),
  };
}
