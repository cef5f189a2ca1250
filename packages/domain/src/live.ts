import type { Flight } from './flight.ts';
import { SECOND } from './time.ts';

/** The WebSocket over which open screens are kept up to date. */
export const LIVE_PATH = '/v1/live';
export const LIVE_HEARTBEAT = 25 * SECOND;
export const MAX_LIVE_FLIGHTS = 200;

/** What the app sends, on connecting and with every change. Each message replaces the one before. */
export interface LiveInterest {
  accessToken: string | null;
  flightIds: string[];
}

/** What the server sends. Nothing private travels here: `sync` only says that something of the account's has changed. */
export type LiveUpdate =
  { type: 'sync' | 'token_refused' | 'heartbeat' } | { type: 'flight'; flight: Flight };
