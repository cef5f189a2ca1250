import type { Instant } from '@airline/domain/time';
import { createWorkerPool } from '../../infra/worker-pool.ts';
import type { SendResult } from '../push/alert-channel.ts';
import { createApnsClient } from '../push/apns-client.ts';
import type { PassCertificate, PassIdentity } from './apple-certificate.ts';
import type * as Signer from './sign-pass.worker.ts';

export interface AppleWallet extends PassIdentity {
  /** Whether it signs with a generated certificate, which no iPhone trusts. */
  development: boolean;
  /** A .pkpass for one pass, and a .pkpasses for several. */
  sign(passes: Signer.UnsignedPass[], images: Signer.SigningTask['images']): Promise<Uint8Array>;
  /** Tells a device to ask which of its passes have changed. Null with the development certificate, which Apple refuses. */
  push: ((pushToken: string) => Promise<SendResult>) | null;
  close(): Promise<void>;
}

/** With no `certificate`, the first pass generates a development one, which lasts as long as the process. */
export function createAppleWallet(
  options: { identity: PassIdentity; certificate: PassCertificate | null; pushUrl: string },
  now: () => Instant,
): AppleWallet {
  const { passTypeIdentifier, teamIdentifier } = options.identity;
  const identity = { passTypeIdentifier, teamIdentifier };
  const given = options.certificate;
  const signer = createWorkerPool<typeof Signer>(new URL('./sign-pass.worker.ts', import.meta.url));
  const apns =
    given && createApnsClient(options.pushUrl, now, { cert: given.cert + given.issuer, key: given.key });
  let certificate = given && Promise.resolve(given);

  return {
    ...identity,
    development: !given,
    async sign(passes, images) {
      certificate ??= signer.run('developmentCertificate', identity);
      return signer.run('sign', {
        passes: passes.map((pass) => ({ ...pass, content: { ...pass.content, ...identity } })),
        images,
        certificate: await certificate,
      });
    },
    push: apns && ((pushToken) => apns.push(pushToken, { 'apns-topic': passTypeIdentifier }, {})),
    async close() {
      apns?.close();
      await signer.close();
    },
  };
}
