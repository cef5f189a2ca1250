import { readFileSync } from 'node:fs';
import { StartupError } from '@airline/config/startup-error';
import { MINUTE, SECOND, type Instant } from '@airline/domain/time';
import { createSigner } from 'fast-jwt';
import { request } from 'undici';
import { z } from 'zod';

/** The key file that Google Cloud's console gives. */
const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().includes('PRIVATE KEY'),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccount>;

const grantedToken = z.object({ access_token: z.string(), expires_in: z.number() });

const RENEW_EARLY = 5 * MINUTE;

export function readServiceAccount(setting: string, path: string): ServiceAccount {
  try {
    return serviceAccount.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch (error) {
    // A parser's message would quote the private key.
    const cause = (error as NodeJS.ErrnoException).code ?? 'its content is something else';
    throw new StartupError(
      `Bad setting ${setting}: ${path} must be a Google service account's JSON key (${cause}).`,
    );
  }
}

/** Gives an OAuth access token for one scope. Callers share one exchange, and its token until shortly before it expires. */
export function createAccessTokenSource(
  account: ServiceAccount,
  scope: string,
  now: () => Instant,
): () => Promise<string> {
  const sign = createSigner({ key: account.private_key, algorithm: 'RS256' });
  let token: Promise<string> | undefined;
  let renewAt = Infinity;

  async function exchange(): Promise<string> {
    const iat = Math.floor(now() / SECOND);
    const assertion = sign({
      iss: account.client_email,
      aud: account.token_uri,
      scope,
      iat,
      exp: iat + 3600,
    });
    const response = await request(account.token_uri, {
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: String(
        new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      ),
      signal: AbortSignal.timeout(15 * SECOND),
    });
    if (response.statusCode !== 200) {
      await response.body.dump();
      throw new Error(`Google answered the service account's sign-in with ${response.statusCode}.`);
    }
    const granted = grantedToken.parse(await response.body.json());
    renewAt = now() + granted.expires_in * SECOND - RENEW_EARLY;
    return granted.access_token;
  }

  return () => {
    if (!token || now() >= renewAt) {
      renewAt = Infinity;
      token = exchange();
      token.catch(() => (token = undefined));
    }
    return token;
  };
}
