import { createPublicKey, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createVerifier } from 'fast-jwt';
import { localServerCertificate, throwawayCertificate } from './tls-certificate.ts';

/** Stands in for Google's token endpoint, with one service account. */
export async function startGoogleSignIn() {
  const { key } = throwawayCertificate('Service account');
  const scopeByToken = new Map<string, string>();
  const server = createServer(localServerCertificate(), async (request, response) => {
    const form = new URLSearchParams(await text(request));
    try {
      const { scope, iat, exp } = verify(form.get('assertion') ?? '');
      if (form.get('grant_type') !== 'urn:ietf:params:oauth:grant-type:jwt-bearer' || exp - iat > 3600) {
        throw new Error('Not a bearer grant of at most an hour.');
      }
      const token = randomUUID();
      scopeByToken.set(token, scope);
      response.end(JSON.stringify({ access_token: token, expires_in: 3599, token_type: 'Bearer' }));
    } catch {
      response.writeHead(400).end('{"error":"invalid_grant"}');
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const account = {
    project_id: 'borealis-test',
    client_email: 'server@borealis-test.iam.gserviceaccount.example',
    private_key: key,
    token_uri: `https://127.0.0.1:${(server.address() as AddressInfo).port}/token`,
  };
  const verify = createVerifier({
    key: createPublicKey(key).export({ type: 'spki', format: 'pem' }),
    algorithms: ['RS256'],
    allowedIss: account.client_email,
    allowedAud: account.token_uri,
    requiredClaims: ['iss', 'aud', 'iat', 'exp', 'scope'],
    // Tests move the server's clock.
    ignoreExpiration: true,
  });

  return {
    /** What the service account's JSON key file holds. */
    account,
    tokensGranted: () => scopeByToken.size,
    /** The scope that an `Authorization` header was granted, if any. */
    scopeOf: (authorization: string | undefined) =>
      scopeByToken.get(authorization?.replace(/^Bearer /, '') ?? ''),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
