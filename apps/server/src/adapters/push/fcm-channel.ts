import { SECOND, type Instant } from '@airline/domain/time';
import { z } from 'zod';
import { createAccessTokenSource, type ServiceAccount } from '../google/service-account.ts';
import {
  jsonOrNothing,
  retryAfterMs,
  secondsToLive,
  SENT,
  unanswered,
  type AlertChannel,
  type SendResult,
} from './alert-channel.ts';
import { createHttp2Client, type Answer } from './http2-client.ts';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const fcmError = z.object({
  error: z.object({
    message: z.string().default(''),
    details: z
      .array(
        z.object({
          errorCode: z.string().optional(),
          fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
        }),
      )
      .default([]),
  }),
});

function resultOf({ status, headers, body }: Answer, now: Instant): SendResult {
  if (status === 200) return SENT;
  const { message = '', details = [] } = fcmError.safeParse(jsonOrNothing(body)).data?.error ?? {};
  const reason = details.find((detail) => detail.errorCode)?.errorCode ?? `HTTP ${status}`;
  // A fault in the message is also INVALID_ARGUMENT, and must not cost every recipient their token.
  const tokenBlamed =
    /registration token/i.test(message) ||
    details.some((detail) => detail.fieldViolations.some(({ field }) => field === 'message.token'));
  if (reason === 'UNREGISTERED' || (status === 400 && tokenBlamed)) return { outcome: 'dead', since: now };
  if (status !== 429 && status < 500) return { outcome: 'refused', reason };
  const afterMs = retryAfterMs(headers['retry-after'], now) ?? (status === 429 ? 60 : 10) * SECOND;
  return { outcome: 'retry', reason, afterMs };
}

export function createFcmChannel(url: string, account: ServiceAccount, now: () => Instant): AlertChannel {
  const client = createHttp2Client(url);
  const accessToken = createAccessTokenSource(account, SCOPE, now);
  const path = `/v1/projects/${account.project_id}/messages:send`;

  return {
    concurrency: 100,
    parseToken: (given) => (/^[\w:.-]+$/.test(given) ? given : null),
    async send(token, title, body, data, delivery) {
      // With a `notification` block Android would draw the alert itself, and the app would get no data on a tap.
      // These are the keys that expo-notifications reads. The app makes one channel for each urgency.
      const message = {
        token,
        data: {
          title,
          message: body,
          channelId: delivery.urgency,
          tag: delivery.collapseKey,
          body: JSON.stringify(data),
        },
        android: {
          priority: delivery.urgency === 'silent' ? 'NORMAL' : 'HIGH',
          ttl: `${secondsToLive(delivery, now())}s`,
          collapse_key: delivery.collapseKey,
        },
      };
      try {
        const headers = {
          authorization: `Bearer ${await accessToken()}`,
          'content-type': 'application/json',
        };
        return resultOf(await client.post(path, headers, JSON.stringify({ message })), now());
      } catch (error) {
        return unanswered(error);
      }
    },
    close: client.close,
  };
}
