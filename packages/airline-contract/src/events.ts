import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE, SECOND, type Instant } from '@airline/domain/time';
import { z } from 'zod';
import { id } from './basics.ts';
import { flightRecord } from './flights.ts';

/** What the airline posts to the server's `/v1/airline-events`, again and again until it is answered with 2xx. */
export const airlineEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('flight.changed'), flight: flightRecord }),
  z.object({ type: z.literal('booking.changed'), bookingId: id, version: z.int() }),
]);
export type AirlineEvent = z.infer<typeof airlineEvent>;

/** An event whose timestamp is further than this from now is a replay. */
export const EVENT_TOLERANCE = 5 * MINUTE;

function signatureOf(secret: string, eventId: string, timestamp: string, body: string): string {
  return `v1,${createHmac('sha256', secret).update(`${eventId}.${timestamp}.${body}`).digest('base64')}`;
}

/** The headers of one delivery. A retry keeps its `eventId` and is signed afresh. */
export function signEvent(
  secret: string,
  eventId: string,
  body: string,
  now: Instant,
): Record<string, string> {
  const timestamp = String(Math.floor(now / SECOND));
  return {
    'webhook-id': eventId,
    'webhook-timestamp': timestamp,
    'webhook-signature': signatureOf(secret, eventId, timestamp, body),
  };
}

export function verifyEvent(
  secret: string,
  headers: Record<string, string | string[] | undefined>,
  body: string,
  now: Instant,
): 'genuine' | 'forged' | 'stale' {
  const timestamp = String(headers['webhook-timestamp']);
  const expected = Buffer.from(signatureOf(secret, String(headers['webhook-id']), timestamp, body));
  const given = Buffer.from(String(headers['webhook-signature']));
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) return 'forged';
  return Math.abs(now - Number(timestamp) * SECOND) <= EVENT_TOLERANCE ? 'genuine' : 'stale';
}
