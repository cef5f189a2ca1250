import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { StartupError } from '@airline/config/startup-error';
import { instantOf, type Instant } from '@airline/domain/time';

/** A Pass Type ID certificate with its key and its issuer, each in PEM. */
export interface PassCertificate {
  cert: string;
  key: string;
  issuer: string;
}

/** What a pass must repeat from the certificate that signs it. */
export interface PassIdentity {
  passTypeIdentifier: string;
  teamIdentifier: string;
}

export interface CertificateFiles {
  APPLE_PASS_CERT_FILE: string;
  APPLE_PASS_KEY_FILE: string;
  APPLE_PASS_KEY_PASSPHRASE?: string | undefined;
  APPLE_WWDR_CERT_FILE: string;
}

function bad(setting: keyof CertificateFiles, cause: string): StartupError {
  return new StartupError(`Bad setting ${setting}: ${cause}.`);
}

/** Reads the certificate that Apple issued, and finds at start-up what an iPhone would otherwise refuse at the gate. */
export function readPassCertificate(files: CertificateFiles, now: Instant): PassCertificate & PassIdentity {
  function read<Content>(
    setting: Exclude<keyof CertificateFiles, 'APPLE_PASS_KEY_PASSPHRASE'>,
    what: string,
    parse: (bytes: Buffer) => Content,
  ): Content {
    try {
      return parse(readFileSync(files[setting]));
    } catch (error) {
      throw bad(setting, `${files[setting]} must be ${what} (${(error as NodeJS.ErrnoException).code})`);
    }
  }
  const cert = read('APPLE_PASS_CERT_FILE', 'a certificate', (bytes) => new X509Certificate(bytes));
  const issuer = read('APPLE_WWDR_CERT_FILE', 'a certificate', (bytes) => new X509Certificate(bytes));
  const key = read('APPLE_PASS_KEY_FILE', 'a PEM key that APPLE_PASS_KEY_PASSPHRASE opens', (bytes) =>
    createPrivateKey({ key: bytes, passphrase: files.APPLE_PASS_KEY_PASSPHRASE ?? '' }),
  );

  const passTypeIdentifier = /^UID=(pass\..+)$/m.exec(cert.subject)?.[1];
  const teamIdentifier = /^OU=(.+)$/m.exec(cert.subject)?.[1];
  if (!passTypeIdentifier || !teamIdentifier)
    throw bad('APPLE_PASS_CERT_FILE', 'it is not a Pass Type ID certificate');
  if (instantOf(cert.validTo) < now) throw bad('APPLE_PASS_CERT_FILE', `it expired on ${cert.validTo}`);
  if (!cert.checkPrivateKey(key)) throw bad('APPLE_PASS_KEY_FILE', "it is not the pass certificate's key");
  if (!cert.verify(issuer.publicKey))
    throw bad('APPLE_WWDR_CERT_FILE', 'it did not issue the pass certificate');

  return {
    passTypeIdentifier,
    teamIdentifier,
    cert: cert.toString(),
    issuer: issuer.toString(),
    key: key.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}
