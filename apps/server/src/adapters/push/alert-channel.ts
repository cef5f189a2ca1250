import type { Urgency } from '@airline/domain/alert';
import { SECOND, type Instant } from '@airline/domain/time';

/** What the app is handed with an alert. `link` is the screen that a tap opens. */
export interface AlertData {
  type: string;
  link: string;
  notificationId: string;
  flightId?: string | undefined;
  segmentId?: string | undefined;
}

export interface Delivery {
  urgency: Urgency;
  /** A newer alert with the same key takes the older one's place. At most 32 URL-safe characters. */
  collapseKey: string;
  expiresAt: Instant;
}

export type SendResult =
  | { outcome: 'sent' }
  /** The token is gone for good, unless the device registered it again after `since`. */
  | { outcome: 'dead'; since: Instant }
  /** Trying again would not help. The token is kept, since the fault may be in our own settings. */
  | { outcome: 'refused'; reason: string }
  /** `afterMs` is the least pause that the service asks for. */
  | { outcome: 'retry'; reason: string; afterMs: number };

export interface AlertChannel {
  /** How many sends to keep in flight. */
  concurrency: number;
  /** The token as it is to be stored, or null if this channel cannot send to it. */
  parseToken(given: string): string | null;
  /** Never rejects. */
  send(token: string, title: string, body: string, data: AlertData, delivery: Delivery): Promise<SendResult>;
  close(): void | Promise<void>;
}

export const SENT: SendResult = { outcome: 'sent' };

export function unanswered(error: unknown): SendResult {
  const { code, message } = error as NodeJS.ErrnoException;
  return { outcome: 'retry', reason: typeof code === 'string' ? code : message, afterMs: 2 * SECOND };
}

/** `Retry-After` holds either seconds or a date. */
export function retryAfterMs(header: string | string[] | undefined, now: Instant): number | undefined {
  if (typeof header !== 'string') return undefined;
  const pause = /^\d+$/.test(header) ? Number(header) * SECOND : Date.parse(header) - now;
  return Number.isNaN(pause) ? undefined : Math.max(0, pause);
}

export function secondsToLive({ expiresAt }: Delivery, now: Instant): number {
  return Math.max(0, Math.floor((expiresAt - now) / SECOND));
}

/** A proxy in front of a service may answer with HTML. */
export function jsonOrNothing(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}
