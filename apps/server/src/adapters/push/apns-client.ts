import { MINUTE, SECOND, type Instant } from '@airline/domain/time';
import { z } from 'zod';
import { jsonOrNothing, SENT, unanswered, type SendResult } from './alert-channel.ts';
import { createHttp2Client, type Answer, type ClientCertificate } from './http2-client.ts';

export const APNS_PRODUCTION_URL = 'https://api.push.apple.com';

export interface ApnsClient {
  /** Never rejects. */
  push(deviceToken: string, headers: Record<string, string>, payload: object): Promise<SendResult>;
  close(): void;
}

const apnsError = z.object({ reason: z.string(), timestamp: z.number().optional() });

function resultOf({ status, body }: Answer, now: Instant): SendResult {
  if (status === 200) return SENT;
  const { reason = `HTTP ${status}`, timestamp = now } = apnsError.safeParse(jsonOrNothing(body)).data ?? {};
  if (status === 410) return { outcome: 'dead', since: timestamp };
  if (reason === 'ExpiredProviderToken' || reason === 'IdleTimeout')
    return { outcome: 'retry', reason, afterMs: 0 };
  if (status === 429) return { outcome: 'retry', reason, afterMs: 5 * SECOND };
  if (status >= 500) return { outcome: 'retry', reason, afterMs: 15 * MINUTE };
  // A wrong environment or topic also gives BadDeviceToken, for every device at once.
  return { outcome: 'refused', reason };
}

/** Apple's push service. Alerts prove themselves with a token in a header, wallet passes with their certificate. */
export function createApnsClient(
  url: string,
  now: () => Instant,
  certificate?: ClientCertificate,
): ApnsClient {
  const client = createHttp2Client(url, certificate);
  return {
    push: (deviceToken, headers, payload) =>
      client
        .post(`/3/device/${encodeURIComponent(deviceToken)}`, headers, JSON.stringify(payload))
        .then((answer) => resultOf(answer, now()), unanswered),
    close: client.close,
  };
}
