import type { Airports } from '@airline/config/airports';
import type { AirlineConfig } from '@airline/config/load-config';
import type { Instant } from '@airline/domain/time';
import type { Outbox } from './events/outbox.ts';
import type { Database } from './storage/database.ts';

export interface Clock {
  now(): Instant;
}

/** What one request works with. */
export interface Sandbox {
  config: AirlineConfig;
  airports: Airports;
  db: Database;
  outbox: Outbox;
  /** Read once, so that every step of a request agrees on the time. */
  now: Instant;
}
