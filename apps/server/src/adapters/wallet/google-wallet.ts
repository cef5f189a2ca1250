import { SECOND, type Instant } from '@airline/domain/time';
import { createSigner } from 'fast-jwt';
import { request } from 'undici';
import { createAccessTokenSource, type ServiceAccount } from '../google/service-account.ts';

export const GOOGLE_WALLET_URL = 'https://walletobjects.googleapis.com';
const SCOPE = 'https://www.googleapis.com/auth/wallet_object.issuer';
const ALREADY_THERE = 409;

export interface GoogleWallet {
  issuerId: string;
  /** Creates the class or object, or replaces it whole, so that a gate that was withdrawn goes too. */
  store(kind: 'flightClass' | 'flightObject', resource: { id: string }): Promise<void>;
  /** The token that saves these stored objects to a traveller's wallet. */
  saveJwt(objects: { id: string; classId: string }[]): string;
}

export function createGoogleWallet(
  settings: { url: string; issuerId: string; account: ServiceAccount; origin: string },
  now: () => Instant,
): GoogleWallet {
  const { url, issuerId, account, origin } = settings;
  const accessToken = createAccessTokenSource(account, SCOPE, now);
  const sign = createSigner({ key: account.private_key, algorithm: 'RS256' });

  async function send(method: 'POST' | 'PUT', path: string, resource: object): Promise<number> {
    const { statusCode, body } = await request(`${url}/walletobjects/v1/${path}`, {
      method,
      headers: { authorization: `Bearer ${await accessToken()}`, 'content-type': 'application/json' },
      body: JSON.stringify(resource),
      signal: AbortSignal.timeout(10 * SECOND),
    });
    await body.dump();
    return statusCode;
  }

  return {
    issuerId,
    async store(kind, resource) {
      const created = await send('POST', kind, resource);
      const status =
        created === ALREADY_THERE ? await send('PUT', `${kind}/${resource.id}`, resource) : created;
      if (status !== 200) throw new Error(`Google Wallet answered ${status} for a ${kind}.`);
    },
    saveJwt: (objects) =>
      sign({
        iss: account.client_email,
        aud: 'google',
        typ: 'savetowallet',
        iat: Math.floor(now() / SECOND),
        origins: [origin],
        payload: { flightObjects: objects.map(({ id, classId }) => ({ id, classId })) },
      }),
  };
}
