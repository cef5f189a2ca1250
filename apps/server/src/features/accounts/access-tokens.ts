import { MINUTE, type Instant } from '@airline/domain/time';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import { batched } from '../../infra/batched.ts';
import type { Database } from '../../infra/database/database.ts';
import { ACCESS_TOKEN_LIFE, currentSigningKey, validSigningKeys, type SigningKey } from './signing-keys.ts';

export interface Claims {
  /** The user's `authSubject`. */
  sub: string;
  /** The session's id. */
  sid: string;
}

type Verify = (token: string) => Claims;

const KEYS_FRESH_FOR = MINUTE;
const CACHED_TOKENS = 50_000;

function signerFor({ id, secret }: SigningKey, issuedAt: Instant): (claims: Claims) => string {
  return createSigner({
    key: secret,
    kid: id,
    algorithm: 'HS256',
    expiresIn: ACCESS_TOKEN_LIFE,
    clockTimestamp: issuedAt,
  });
}

/** Gives a function that signs any number of tokens with no further query. */
export async function accessTokenSigner(
  database: Database,
  issuedAt = Date.now(),
): Promise<(claims: Claims) => string> {
  return signerFor(await currentSigningKey(database), issuedAt);
}

function headerOf(token: string): string {
  return token.slice(0, token.indexOf('.'));
}

/** All tokens of one key begin with the same encoded header, which so finds the key with nothing to parse. */
export function accessTokenReader(database: Database): (token: string) => Promise<Claims | null> {
  let verifiers = new Map<string, Verify>();
  let freshUntil = 0;

  const reloadKeys = batched<null, undefined>(async () => {
    const keys = await validSigningKeys(database);
    verifiers = new Map(
      keys.map((key) => {
        const header = headerOf(signerFor(key, Date.now())({ sub: '', sid: '' }));
        const options = {
          key: key.secret,
          algorithms: ['HS256' as const],
          cache: CACHED_TOKENS,
          cacheTTL: ACCESS_TOKEN_LIFE,
        };
        return [header, verifiers.get(header) ?? createVerifier(options)];
      }),
    );
    freshUntil = Date.now() + KEYS_FRESH_FOR;
    return [];
  });

  return async (token) => {
    const header = headerOf(token);
    // An unknown header may be that of a key which another server has just begun to use.
    if (!verifiers.has(header) || Date.now() > freshUntil) await reloadKeys(null);
    try {
      return verifiers.get(header)?.(token) ?? null;
    } catch (error) {
      if (error instanceof TokenError) return null;
      throw error;
    }
  };
}
