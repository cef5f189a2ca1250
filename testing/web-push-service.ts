import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  hkdfSync,
  randomBytes,
  randomUUID,
  type ECDH,
} from 'node:crypto';
import { createVerifier } from 'fast-jwt';
import { startPushService } from './push-services.ts';

export interface WebPushMessage {
  title: string;
  body: string;
  data: Record<string, string>;
  urgency: string;
  tag: string;
}

/** What a browser does with a push, by RFC 8291, with none of the sender's code. */
function decrypt(content: Buffer, browser: ECDH, auth: Buffer): string {
  const derive = (secret: Buffer, salt: Buffer, info: string | Buffer, length: number) =>
    Buffer.from(hkdfSync('sha256', secret, salt, info, length));
  const salt = content.subarray(0, 16);
  const senderKey = content.subarray(21, 86);
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), browser.getPublicKey(), senderKey]);
  const secret = derive(browser.computeSecret(senderKey), auth, info, 32);
  const decipher = createDecipheriv(
    'aes-128-gcm',
    derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16),
    derive(secret, salt, 'Content-Encoding: nonce\0', 12),
  ).setAuthTag(content.subarray(-16));
  const padded = Buffer.concat([decipher.update(content.subarray(86, -16)), decipher.final()]);
  return String(padded.subarray(0, padded.lastIndexOf(2)));
}

/** By RFC 8292: signed with the key that the browser subscribed with, for this service, and for at most a day. */
function isVouchedFor(authorization: string | undefined, serverKey: string, audience: string): boolean {
  const [, token = '', key] = /^vapid t=(\S+), k=(\S+)$/.exec(authorization ?? '') ?? [];
  const point = Buffer.from(serverKey, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((part) => part.toString('base64url'));
  const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  try {
    const { exp, sub } = createVerifier({
      key: publicKey.export({ type: 'spki', format: 'pem' }),
      algorithms: ['ES256'],
      allowedAud: audience,
      requiredClaims: ['aud', 'exp', 'sub'],
    })(token);
    return key === serverKey && exp - Date.now() / 1000 <= 86_400 && /^(mailto|https):/.test(sub);
  } catch {
    return false;
  }
}

/** A browser's push service together with the browsers that subscribe to it. A push's token is its endpoint. */
export async function startWebPush() {
  const browsers = new Map<string, { browser: ECDH; auth: Buffer; serverKey: string }>();
  let origin = '';
  const service = await startPushService<WebPushMessage>(
    (path, headers, body) => {
      const subscriber = browsers.get(path);
      if (!subscriber) return { status: 404 };
      if (!isVouchedFor(headers.authorization, subscriber.serverKey, origin)) return { status: 403 };
      if (body.length > 4096) return { status: 413 };
      const wellFormed =
        headers['content-encoding'] === 'aes128gcm' &&
        /^\d+$/.test(String(headers.ttl)) &&
        /^(very-low|low|normal|high)$/.test(String(headers.urgency)) &&
        /^[\w-]{1,32}$/.test(String(headers.topic));
      if (!wellFormed) return { status: 400 };
      return {
        token: origin + path,
        headers,
        message: JSON.parse(decrypt(body, subscriber.browser, subscriber.auth)),
      };
    },
    { status: 201 },
    true,
  );
  origin = service.url;

  return Object.assign(service, {
    host: new URL(origin).host,
    subscribe(serverKey: string) {
      const path = `/push/${randomUUID()}`;
      const browser = createECDH('prime256v1');
      const auth = randomBytes(16);
      browsers.set(path, { browser, auth, serverKey });
      return {
        endpoint: origin + path,
        keys: { p256dh: browser.generateKeys('base64url'), auth: auth.toString('base64url') },
      };
    },
  });
}
