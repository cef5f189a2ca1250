import { hash } from 'node:crypto';
import { SECOND } from '@airline/domain/time';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from './database/database.ts';
import { Problem } from './http/problem.ts';

/** At most `tries` in `seconds` for one `key`: an account, an address, a reference. */
export interface Limit {
  name: string;
  key: string;
  tries: number;
  seconds: number;
}

/**
 * Counts a try against each limit, on all servers, or refuses with 429 `too_many_attempts`. A try is counted before
 * it is made, so that guesses sent side by side cannot slip through. Where only misses count, call `forgive` on success.
 * Call it outside a transaction, or a refusal would undo the count.
 */
export type Throttle = (limits: Limit[]) => Promise<{ forgive(): Promise<void> }>;

export function createThrottle(database: Database): Throttle {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'client',
    tableName: 'throttles',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: Number.MAX_SAFE_INTEGER,
    duration: 1,
  });
  // Keys are e-mail and network addresses, so only their hashes are kept.
  const keyOf = ({ name, key }: Limit): string => `${name}:${hash('sha256', key, 'base64url')}`;
  const uncount = async (limits: Limit[]): Promise<void> => {
    await Promise.all(
      limits.map((limit) => limiter.reward(keyOf(limit), 1, { customDuration: limit.seconds })),
    );
  };

  return async (limits) => {
    for (const [index, limit] of limits.entries()) {
      const count = await limiter.consume(keyOf(limit), 1, { customDuration: limit.seconds });
      if (count.consumedPoints <= limit.tries) continue;
      // A refused try costs nothing, or one who is already shut out could use up everyone else's tries.
      await uncount(limits.slice(0, index + 1));
      const retryAfterSeconds = Math.ceil(count.msBeforeNext / SECOND);
      throw new Problem(429, 'too_many_attempts', `Try again in ${retryAfterSeconds} seconds.`, {
        retryAfterSeconds,
      });
    }
    return { forgive: () => uncount(limits) };
  };
}
