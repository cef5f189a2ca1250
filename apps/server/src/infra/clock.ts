import type { Instant } from '@airline/domain/time';

export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => Date.now() };
