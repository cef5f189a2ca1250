import { tidyPassword } from '@airline/domain/contact-details';
import { hash, verify } from '@node-rs/argon2';
import { bulkhead, isBulkheadRejectedError } from 'cockatiel';
import { Problem } from '../../infra/http/problem.ts';
import { newSecret } from './secrets.ts';

/** Argon2id at OWASP's recommended cost. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Hashing runs on Node's four worker threads. It may take two, so that files and DNS never queue behind it. */
const threads = bulkhead(2, 1000);

async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    return await threads.execute(work);
  } catch (error) {
    if (!isBulkheadRejectedError(error)) throw error;
    throw new Problem(503, 'unavailable', 'Too many are signing in at once.', { retryAfterSeconds: 5 });
  }
}

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(tidyPassword(password), COST));
}

/** With no hash to compare it does the same work, so that the time taken does not show who has an account. */
export async function passwordMatches(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash) return inTurn(() => verify(passwordHash, tidyPassword(password)));
  await hashPassword(newSecret());
  return false;
}
